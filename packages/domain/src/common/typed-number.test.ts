import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonProblems } from './problems';
import { readTypedNumber } from './typed-number';

test('decimals are read as meant in any language', () => {
  const cases = {
    '12,8': 12.8,
    '12.8': 12.8,
    ' 0,5 ': 0.5,
    '0.125': 0.125,
    '١٢٫٨': 12.8,
    '१२८': 128,
  };
  for (const [typed, value] of Object.entries(cases)) {
    assert.deepEqual(readTypedNumber(typed), { value });
  }
});

test('a dose that could be one or a thousand is refused', () => {
  assert.equal(readTypedNumber('1,000').problem, commonProblems.ambiguousNumber);
  assert.equal(readTypedNumber('1.000').problem, commonProblems.ambiguousNumber);
});

test('grouped digits are a whole number where only that makes sense', () => {
  for (const typed of ['8,500', '8.500', '8 500']) {
    assert.equal(readTypedNumber(typed, { whole: true }).value, 8500);
  }
  assert.equal(readTypedNumber('1,20,000', { whole: true }).value, 120000);
  assert.equal(readTypedNumber('8,5', { whole: true }).problem, commonProblems.notWhole);
});

test('anything else is not a number', () => {
  for (const typed of ['12abc', '1e3', '-4', '1.2.3', '.']) {
    assert.equal(readTypedNumber(typed).problem, commonProblems.notANumber);
  }
});
