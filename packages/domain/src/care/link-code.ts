import { z } from 'zod';
import { latinDigits, textSchema } from '../common';
import { DAY } from '../time';

export const LINK_CODE_LENGTH = 8;
export const LINK_CODE_LIFE = DAY;

/** No 0, O, 1 or I, which are mistaken for one another when read aloud or from a screen. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const WELL_FORMED = new RegExp(`^[${ALPHABET}]{${LINK_CODE_LENGTH}}$`);
const QR_PREFIX = 'daykeel://link/';

export interface LinkCode {
  code: string;
  expiresAt: string;
}

/** `randomBelow` must be a cryptographic source. */
export const newLinkCode = (randomBelow: (limit: number) => number): string =>
  Array.from({ length: LINK_CODE_LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('');

/** Drops case, spaces, dashes and the invisible marks that messaging apps put round pasted text. */
export const tidyLinkCode = (typed: string): string =>
  latinDigits(typed)
    .replace(/[\s\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212-]/g, '')
    .toUpperCase();

/** "ABCD 2345", for reading aloud. */
export const spacedLinkCode = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`;

/** A link, so that the phone's own camera opens Daykeel too. */
export const linkCodeQr = (code: string): string => QR_PREFIX + code;

/** The code that a scanned QR holds, or null if the QR is something else. */
export function linkCodeInQr(text: string): string | null {
  const code = tidyLinkCode(text.startsWith(QR_PREFIX) ? text.slice(QR_PREFIX.length) : text);
  return WELL_FORMED.test(code) ? code : null;
}

export const redeemSchema = z.object({ code: textSchema(64).overwrite(tidyLinkCode) });
