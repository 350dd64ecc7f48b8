import type { MedicineChange } from '../doses';
import type { ReadingSource, ReadingType } from '../readings';
import { instantOf, type Instant, type LocalDate, type Span, type Zone } from '../time';
import { hasDailyTotals, type Chart } from './chart';
import type { DoseMark } from './dose-marks';
import type { PlotFrame } from './geometry';
import type { PlotStyle } from './plot';
import type { Sleep, SleepRecord } from './sleep';
import type { DayTotal, HourOfSteps } from './steps';
import type { DaySpread, Trace, TracePoint } from './trace';

type Subject =
  | { kind: 'reading'; type: ReadingType; point: TracePoint; source: ReadingSource }
  | { kind: 'spread'; type: ReadingType; day: DaySpread; source: ReadingSource }
  | { kind: 'total'; type: ReadingType; day: DayTotal & { sleeps?: Sleep[] } }
  | { kind: 'hour'; hour: HourOfSteps; sources: ReadingSource[] }
  | { kind: 'sleep'; record: SleepRecord; nap: boolean }
  | { kind: 'doses'; mark: DoseMark }
  | { kind: 'change'; change: MedicineChange };

/** Something on a chart that a finger can land on, with the stored values at which it is drawn. */
export type ChartStop = Subject & { at: Instant; levels: number[] };

export const middleOf = ({ from, to }: Span): Instant => (from + to) / 2;

const noonOf = (date: LocalDate, zone: Zone) => instantOf(date, '12:00', zone);

const traceStops = ({ type, source, segments, days }: Trace, zone: Zone): ChartStop[] => [
  ...segments.flat().map((point): ChartStop => ({
    kind: 'reading',
    type,
    point,
    source: point.source ?? source,
    at: point.at,
    levels: point.value2 === undefined ? [point.value1] : [point.value1, point.value2],
  })),
  ...days.map((day): ChartStop => ({
    kind: 'spread',
    type,
    day,
    source,
    at: noonOf(day.date, zone),
    levels: [day.high, day.average, day.low],
  })),
];

/** The chart's readings, days or hours, oldest first. */
export function valueStops(chart: Chart, zone: Zone, style: PlotStyle): ChartStop[] {
  if (!hasDailyTotals(chart)) {
    return chart.traces.flatMap(trace => traceStops(trace, zone)).sort((a, b) => a.at - b.at);
  }
  if (chart.type === 'steps' && chart.hours.length > 0) {
    const sources = chart.days.flatMap(day => day.sources);
    return chart.hours.map(hour => ({
      kind: 'hour',
      hour,
      sources,
      at: style === 'bars' ? middleOf(hour) : hour.to,
      levels: [style === 'bars' ? hour.total : hour.soFar],
    }));
  }
  if (chart.type === 'sleep' && chart.period.length === 'day') {
    return chart.days
      .flatMap(day => day.sleeps)
      .flatMap(({ records, nap }) =>
        records.map(record => ({ kind: 'sleep', record, nap, at: middleOf(record), levels: [] })),
      );
  }
  return chart.days.map(day => ({
    kind: 'total',
    type: chart.type,
    day,
    at: noonOf(day.date, zone),
    levels: [day.total],
  }));
}

/** The marks of doses beneath a chart, and of medicine changes above it. */
export const medicineStops = ({ doses, changes }: Chart): ChartStop[] => [
  ...doses.map((mark): ChartStop => ({ kind: 'doses', mark, at: middleOf(mark), levels: [] })),
  ...changes.map((change): ChartStop => ({ kind: 'change', change, at: change.at, levels: [] })),
];

/** Height only settles which of several stops near the same time was meant. */
const PULL_OF_HEIGHT = 0.4;
/** A change's mark is small, and must not take the touches meant for readings below it. */
const REACH_OF_CHANGE = 16;

/** The stop nearest to a touch. A drag gives no `y`, and so visits every value in turn. */
export function nearestStop(
  stops: readonly ChartStop[],
  frame: PlotFrame,
  { x, y }: { x: number; y?: number },
): ChartStop | undefined {
  const inDoseRow = y !== undefined && y > frame.bottom && stops.some(s => s.kind === 'doses');
  const distanceTo = ({ kind, at, levels }: ChartStop): number => {
    const across = Math.abs(frame.x(at) - x);
    if ((kind === 'doses') !== inDoseRow) return Infinity;
    if (kind === 'change') {
      return y !== undefined && y < frame.top && across < REACH_OF_CHANGE ? 0 : Infinity;
    }
    if (y === undefined || levels.length === 0) return across;
    const apart = Math.min(...levels.map(level => Math.abs(frame.y(level) - y)));
    return Math.hypot(across, apart * PULL_OF_HEIGHT);
  };
  const distances = stops.map(distanceTo);
  const least = Math.min(...distances);
  return least === Infinity ? undefined : stops[distances.indexOf(least)];
}
