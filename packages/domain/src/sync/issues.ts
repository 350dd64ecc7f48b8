import type { z } from 'zod';
import type { ApiErrorBody } from '../common';

const MAX_FIELDS = 20;

/** A failed validation as the API tells it: the first problem of each field. */
export function errorOfIssues(issues: readonly z.core.$ZodIssue[]): ApiErrorBody {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_FIELDS)) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  return { code: 'invalid', message: issues[0]?.message ?? 'Invalid input', fields };
}
