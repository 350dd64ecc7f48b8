import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  berlin,
  chartOf,
  on,
  seriesOf,
  UNITS,
  type Sample,
} from '../../../../test/support/chart-facts';
import { newId } from '../common';
import { MINUTE } from '../time';
import { daysMeetingGoal } from './chart';
import { goalRecord, goalSchema } from './goal';
import { plotOf } from './plot';
import { sumOf } from './samples';
import { sleepByDay } from './sleep';

const slept = (bed: string, wake: string): Sample => [on(wake), (on(wake) - on(bed)) / MINUTE];
const stepsOn = (steps: Sample[]) => chartOf('steps', 'day', '2027-01-07', { steps });

test('3,000 steps on a phone and 3,100 on a watch in the same hour are never 6,100', () => {
  for (const source of ['health_connect', 'wearable', 'file'] as const) {
    const { days, hours } = stepsOn([
      [on('01-07 09:00'), 3000, { spanMinutes: 60, source: 'health_connect' }],
      [on('01-07 09:00'), 3100, { spanMinutes: 60, source }],
    ]);
    assert.deepEqual([days[0]?.total, ...hours.map(hour => hour.total)], [3100, 3100]);
  }
});

test("a day's total stands in for its hours, unless they add up to more", () => {
  const hourly = ['09:00', '10:00'].map((time): Sample => [
    on(`01-07 ${time}`),
    2000,
    { spanMinutes: 60 },
  ]);
  assert.equal(stepsOn([...hourly, [on('01-07 21:00'), 8500]]).days[0]?.total, 8500);
  assert.equal(stepsOn([...hourly, [on('01-07 08:00'), 3000]]).days[0]?.total, 4000);
});

test('a walk across the hour is shared between both, and unknown hours stay blank', () => {
  const { hours } = stepsOn([[on('01-07 09:45'), 1001, { spanMinutes: 60 }]]);
  assert.deepEqual(
    hours.map(hour => hour.total),
    [250, 751],
  );
});

test('three records of one night are 7 h 05 min, on the waking date', () => {
  const sleep = ['01:18', '03:40', '06:05'].map(wake => slept('01-06 23:00', `01-07 ${wake}`));
  const { days } = chartOf('sleep', 'week', '2027-01-07', { sleep });
  assert.deepEqual(
    days.map(day => [day.date, day.total]),
    [['2027-01-07', 425]],
  );
});

test('a night broken before midnight is one night, and an afternoon sleep is a nap', () => {
  const sleep = [
    slept('01-06 21:30', '01-06 23:40'),
    slept('01-07 00:10', '01-07 06:00'),
    slept('01-07 14:00', '01-07 14:30'),
  ];
  const { days, usual } = chartOf('sleep', 'day', '2027-01-07', { sleep });
  assert.deepEqual(
    days[0]?.sleeps.map(({ minutes, nap }) => `${minutes} ${nap}`),
    ['480 false', '30 true'],
  );
  assert.deepEqual(usual, { bed: '21:30', wake: '06:00' });
  assert.equal(chartOf('sleep', 'day', '2027-01-06', { sleep }).figures, null);
});

test('bedtimes either side of midnight are usual at midnight, not at noon', () => {
  const sleep = [slept('01-04 23:50', '01-05 07:00'), slept('01-06 00:10', '01-06 07:30')];
  assert.deepEqual(chartOf('sleep', 'week', '2027-01-07', { sleep }).usual, {
    bed: '00:00',
    wake: '07:15',
  });
});

for (const type of ['steps', 'sleep'] as const) {
  test(`${type} on five of seven days: averaged over five, with the others left blank`, () => {
    const samples = ['04', '05', '07', '09', '10'].map((day, i): Sample => [
      on(`01-${day}`),
      400 + 50 * i,
    ]);
    const goals = [{ ...goalRecord(newId(), type, 500), updatedAt: '2027-01-01T00:00:00.000Z' }];
    const chart = chartOf(type, 'week', '2027-01-07', { [type]: samples }, { goals });
    assert.deepEqual(chart.figures?.average, { count: 5, value1: 500 });
    assert.equal(daysMeetingGoal(chart), 3);
    assert.deepEqual(
      plotOf(chart, UNITS, berlin).lines[0]?.segments.map(segment => segment.length),
      [2, 1, 2],
    );
    assert.equal(plotOf(chart, UNITS, berlin, 'bars').bars.length, 5);
  });
}

test('a goal beyond what a day can hold is refused', () => {
  const goal = { ...goalRecord(newId(), 'sleep', 8000), updatedAt: '2027-01-01T00:00:00.000Z' };
  assert.equal(goalSchema.safeParse(goal).success, false);
  assert.equal(goalSchema.safeParse({ ...goal, type: 'steps' }).success, true);
});

const stretch = fc.record({
  start: fc.nat(600),
  minutes: fc.integer({ min: 1, max: 180 }),
  steps: fc.nat(5000),
});

test("a day's steps equal the best that trying every set of separate stretches finds", () => {
  fc.assert(
    fc.property(fc.array(stretch, { minLength: 1, maxLength: 8 }), stretches => {
      let best = 0;
      for (let mask = 0; mask < 2 ** stretches.length; mask++) {
        const chosen = stretches
          .filter((_, i) => mask & (1 << i))
          .sort((a, b) => a.start - b.start);
        const separate = chosen.every(
          (one, i) => one.start + one.minutes <= (chosen[i + 1]?.start ?? Infinity),
        );
        if (separate) best = Math.max(best, sumOf(chosen.map(one => one.steps)));
      }
      const { days, hours } = stepsOn(
        stretches.map(one => [
          on('01-07 06:00') + one.start * MINUTE,
          one.steps,
          { spanMinutes: one.minutes },
        ]),
      );
      assert.equal(days[0]?.total, best);
      assert.equal(sumOf(hours.map(hour => hour.total)), best);
    }),
  );
});

test('sleep equals the number of minutes that any record covers', () => {
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 12 }), records => {
      const covered = new Set(
        records.flatMap(one => Array.from({ length: one.minutes }, (_, i) => one.start + i)),
      );
      const samples = records.map((one): Sample => [
        on('01-06 20:00') + (one.start + one.minutes) * MINUTE,
        one.minutes,
      ]);
      assert.equal(
        sumOf(sleepByDay(seriesOf('sleep', samples), berlin).map(day => day.total)),
        covered.size,
      );
    }),
  );
});
