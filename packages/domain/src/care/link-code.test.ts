import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import { linkCodeInQr, linkCodeQr, newLinkCode, tidyLinkCode } from './link-code';

test('a code has 8 characters drawn from 32, none of them 0, O, 1 or I', () => {
  const codes = Array.from({ length: 500 }, () => newLinkCode(randomInt));
  for (const code of codes) assert.match(code, /^[A-HJ-NP-Z2-9]{8}$/);
  assert.equal(new Set(codes.join('')).size, 32);
});

test('case, spaces, hyphens and other scripts’ digits in a typed code are ignored', () => {
  const typings = ['abcd2345', ' ABCD 2345\n', 'ab-cd-23-45', 'ABCD–2345', '\u200eABCD٢٣٤٥'];
  for (const typed of typings) assert.equal(tidyLinkCode(typed), 'ABCD2345');
});

test('a scanned QR yields its code, and any other QR yields nothing', () => {
  assert.equal(linkCodeInQr(linkCodeQr('ABCD2345')), 'ABCD2345');
  assert.equal(linkCodeInQr('abcd-2345'), 'ABCD2345');
  assert.equal(linkCodeInQr('https://example.com/ABCD2345'), null);
  assert.equal(linkCodeInQr(linkCodeQr('ABCD')), null);
});
