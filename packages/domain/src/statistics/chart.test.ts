import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  berlin,
  chartOf,
  on,
  stream,
  UNITS,
  type Sample,
} from '../../../../test/support/chart-facts';
import { fromStored } from '../readings';
import { HOUR, MINUTE } from '../time';
import { changeBetween } from './figures';
import { levelExtents } from './glucose';
import { periodAround, shiftPeriod } from './period';
import { plotOf } from './plot';

const pressure = (when: string, systolic: number, value2: number): Sample => [
  on(when),
  systolic,
  { value2 },
];

test('periods follow the calendar and the first day of the week', () => {
  const dates = ({ first, last }: { first: string; last: string }) => `${first} ${last}`;
  assert.equal(dates(periodAround('2027-01-03', 'week')), '2026-12-28 2027-01-03');
  assert.equal(dates(periodAround('2027-01-03', 'week', 7)), '2027-01-03 2027-01-09');
  assert.equal(
    dates(shiftPeriod(periodAround('2028-03-31', 'month'), -1)),
    '2028-02-01 2028-02-29',
  );
  assert.equal(dates(shiftPeriod(periodAround('2027-06-15', 'year'), 1)), '2028-01-01 2028-12-31');
});

test('the day on which clocks go forward has a 23-hour axis, with its readings on it', () => {
  const bp = ['03-27 23:59', '03-28 00:00', '03-28 23:59', '03-29 00:00'].map(when =>
    pressure(when, 120, 80),
  );
  const { axis, figures } = chartOf('bp', 'day', '2027-03-28', { bp });
  assert.equal(axis.to - axis.from, 23 * HOUR);
  assert.equal(figures?.average.count, 2);
});

test('pressures on January 1, 2, 25 and 26 are two segments on an axis that spans the month', () => {
  const bp = ['01-01', '01-02', '01-25', '01-26'].map(day => pressure(day, 125, 80));
  const plot = plotOf(chartOf('bp', 'month', '2027-01-01', { bp }), UNITS, berlin);
  assert.deepEqual(plot.axis, { from: on('01-01 00:00'), to: on('02-01 00:00') });
  assert.deepEqual(
    plot.lines.map(line => line.segments.map(segment => segment.map(point => point.value).join())),
    [
      ['125,125', '125,125'],
      ['80,80', '80,80'],
    ],
  );
  assert.equal(plot.bands.length, 2);
});

test('of 150/55 the systolic part is marked high and the diastolic part low', () => {
  const chart = chartOf('bp', 'day', '2027-01-07', { bp: [pressure('01-07', 150, 55)] });
  assert.deepEqual(
    plotOf(chart, UNITS, berlin).dots.map(dot => dot.shape),
    ['high', 'low'],
  );
  assert.deepEqual([chart.figures?.above, chart.figures?.below], [1, 0]);
});

test('100,000 heart-rate samples become a few hundred points, with the one of 190 among them', () => {
  const heart_rate = stream(on('01-07 00:00'), 100_000, 800, i =>
    i === 61_234 ? 190 : 60 + (i % 23),
  );
  const drawn = chartOf('heart_rate', 'day', '2027-01-07', {
    heart_rate,
  }).traces[0]!.segments.flat();
  assert.ok(drawn.length > 200 && drawn.length <= 360);
  assert.ok(drawn.some(point => point.value1 === 190));
  assert.equal(
    chartOf('heart_rate', 'month', '2027-01-07', { heart_rate }).traces[0]?.days[0]?.high,
    190,
  );
});

test('a cuff pulse of 145 is flagged and a watch sample of 145 is not', () => {
  const chart = chartOf('heart_rate', 'day', '2027-01-07', {
    pulse: [[on('01-07 08:00'), 145]],
    heart_rate: stream(on('01-07 09:00'), 1, MINUTE, () => 145),
  });
  assert.deepEqual(
    chart.traces.map(trace => `${trace.type} ${trace.figures.above}`),
    ['heart_rate 0', 'pulse 1'],
  );
});

test('morning, evening and overall pressure are averaged apart', () => {
  const bp = [
    pressure('01-07 07:00', 140, 90),
    pressure('01-07 07:00', 130, 80),
    pressure('01-07 19:00', 120, 70),
  ];
  const { morning, evening, figures } = chartOf('bp', 'day', '2027-01-07', { bp });
  assert.deepEqual(morning, { count: 2, value1: 135, value2: 85 });
  assert.deepEqual(evening, { count: 1, value1: 120, value2: 70 });
  assert.deepEqual(figures?.average, { count: 3, value1: 130, value2: 80 });
});

