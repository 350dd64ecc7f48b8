import { z } from 'zod';
import { dateSchema } from '../common';
import type { Reading, ReadingType } from '../readings';
import { weekdayOf, type Instant } from '../time';
import { periodAround, PERIOD_LENGTHS, type Period, type PeriodLength } from './period';

/** Each chart goes by its main type. Cuff pulses share the heart rate's. */
export const CHART_TYPES = [
  'bp',
  'glucose',
  'heart_rate',
  'sleep',
  'steps',
  'weight',
  'spo2',
  'temperature',
] as const;
export type ChartType = (typeof CHART_TYPES)[number];

/** When each type was last measured. */
export type LatestTimes = Partial<Record<ReadingType, Instant>>;

export const latestTimesOf = (latestOfEach: readonly Reading[]): LatestTimes =>
  Object.fromEntries(latestOfEach.map(({ type, takenAt }) => [type, Date.parse(takenAt)]));

export const REPORT_LENGTHS = ['day', 'week', 'month'] as const;

export const chartTypeOf = (type: ReadingType): ChartType =>
  type === 'pulse' ? 'heart_rate' : type;

export const typesOnChart = (type: ChartType): ReadingType[] =>
  type === 'heart_rate' ? ['heart_rate', 'pulse'] : [type];

/** What a person logs by hand from a chart. */
export const typedTypeOf = (type: ChartType): ReadingType =>
  type === 'heart_rate' ? 'pulse' : type;

export const lengthsOfChart = (type: ChartType): readonly PeriodLength[] =>
  type === 'weight' ? PERIOD_LENGTHS : REPORT_LENGTHS;

/** Oxygen and temperature get a chart once they have been measured. */
export const offeredCharts = (latest: LatestTimes): ChartType[] =>
  CHART_TYPES.filter(type => (type !== 'spo2' && type !== 'temperature') || type in latest);

/** The chart to open on: the first that has anything to show. */
export const firstMeasuredChart = (latest: LatestTimes): ChartType =>
  CHART_TYPES.find(chart => typesOnChart(chart).some(type => type in latest)) ?? CHART_TYPES[0];

/** A period as the API takes it. A week starts on `first`; a month or year is the one holding it. */
export const periodQuerySchema = (lengths: readonly PeriodLength[]) =>
  z.object({ length: z.enum(lengths), first: dateSchema });

export const periodOfQuery = ({ length, first }: Omit<Period, 'last'>): Period =>
  periodAround(first, length, weekdayOf(first));

export const chartQuerySchema = periodQuerySchema(PERIOD_LENGTHS)
  .extend({ type: z.enum(CHART_TYPES) })
  .refine(({ type, length }) => lengthsOfChart(type).includes(length), {
    path: ['length'],
    message: 'Only weight is charted by the year',
  });
