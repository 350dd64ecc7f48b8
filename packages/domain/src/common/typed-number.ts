import { z } from 'zod';
import { commonProblems } from './problems';

const DIGIT_ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];

/** Arabic, Persian, Devanagari and full-width digits and separators, as their Latin forms. */
export const latinDigits = (text: string): string =>
  text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g, digit => {
      const code = digit.charCodeAt(0);
      return String(code - (DIGIT_ZEROS.find(zero => code < zero + 10) ?? code));
    })
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u060c]/g, ',');

export type TypedNumber = { value: number; problem?: never } | { value?: never; problem: string };

const GROUPED = /^[1-9]\d{0,2}(?:([.,\s'’])\d{3}(?:\1\d{3})*|(?:,\d{2})+,\d{3})$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a number as a person types it in any language. "8,500" is 8500 where only `whole` numbers
 * make sense; elsewhere it could also be 8.5, so it is refused.
 */
export function readTypedNumber(typed: string, { whole = false } = {}): TypedNumber {
  const text = latinDigits(typed).trim();
  if (text === '') return { problem: commonProblems.required };
  if (GROUPED.test(text)) {
    return whole
      ? { value: Number(text.replace(/\D/g, '')) }
      : { problem: commonProblems.ambiguousNumber };
  }
  if (!DECIMAL.test(text)) return { problem: commonProblems.notANumber };
  const value = Number(text.replace(',', '.'));
  return whole && !Number.isInteger(value) ? { problem: commonProblems.notWhole } : { value };
}

/** A form field that holds text and yields the number in it. */
export const typedNumberSchema = (options?: { whole?: boolean }) =>
  z.string().transform((typed, context) => {
    const { value, problem } = readTypedNumber(typed, options);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: problem });
    return z.NEVER;
  });
