import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../common';
import { createFormats } from '../locale';
import { MINUTE, toIso } from '../time';
import * as readings from '.';

const { DEFAULT_RANGES, flagOf, fromStored, readingProblems: problems, toStored } = readings;
const NOW = Date.parse('2027-01-07T08:00:00Z');
const IMPERIAL = { glucoseUnit: 'mmol/L', weightUnit: 'lb', temperatureUnit: '°F' } as const;
const formats = createFormats('en-GB', false);

function send(type, value1, unit, value2?) {
  const stamps = { takenAt: toIso(NOW), updatedAt: toIso(NOW) };
  const sent = { id: newId(), source: 'manual', ...stamps, type, value1, value2, unit };
  const { data, error } = readings.readingSchema.safeParse(sent);
  return data ? `${data.value1} ${data.unit}` : error.issues[0].message;
}

test('each type is valid up to its bounds and not beyond', () => {
  const bounds = {
    pulse: [30, 220],
    glucose: [20, 600],
    weight: [20, 300],
    heart_rate: [20, 250],
    steps: [0, 200_000],
    sleep: [1, 1440],
    spo2: [50, 100],
    temperature: [30, 45],
  };
  for (const [type, [min, max]] of Object.entries(bounds)) {
    const unit = readings.STORED_UNITS[type];
    for (const value of [min, max]) assert.equal(send(type, value, unit), `${value} ${unit}`);
    for (const value of [min - 1, max + 1]) assert.match(send(type, value, unit), /between/);
  }
});

test('a blood pressure needs both numbers, in bounds and in order', () => {
  assert.equal(send('bp', 260, 'mmHg', 160), '260 mmHg');
  assert.equal(send('bp', 261, 'mmHg', 80), problems.systolicOutOfBounds);
  assert.equal(send('bp', 120, 'mmHg', 29), problems.diastolicOutOfBounds);
  assert.equal(send('bp', 120, 'mmHg', 120), 'Systolic must exceed diastolic');
  assert.equal(send('bp', 120, 'mmHg'), problems.diastolicMissing);
});

test('a record in another unit is checked in that unit and converted', () => {
  assert.equal(send('glucose', 1.1, 'mmol/L'), '20 mg/dL');
  assert.equal(send('glucose', 33.3, 'mmol/l'), '600 mg/dL');
  assert.equal(send('glucose', 1.09, 'mmol/L'), problems.glucoseMmolOutOfBounds);
  assert.equal(send('weight', 180, 'lbs'), '81.65 kg');
  assert.equal(send('temperature', 98.6, '°F'), '37 °C');
  assert.equal(send('sleep', 7.5, 'hours'), '450 min');
});

test('a unit that is unknown, or missing where there is a choice, is refused', () => {
  assert.equal(send('weight', 80, 'stone'), problems.unknownUnit);
  assert.equal(send('glucose', 25, ''), problems.unknownUnit);
  assert.equal(send('glucose', 100, 'kg'), problems.unknownUnit);
});

test('every tenth of a mmol/L, a pound and a degree Fahrenheit comes back as typed', () => {
  const tenths = { 'mmol/L': [11, 333], lb: [441, 6613], '°F': [860, 1130] };
  for (const [unit, [first, last]] of Object.entries(tenths)) {
    for (let tenth = first; tenth <= last; tenth++) {
      assert.equal(fromStored(toStored(tenth / 10, unit), unit), tenth / 10);
    }
  }
});

test('values are written in the person’s units', () => {
  const shown = fields => readings.formatMeasurement(fields, IMPERIAL, formats);
  assert.equal(shown({ type: 'glucose', value1: 100 }), '5.6');
  assert.equal(shown({ type: 'glucose', value1: 109 }), '6.1');
  assert.equal(shown({ type: 'glucose', value1: 40, beyondLimit: true }), '<2.2');
  assert.equal(shown({ type: 'bp', value1: 127.6, value2: 82 }), '128/82');
  assert.equal(shown({ type: 'sleep', value1: 425 }), '7:05');
});

test('3.8, 3.9, 10.0 and 10.1 mmol/L are low, normal, normal and high', () => {
  const flag = typed => flagOf({ value1: toStored(typed, 'mmol/L') }, DEFAULT_RANGES.glucose);
  assert.deepEqual([3.8, 3.9, 10, 10.1].map(flag), ['low', 'normal', 'normal', 'high']);
});

test('either part flags a pressure, and high outranks low', () => {
  const flag = (value1, value2) => flagOf({ value1, value2 }, DEFAULT_RANGES.bp);
  assert.deepEqual(
    [flag(139, 89), flag(140, 89), flag(120, 59), flag(150, 55)],
    ['normal', 'high', 'low', 'high'],
  );
  const parts = readings.partFlags({ value1: 150, value2: 55 }, DEFAULT_RANGES.bp);
  assert.deepEqual(parts, ['high', 'low']);
});

test('a pulse of 145 is high, and a heart rate only once the care team sets a range', () => {
  const flag = (type, set = []) => flagOf({ value1: 145 }, readings.effectiveRanges(set)[type]);
  assert.deepEqual([flag('pulse'), flag('heart_rate')], ['high', 'normal']);
  assert.equal(flag('heart_rate', [{ type: 'heart_rate', low: 50, high: 130 }]), 'high');
});

test('a range for steps judges a day and not an hour', () => {
  const ranges = { steps: { low: 4000, high: 20_000 } };
  assert.equal(readings.limitsFor({ type: 'steps' }, ranges), ranges.steps);
  assert.equal(readings.limitsFor({ type: 'steps', spanMinutes: 60 }, ranges), undefined);
});

test('a range must be in order and within what can be measured', () => {
  const problem = (type, limits) =>
    readings.safeRangeSchema(type).safeParse(limits).error?.issues[0].message;
  assert.equal(problem('bp', { low: 100, high: 130 }), undefined);
  assert.equal(problem('glucose', { low: 4, high: 10 }), problems.glucoseOutOfBounds);
  assert.equal(problem('pulse', { low: 90, high: 60 }), problems.upperLimitNotAboveLower);
  assert.equal(problem('bp', { low: 90, high: 139, low2: 95 }), problems.upperLimitNotAboveLower);
});

test('the range editor converts the limit that was edited and keeps the other', () => {
  const current = { low: 100, high: 180 };
  const typed = readings.rangeFormValues('glucose', IMPERIAL, formats, current);
  const schema = readings.rangeFormSchema('glucose', IMPERIAL, current);
  const { low, high } = schema.parse({ ...typed, high: '12,8' });
  assert.deepEqual([typed.low, low, high], ['5.6', 100, 231]);
});

test('values are urgent from fixed limits on', () => {
  const urgent = (type, value1, value2?) => readings.urgentValueOf({ type, value1, value2 });
  assert.deepEqual(
    [53, 54, 400, 401].map(value => urgent('glucose', value)),
    ['low_glucose', null, null, 'high_glucose'],
  );
  assert.deepEqual(
    [urgent('bp', 179, 119), urgent('bp', 180, 80), urgent('bp', 150, 120)],
    [null, 'high_pressure', 'high_pressure'],
  );
  assert.deepEqual([urgent('spo2', 88), urgent('spo2', 89)], ['low_oxygen', null]);
});

test('a reading may be five minutes ahead of the clock and no more', () => {
  assert.equal(readings.isTakenInFuture(toIso(NOW + 5 * MINUTE), NOW), false);
  assert.equal(readings.isTakenInFuture(toIso(NOW + 5 * MINUTE + 1), NOW), true);
});
