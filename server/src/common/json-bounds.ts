import type { RequestHandler } from 'express';
import { Refusal } from './refusal';

export const MAX_JSON_BYTES = 4 * 1024 * 1024;
const MAX_VALUES = 100_000;
const MAX_DEPTH = 32;

/** How many values are left of `allowance` after this one; negative once a limit is passed. */
function leftAfter(value: unknown, allowance: number, depth: number): number {
  if (depth > MAX_DEPTH) return -1;
  let left = allowance - 1;
  if (typeof value !== 'object' || value === null) return left;
  for (const part of Array.isArray(value) ? value : Object.values(value)) {
    left = leftAfter(part, left, depth + 1);
    if (left < 0) break;
  }
  return left;
}

/** Validation describes every bad value, so a million tiny ones would cost far more than their bytes. */
export const refuseSprawlingJson: RequestHandler = (request, _response, next) => {
  if (leftAfter(request.body, MAX_VALUES, 0) >= 0) return next();
  const message = `A body may hold ${MAX_VALUES} values, nested ${MAX_DEPTH} deep`;
  next(new Refusal(413, 'payload_too_large', message));
};
