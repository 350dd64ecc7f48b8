import type { RangeTable, ReadingSeries, ReadingType } from '../readings';
import { shiftDays, type Zone } from '../time';
import { seriesOfType, type PatientFacts } from './facts';
import { averageOf, figuresOf, totalsAsSeries } from './figures';
import { shiftPeriod, spanOfPeriod, type Period } from './period';
import { samplesWithin } from './samples';
import { sleepByDay } from './sleep';
import { stepsByDay } from './steps';

/** A period and the one before, with a day to spare for nights that cross their edges. */
export const comparisonDates = (period: Period) => ({
  first: shiftDays(shiftPeriod(period, -1).first, -1),
  last: shiftDays(period.last, 1),
});

/** Sleep and steps are judged by the day, everything else by the reading. */
function judgedSamples(series: ReadingSeries, zone: Zone): ReadingSeries {
  const { type } = series;
  if (type === 'sleep') return totalsAsSeries(type, sleepByDay(series, zone), zone);
  return type === 'steps' ? totalsAsSeries(type, stepsByDay(series, zone), zone) : series;
}

/** One type's samples and figures in a period, and its average in the period before. */
export function measurePeriod(type: ReadingType, period: Period, facts: PatientFacts) {
  const { zone } = facts.doses;
  const judged = judgedSamples(seriesOfType(facts, type), zone);
  const samples = samplesWithin(judged, spanOfPeriod(period, zone));
  return {
    samples,
    figures: figuresOf(samples, facts.ranges[type]),
    previous: averageOf(samplesWithin(judged, spanOfPeriod(shiftPeriod(period, -1), zone))),
  };
}

/** The ranges of some types, without who set them. */
export function limitsOnly(ranges: RangeTable, types: readonly ReadingType[]): RangeTable {
  const table: RangeTable = {};
  for (const type of types) {
    const range = ranges[type];
    if (!range) continue;
    const { low, high, low2 = null, high2 = null } = range;
    table[type] = { low, high, low2, high2 };
  }
  return table;
}
