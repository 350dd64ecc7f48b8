import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonProblems } from '../common';
import { createFormats } from '../locale';
import { instantOf, namedZone, toIso } from '../time';
import { EMPTY_ENTRY, entryOf, likelyWaking, readingEntrySchema } from './entry-form';
import { readingProblems } from './problems';
import { isFullyTyped, numberFieldsOf } from './typed-numbers';
import { isAlarmingRefusal } from './urgent-values';

const zone = namedZone('Europe/Berlin');
const NOW = instantOf('2027-03-28', '09:00', zone);
const units = { glucoseUnit: 'mmol/L', weightUnit: 'kg', temperatureUnit: '°C' } as const;

const enter = (type, fields, original?) =>
  readingEntrySchema({ type, units, zone, now: () => NOW, original }).safeParse({
    ...EMPTY_ENTRY,
    ...fields,
  });
const valueOf = (type, fields, original?) => enter(type, fields, original).data[0].value1;
const problemOf = (type, fields) => enter(type, fields).error.issues[0].message;

test('numbers are read as meant in any language', () => {
  for (const value1 of ['12,8', '12.8', '١٢٫٨', '१२.८']) {
    assert.equal(valueOf('glucose', { value1 }), 231);
  }
  for (const value1 of ['8,500', '8.500']) assert.equal(valueOf('steps', { value1 }), 8500);
  assert.equal(problemOf('glucose', { value1: '12abc' }), commonProblems.notANumber);
});

test('a pulse typed with a pressure is a second reading at the same moment', () => {
  const { data } = enter('bp', { value1: '128', value2: '82', pulse: '70' });
  assert.deepEqual(
    data.map(({ type, value1, takenAt }) => [type, value1, takenAt]),
    [
      ['bp', 128, toIso(NOW)],
      ['pulse', 70, toIso(NOW)],
    ],
  );
  const wrongPulse = problemOf('bp', { value1: '128', value2: '82', pulse: '7' });
  assert.equal(wrongPulse, readingProblems.pulseOutOfBounds);
});

test('a time in the future is refused', () =>
  assert.equal(problemOf('weight', { value1: '80', takenAt: NOW + 1 }), commonProblems.inFuture));

test('a field that was not edited is not converted again', () => {
  const original = { type: 'glucose', value1: 100, takenAt: toIso(NOW) };
  for (const locale of ['de-DE', 'ar-EG']) {
    const entry = entryOf(original, { units, zone }, createFormats(locale, false));
    assert.equal(valueOf('glucose', { ...entry, note: 'After a walk' }, original), 100);
  }
  assert.equal(valueOf('glucose', { value1: '5.6' }), 101);
});

test('sleep is the time that passed, also when the clocks go forward', () => {
  const takenAt = instantOf('2027-03-28', '07:00', zone);
  assert.equal(valueOf('sleep', { bedTime: '23:00', takenAt }), 7 * 60);
  assert.equal(valueOf('sleep', { bedTime: '06:15', takenAt }), 45);
  assert.equal(
    problemOf('sleep', { bedTime: '07:00', takenAt }),
    readingProblems.sameBedAndWakeTime,
  );
});

test('an early riser is offered this morning, and someone still up at night the one before', () => {
  const at = (day, time) => instantOf(`2027-01-0${day}`, time, zone);
  assert.equal(likelyWaking(at(7, '09:00'), zone), at(7, '07:00'));
  assert.equal(likelyWaking(at(7, '05:30'), zone), at(7, '05:30'));
  assert.equal(likelyWaking(at(7, '01:00'), zone), at(6, '07:00'));
});

test('a note on a watch’s night keeps its minutes asleep', () => {
  const original = { type: 'sleep', value1: 400, spanMinutes: 455, takenAt: toIso(NOW - 12_345) };
  const entry = entryOf(original, { units, zone }, createFormats('en-GB', false));
  const { value1, spanMinutes } = { ...original, ...enter('sleep', entry, original).data[0] };
  assert.deepEqual([value1, spanMinutes], [400, 455]);
});

test('only a pressure, glucose or oxygen beyond its bounds is an alarming refusal', () => {
  assert.ok(isAlarmingRefusal(problemOf('bp', { value1: '270', value2: '140' })));
  assert.ok(isAlarmingRefusal(problemOf('glucose', { value1: '34' })));
  assert.ok(isAlarmingRefusal(problemOf('spo2', { value1: '45' })));
  assert.ok(!isAlarmingRefusal(problemOf('bp', { value1: '120', value2: '130' })));
  assert.ok(!isAlarmingRefusal(problemOf('weight', { value1: '400' })));
});

test('a field is full once another digit could not be right', () => {
  const [systolic] = numberFieldsOf('bp', units);
  const full = ['1', '12', '128', '95', '27', '270'].filter(text => isFullyTyped(text, systolic));
  assert.deepEqual(full, ['128', '95']);
});

test('a sensor’s "<40" stays so until its number is corrected', () => {
  const original = { type: 'glucose', value1: 40, beyondLimit: true, takenAt: toIso(NOW) };
  const edited = value1 => ({ ...original, ...enter('glucose', { value1 }, original).data[0] });
  assert.equal(edited('2.2').beyondLimit, true);
  assert.equal(edited('5.6').beyondLimit, null);
});
