import {
  flagOf,
  flagOfValue,
  isEnteredByHand,
  type MealTag,
  type RangeLimits,
  type ReadingSeries,
  type ReadingSource,
  type ReadingType,
  type SampleDetail,
} from '../readings';
import { DAY, HOUR, localDateOf, MINUTE, type LocalDate, type Zone } from '../time';
import { amountAt, figuresOf, type Figures, type TimedAmount } from './figures';
import { spanOfPeriod, type Period } from './period';
import { groupSamples, samplesByDate } from './samples';
import { drawnSegments } from './thinning';

export interface TracePoint extends TimedAmount {
  id?: string;
  /** Only where it is not the trace's. */
  source?: ReadingSource;
  mealTag?: MealTag;
  /** Cut short if it is long. */
  note?: string;
}

export interface DaySpread {
  date: LocalDate;
  low: number;
  average: number;
  high: number;
}

/** The readings of one kind on a chart: taken one at a time, or streamed by a sensor or watch. */
export interface Trace {
  type: ReadingType;
  continuous: boolean;
  source: ReadingSource;
  figures: Figures;
  /** Runs of points to join. Empty where the trace is drawn by its `days`. */
  segments: TracePoint[][];
  days: DaySpread[];
  /** For a continuous trace, how often it left the safe range. */
  spells?: { low: number; high: number };
}

/** A value that hovers at a limit makes one spell, not one for each crossing. */
export const SPELL_ENDS_AFTER = 30 * MINUTE;
const NOTE_PREVIEW_LENGTH = 120;
const STREAMED_BY_WATCHES: readonly ReadingType[] = ['heart_rate', 'spo2'];

export function isContinuous(type: ReadingType, { sensor, source }: SampleDetail): boolean {
  if (type === 'glucose') return sensor === true;
  return !isEnteredByHand(source) && STREAMED_BY_WATCHES.includes(type);
}

/** The longest silence that a line is drawn across. */
function longestGapOf(type: ReadingType, continuous: boolean, period: Period): number {
  if (continuous) return type === 'glucose' ? 30 * MINUTE : HOUR;
  if (type === 'weight') return period.length === 'year' ? 35 * DAY : 10 * DAY;
  return 60 * HOUR;
}

function countSpells({ times, values }: ReadingSeries, { low, high }: RangeLimits) {
  const counts = { low: 0, high: 0 };
  const lastAt = { low: -Infinity, high: -Infinity };
  for (let index = 0; index < values.length; index++) {
    const flag = flagOfValue(values[index]!, low, high);
    if (flag === 'normal') continue;
    if (times[index]! - lastAt[flag] > SPELL_ENDS_AFTER) counts[flag]++;
    lastAt[flag] = times[index]!;
  }
  return counts;
}

function previewOf(note: string): string {
  const letters = [...note];
  return letters.length > NOTE_PREVIEW_LENGTH
    ? `${letters.slice(0, NOTE_PREVIEW_LENGTH).join('')}…`
    : note;
}

function pointAt(series: ReadingSeries, index: number, usualSource: ReadingSource): TracePoint {
  const { id, source, mealTag, note } = series.details[index]!;
  const point: TracePoint = amountAt(series, index);
  if (id) point.id = id;
  if (source !== usualSource) point.source = source;
  if (mealTag) point.mealTag = mealTag;
  if (note) point.note = previewOf(note);
  return point;
}

const spreadsByDay = (series: ReadingSeries, zone: Zone): DaySpread[] =>
  samplesByDate(series, zone).map(([date, samples]) => {
    const { lowest, average, highest } = figuresOf(samples)!;
    return { date, low: lowest.value1, average: average.value1, high: highest.value1 };
  });

/** A week of sensor glucose still shows each meal; a week of heart rate would be a smear. */
const isDrawnByDay = (type: ReadingType, { length }: Period) =>
  length !== 'day' && !(type === 'glucose' && length === 'week');

/** Over a month of sensor days, a finger-stick is drawn if it is flagged or the sensor was off. */
function withoutRedundantSticks(traces: Trace[], limits: RangeLimits | undefined, zone: Zone) {
  const sensorDays = new Set(traces.flatMap(trace => trace.days.map(day => day.date)));
  const addsNews = (point: TracePoint) =>
    sensorDays.size === 0 ||
    flagOf(point, limits) !== 'normal' ||
    !sensorDays.has(localDateOf(point.at, zone));
  return traces.map(trace => ({
    ...trace,
    segments: trace.segments
      .map(segment => segment.filter(addsNews))
      .filter(({ length }) => length > 0),
  }));
}

/** The traces of a period's samples: none, one or two. */
export function tracesOf(
  series: ReadingSeries,
  limits: RangeLimits | undefined,
  period: Period,
  zone: Zone,
): Trace[] {
  const { type } = series;
  const kinds = groupSamples(series, (_, detail) => isContinuous(type, detail));
  const traces = [...kinds].map(([continuous, samples]): Trace => {
    const { source } = samples.details[samples.details.length >> 1]!;
    const byDay = continuous && isDrawnByDay(type, period);
    const drawn = byDay
      ? []
      : drawnSegments(samples, spanOfPeriod(period, zone), longestGapOf(type, continuous, period));
    return {
      type,
      continuous,
      source,
      figures: figuresOf(samples, limits)!,
      segments: drawn.map(segment => segment.map(index => pointAt(samples, index, source))),
      days: byDay ? spreadsByDay(samples, zone) : [],
      ...(continuous && limits && { spells: countSpells(samples, limits) }),
    };
  });
  return type === 'glucose' ? withoutRedundantSticks(traces, limits, zone) : traces;
}
