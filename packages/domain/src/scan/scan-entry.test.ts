import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormats } from '../locale';
import { entryOfScan, unitChoiceFor } from './scan-entry';

const fieldFor = (value1, unit) =>
  entryOfScan({ value1, value2: null, pulse: null, unit }, createFormats('de', false)).value1;

test('a scanned number fills its field with the places that the device showed', () => {
  assert.equal(fieldFor(6, 'mmol/L'), '6,0');
  assert.equal(fieldFor(68.45, 'kg'), '68,45');
  assert.equal(fieldFor(112, 'mg/dL'), '112');
});

test("a device's unit replaces only the setting for its own measure", () => {
  assert.deepEqual(unitChoiceFor('lb'), { weightUnit: 'lb' });
  assert.deepEqual(unitChoiceFor('mmHg'), {});
});
