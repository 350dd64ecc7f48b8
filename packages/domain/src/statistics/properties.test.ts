import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  berlin,
  chartOf,
  on,
  reportOf,
  UNITS,
  type Sample,
} from '../../../../test/support/chart-facts';
import { firstQuantityOf, VALID_BOUNDS } from '../readings';
import { HOUR, MINUTE } from '../time';
import { CHART_TYPES, REPORT_LENGTHS } from './chart-query';
import { barPath, frameOf } from './geometry';
import { wholePercents } from './glucose';
import { plotOf } from './plot';
import { sumOf } from './samples';
import { nearestStop, valueStops } from './stops';

/** The day on which Berlin's clocks go back. */
const DATE = '2027-10-31';
const berlinDate = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/Berlin' }).format;
const between = (min: number, max: number) => fc.integer({ min, max });
const instantWithin = (days: number) =>
  between(-days * 1440, 1440).map(minutes => on(DATE) + minutes * MINUTE);
const pressures = (days: number, minLength: number, maxLength: number) =>
  fc.array(fc.record({ at: instantWithin(days), high: between(80, 200), low: between(40, 110) }), {
    minLength,
    maxLength,
    size: 'max',
  });
const asSample = ({ at, high, low }: { at: number; high: number; low: number }): Sample => [
  at,
  high,
  { value2: low },
];

test("a week's figures agree with a naive calculation, on the chart and in the report", () => {
  fc.assert(
    fc.property(pressures(16, 0, 80), readings => {
      const within = (first: string, last: string) =>
        readings.filter(({ at }) => berlinDate(at) >= first && berlinDate(at) <= last);
      const mean = (some: typeof readings) =>
        some.length === 0
          ? null
          : {
              count: some.length,
              value1: sumOf(some.map(one => one.high)) / some.length,
              value2: sumOf(some.map(one => one.low)) / some.length,
            };
      const week = within('2027-10-25', DATE);
      const high = week.filter(one => one.high > 139 || one.low > 89);
      const low = week.filter(one => !high.includes(one) && (one.high < 90 || one.low < 60));

      const bp = readings.map(asSample);
      const { figures, previous } = chartOf('bp', 'week', DATE, { bp });
      assert.deepEqual(previous, mean(within('2027-10-18', '2027-10-24')));
      assert.deepEqual(figures?.average ?? null, mean(week));
      assert.deepEqual(reportOf('week', DATE, { bp }).measures[0]?.figures ?? null, figures);
      if (!figures) return;
      assert.equal(figures.lowest.value1, Math.min(...week.map(one => one.high)));
      assert.equal(figures.highest.value1, Math.max(...week.map(one => one.high)));
      assert.deepEqual([figures.below, figures.above], [low.length, high.length]);
    }),
  );
});

test('thinning invents nothing, and keeps near every reading one at least as extreme', () => {
  fc.assert(
    fc.property(pressures(5, 500, 900), all => {
      const readings = all.filter(({ at }) => berlinDate(at) <= DATE);
      const drawn = chartOf('bp', 'week', DATE, {
        bp: readings.map(asSample),
      }).traces[0]!.segments.flat();
      assert.ok(drawn.length <= 360);
      assert.ok(
        drawn.every(p =>
          readings.some(r => r.at === p.at && r.high === p.value1 && r.low === p.value2),
        ),
      );
      for (const { at, high, low } of readings) {
        const near = drawn.filter(point => Math.abs(point.at - at) < 2 * HOUR);
        assert.ok(near.some(p => p.value1 >= high) && near.some(p => p.value1 <= high));
        assert.ok(near.some(p => p.value2! >= low) && near.some(p => p.value2! <= low));
      }
    }),
    { numRuns: 15 },
  );
});

test("each day's low, average and high heart rate agree with a naive calculation", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(instantWithin(5), between(40, 190)), { maxLength: 60, size: 'max' }),
      samples => {
        const heart_rate = samples.map(([at, value]): Sample => [
          at,
          value,
          { source: 'wearable' },
        ]);
        const dates = [...new Set(samples.map(([at]) => berlinDate(at)))]
          .filter(date => date <= DATE)
          .sort();
        const expected = dates.map(date => {
          const values = samples
            .filter(([at]) => berlinDate(at) === date)
            .map(([, value]) => value);
          return {
            date,
            low: Math.min(...values),
            average: sumOf(values) / values.length,
            high: Math.max(...values),
          };
        });
        assert.deepEqual(
          chartOf('heart_rate', 'week', DATE, { heart_rate }).traces[0]?.days ?? [],
          expected,
        );
      },
    ),
  );
});

test('shares add up to 100, stay near the truth, and are 0 only for what never happened', () => {
  const counts = fc
    .array(fc.oneof(fc.nat(3), fc.nat(9000)), { minLength: 5, maxLength: 5 })
    .filter(some => sumOf(some) > 0);
  fc.assert(
    fc.property(counts, some => {
      const percents = wholePercents(some);
      assert.equal(sumOf(percents), 100);
      some.forEach((count, i) => {
        assert.equal(percents[i] === 0, count === 0);
        assert.ok(Math.abs(percents[i]! - (100 * count) / sumOf(some)) <= 4);
      });
    }),
  );
});

test('every chart stays inside its frame, with ticks apart and each value within reach', () => {
  const imperial = { glucoseUnit: 'mmol/L', weightUnit: 'lb', temperatureUnit: '°F' } as const;
  const detail = fc.record({
    source: fc.constantFrom('manual', 'wearable'),
    sensor: fc.boolean(),
    spanMinutes: fc.option(between(1, 1500)),
  });
  const scenario = fc.constantFrom(...CHART_TYPES).chain(type => {
    const { min, max } = VALID_BOUNDS[firstQuantityOf(type)];
    const details = type === 'bp' ? fc.record({ value2: between(30, 160) }) : detail;
    return fc.record({
      type: fc.constant(type),
      length: fc.constantFrom(...REPORT_LENGTHS),
      style: fc.constantFrom('line', 'bars'),
      units: fc.constantFrom(UNITS, imperial),
      samples: fc.array(fc.tuple(instantWithin(2), between(min, max), details), { minLength: 1 }),
    });
  });
  fc.assert(
    fc.property(scenario, ({ type, length, style, units, samples }) => {
      const chart = chartOf(type, length, DATE, { [type]: samples });
      if (!chart.figures) return;
      const plot = plotOf(JSON.parse(JSON.stringify(chart)), units, berlin, style);
      const frame = frameOf(plot, { left: 0, top: 0, right: 200, bottom: 200 });
      const inside = (place: number) => place > -0.01 && place < 200.01;
      const points = [...plot.dots, ...plot.lines.flatMap(line => line.segments.flat())];
      assert.ok(points.length + plot.bars.length > 0);
      assert.ok(points.every(({ at, value }) => inside(frame.x(at)) && inside(frame.y(value))));
      assert.ok(
        plot.bars.every(bar => inside(frame.y(bar.high)) && !barPath(bar, frame).includes('NaN')),
      );
      const heights = plot.values.ticks.map(frame.y);
      assert.notEqual(heights.length, 1);
      assert.ok(heights.every((y, i) => inside(y) && y - (heights[i + 1] ?? -Infinity) >= 20));
      const stops = valueStops(chart, berlin, style);
      for (const { at } of stops)
        assert.equal(nearestStop(stops, frame, { x: frame.x(at) })?.at, at);
    }),
    { numRuns: 1000 },
  );
});
