import {
  buildChart,
  buildReport,
  chartNeeds,
  DEFAULT_RANGES,
  instantOf,
  namedZone,
  periodAround,
  reportNeeds,
  type ChartOf,
  type ChartType,
  type Needs,
  type PatientFacts,
  type PeriodLength,
  type ReadingSeries,
  type ReadingType,
  type SampleDetail,
  type UnitChoices,
} from '@daykeel/domain';

export const berlin = namedZone('Europe/Berlin');
export const UNITS: UnitChoices = { glucoseUnit: 'mg/dL', weightUnit: 'kg', temperatureUnit: '°C' };

/** "01-07 08:00" in Berlin in 2027, or with a year before it. */
export function on(text: string) {
  const [date = '', time = '12:00'] = text.split(' ');
  return instantOf(date.length === 5 ? `2027-${date}` : date, time, berlin);
}

export type Sample = [at: number, value: number, detail?: Partial<SampleDetail>];
type Samples = Partial<Record<ReadingType, Sample[]>>;
type Extras = Partial<PatientFacts> & { now?: number };

export function seriesOf(type: ReadingType, samples: Sample[]): ReadingSeries {
  const sorted = [...samples].sort((a, b) => a[0] - b[0]);
  return {
    type,
    times: sorted.map(sample => sample[0]),
    values: sorted.map(sample => sample[1]),
    details: sorted.map(sample => ({ source: 'manual', ...sample[2] })),
  };
}

/** Holds only the samples that `needs` names, as a real loader would. */
const factsFor = ({ types, samples: span }: Needs, samples: Samples): PatientFacts => ({
  series: types.map(type =>
    seriesOf(
      type,
      (samples[type] ?? []).filter(([at]) => at >= span.from && at < span.to),
    ),
  ),
  doses: { medicines: [], schedules: [], zone: berlin, answers: () => [] },
  ranges: DEFAULT_RANGES,
  goals: [],
});

const LATER = on('2030-01-01');

export function chartOf<Type extends ChartType>(
  type: Type,
  length: PeriodLength,
  date: string,
  samples: Samples,
  { now = LATER, ...extras }: Extras = {},
) {
  const period = periodAround(date, length);
  const facts = factsFor(chartNeeds(type, period, now), samples);
  return buildChart(type, period, { ...facts, ...extras }, now) as ChartOf<Type>;
}

export function reportOf(
  length: PeriodLength,
  date: string,
  samples: Samples,
  { now = LATER, ...extras }: Extras = {},
) {
  const period = periodAround(date, length);
  return buildReport(period, { ...factsFor(reportNeeds(period), samples), ...extras }, now);
}

/** Evenly spaced samples from a sensor or a watch. */
export const stream = (
  from: number,
  count: number,
  step: number,
  valueAt: (index: number) => number,
) =>
  Array.from({ length: count }, (_, i): Sample => [
    from + i * step,
    valueAt(i),
    { source: 'health_connect', sensor: true },
  ]);