test('the home average needs four full days, and leaves out day one and afternoons', () => {
  const fullDay = (day: string, systolic: number) => [
    pressure(`${day} 07:00`, systolic, 80),
    pressure(`${day} 20:00`, systolic - 10, 70),
  ];
  const threeDays = [
    ...fullDay('01-02', 170),
    ...fullDay('01-03', 130),
    ...fullDay('01-05', 130),
    pressure('01-05 14:00', 200, 110),
  ];
  const homeOf = (bp: Sample[]) =>
    chartOf('bp', 'week', '2027-01-07', { bp }, { now: on('01-07 21:00') }).home;
  assert.deepEqual(homeOf(threeDays), {
    first: '2027-01-01',
    last: '2027-01-07',
    fullDays: 3,
    average: null,
  });
  const lateNight = [pressure('01-06 07:00', 130, 80), pressure('01-07 00:30', 120, 70)];
  assert.deepEqual(homeOf([...threeDays, ...lateNight]).average, {
    count: 6,
    value1: 125,
    value2: 75,
  });
});

test('finger-sticks give readings in range, in five levels and by meal', () => {
  const glucose = [53, 54, 69, 70, 100, 120, 180, 181, 250, 251].map((value, i): Sample => [
    on('01-07 06:00') + i * HOUR,
    value,
    { mealTag: i < 2 ? 'fasting' : null },
  ]);
  const { shares, meals, typicalDay } = chartOf('glucose', 'day', '2027-01-07', { glucose });
  assert.equal(shares?.of, 'readings');
  assert.deepEqual(
    shares.levels.map(level => level.percent),
    [10, 20, 40, 20, 10],
  );
  assert.deepEqual(
    meals.map(meal => [meal.tag, meal.average.value1]),
    [['fasting', 53.5]],
  );
  assert.equal(typicalDay, null);
});

test('a sensor gives time in range, spells, and a gap where it was off', () => {
  const values = [100, 190, 175, 185, ...Array(12).fill(120), 200, 110, 110, 110];
  const glucose: Sample[] = [
    ...stream(on('01-07 06:00'), values.length, 5 * MINUTE, i => values[i]),
    ...stream(on('01-07 12:00'), 5, 5 * MINUTE, () => 60),
    [on('01-07 09:00'), 300],
  ];
  const { shares, traces } = chartOf('glucose', 'day', '2027-01-07', { glucose });
  assert.equal(shares?.of, 'time');
  assert.deepEqual(
    shares.levels.map(level => level.count),
    [0, 5, 17, 3, 0],
  );
  assert.deepEqual(traces[0]?.spells, { low: 1, high: 2 });
  assert.equal(traces[0].segments.length, 2);
});

test('a month of sensor days keeps the finger-sticks that are flagged or stand alone', () => {
  const glucose: Sample[] = [
    ...stream(on('01-07 00:00'), 288, 5 * MINUTE, () => 120),
    [on('01-07 08:01'), 110],
    [on('01-07 13:01'), 250],
    [on('01-09'), 105],
  ];
  const sticks = chartOf('glucose', 'month', '2027-01-07', { glucose }).traces[1]!;
  assert.deepEqual(
    sticks.segments.flat().map(point => point.value1),
    [250, 105],
  );
  assert.equal(sticks.figures.average.count, 3);
});

test('the typical day appears with the fourteenth day of sensor data', () => {
  const glucose = stream(
    on('01-01 00:00'),
    14 * 288,
    5 * MINUTE,
    i => 100 + 10 * Math.floor(i / 288),
  );
  assert.equal(chartOf('glucose', 'day', '2027-01-13', { glucose }).typicalDay, null);
  const { first, last, hours } = chartOf('glucose', 'day', '2027-01-14', { glucose }).typicalDay!;
  assert.deepEqual([first, last, hours.length], ['2027-01-01', '2027-01-14', 24]);
  assert.deepEqual(hours[9], { hour: 9, p5: 100, p25: 130, median: 165, p75: 200, p95: 230 });
});

test('a change is the difference between the figures as they are shown', () => {
  assert.deepEqual(changeBetween({ value1: 100 }, { value1: 109 }, 'mmol/L'), { value1: 0.5 });
  assert.deepEqual(
    changeBetween({ value1: 132.6, value2: 83.4 }, { value1: 129.4, value2: 80.6 }, 'mmHg'),
    { value1: -4, value2: -2 },
  );
});

test('the glucose levels meet without overlapping, and a wide range leaves no low or high', () => {
  const usual = { low: 70, high: 180 };
  const { low, high } = levelExtents(usual, 'mg/dL');
  assert.deepEqual(
    [low, high],
    [
      { low: 54, high: 69 },
      { low: 181, high: 250 },
    ],
  );

  const molar = levelExtents(usual, 'mmol/L');
  const ends = [molar.low, molar.inRange, molar.high].flatMap(Object.values);
  assert.deepEqual(
    ends.map(end => fromStored(end, 'mmol/L')),
    [3, 3.8, 3.9, 10, 10.1, 13.9],
  );

  const wide = levelExtents({ low: 54, high: 250 }, 'mg/dL');
  assert.deepEqual(Object.keys(wide), ['veryLow', 'inRange', 'veryHigh']);
});
