import { flagOfValue, type RangeLimits } from '../readings';
import {
  daysBetween,
  instantOf,
  spanOfDates,
  type Instant,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';
import type { Trace } from './trace';

export interface PlotPoint {
  at: Instant;
  value: number;
}

export interface Band {
  low: number;
  high: number;
}

export interface PlotLine {
  segments: PlotPoint[][];
  /** A `dense` line has too many points for dots; a `second` one stands behind another. */
  weight: 'main' | 'second' | 'dense';
  /** Outside these the line changes colour. */
  limits?: Band;
  /** Shaded down to the axis. */
  filled?: boolean;
}

export type DotShape = 'solid' | 'hollow' | 'low' | 'high';

export interface PlotDot extends PlotPoint {
  shape: DotShape;
}

export interface PlotBar extends Span, Band {
  /** An `amount` rises from zero and a `spread` floats, each amid its span. A `block` fills it. */
  kind: 'amount' | 'spread' | 'block';
  faint?: boolean;
}

export interface Layers {
  lines: PlotLine[];
  dots: PlotDot[];
  bars: PlotBar[];
}

const MOST_DOTS = 130;
const MOST_DOTTED_DAYS = 7;
/** How many flags fit side by side across a phone. */
const MOST_FLAGS = 32;

export const stackLayers = (parts: readonly Partial<Layers>[]): Layers => ({
  lines: parts.flatMap(part => part.lines ?? []),
  dots: parts.flatMap(part => part.dots ?? []),
  bars: parts.flatMap(part => part.bars ?? []),
});

/** One band, or for blood pressure the systolic and then the diastolic one. */
export function bandsOf(limits?: RangeLimits): Band[] {
  if (!limits) return [];
  const { low, high, low2, high2 } = limits;
  return [{ low, high }, ...(low2 != null && high2 != null ? [{ low: low2, high: high2 }] : [])];
}

export const isFlagDot = ({ shape }: PlotDot) => shape === 'low' || shape === 'high';

export function dotOf(point: PlotPoint, band?: Band, inRange: DotShape = 'solid'): PlotDot {
  const flag = flagOfValue(point.value, band?.low, band?.high);
  return { ...point, shape: flag === 'normal' ? inRange : flag };
}

/** A value at each day's noon. A day without one breaks the line. */
export function dailySegments<Day extends { date: LocalDate }>(
  days: readonly Day[],
  valueOf: (day: Day) => number,
  zone: Zone,
): PlotPoint[][] {
  const segments: PlotPoint[][] = [];
  days.forEach((day, index) => {
    const before = days[index - 1];
    if (!before || daysBetween(before.date, day.date) > 1) segments.push([]);
    segments.at(-1)!.push({ at: instantOf(day.date, '12:00', zone), value: valueOf(day) });
  });
  return segments;
}

/** The peaks and troughs beyond the band; where they crowd, the furthest out. */
function flaggedPeaks(segments: PlotPoint[][], band: Band, axis: Span): PlotDot[] {
  const excess = ({ value }: PlotPoint) => Math.max(value - band.high, band.low - value);
  const peaks = segments.flatMap(segment =>
    segment
      .map(point => dotOf(point, band))
      .filter((dot, index, dots) => {
        const outdoes = (other?: PlotDot) =>
          other?.shape !== dot.shape || excess(dot) >= excess(other);
        return isFlagDot(dot) && outdoes(dots[index - 1]) && outdoes(dots[index + 1]);
      }),
  );
  const room = (axis.to - axis.from) / MOST_FLAGS;
  const kept: PlotDot[] = [];
  for (const peak of peaks.sort((a, b) => excess(b) - excess(a))) {
    const crowds = (dot: PlotDot) => dot.shape === peak.shape && Math.abs(dot.at - peak.at) < room;
    if (!kept.some(crowds)) kept.push(peak);
  }
  return kept;
}

function denseLayers(segments: PlotPoint[][], band: Band | undefined, axis: Span) {
  const loneDots = segments
    .flatMap(segment => (segment.length === 1 ? segment : []))
    .map(point => dotOf(point, band))
    .filter(dot => !isFlagDot(dot));
  const line: PlotLine = { segments, weight: 'dense', limits: band };
  return {
    lines: [line],
    dots: [...loneDots, ...(band ? flaggedPeaks(segments, band, axis) : [])],
  };
}

function spreadLayers({ days }: Trace, band: Band | undefined, zone: Zone): Layers {
  const averages = dailySegments(days, day => day.average, zone);
  const dotted = averages.filter(
    segment => days.length <= MOST_DOTTED_DAYS || segment.length === 1,
  );
  const flagsAt = (end: 'low' | 'high') =>
    dailySegments(days, day => day[end], zone)
      .flat()
      .map(point => dotOf(point, band))
      .filter(dot => dot.shape === end);
  return {
    lines: [{ segments: averages, weight: 'main' }],
    dots: [...dotted.flat().map(point => dotOf(point)), ...flagsAt('low'), ...flagsAt('high')],
    bars: days.map(({ date, low, high }) => ({
      ...spanOfDates(date, date, zone),
      low,
      high,
      kind: 'spread',
      faint: true,
    })),
  };
}

/** Readings `beside` a sensor's, a watch's or a cuff's line are rings, and are not joined. */
export function traceLayers(
  trace: Trace,
  { limits, beside, axis, zone }: { limits?: RangeLimits; beside: boolean; axis: Span; zone: Zone },
): Layers {
  const bands = bandsOf(limits);
  if (trace.days.length > 0) return spreadLayers(trace, bands[0], zone);
  const parts = trace.type === 'bp' ? (['value1', 'value2'] as const) : (['value1'] as const);
  return stackLayers(
    parts.map((part, index): Partial<Layers> => {
      const segments = trace.segments.map(segment =>
        segment.map(point => ({ at: point.at, value: point[part] ?? point.value1 })),
      );
      const points = segments.flat();
      const dots = (shape: DotShape) => points.map(point => dotOf(point, bands[index], shape));
      if (beside) return { dots: dots('hollow') };
      if (trace.continuous || points.length > MOST_DOTS) {
        return denseLayers(segments, bands[index], axis);
      }
      return part === 'value1'
        ? { lines: [{ segments, weight: 'main' }], dots: dots('solid') }
        : { lines: [{ segments, weight: 'second' }], dots: dots('hollow') };
    }),
  );
}
