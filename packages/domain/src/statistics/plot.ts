import type { UnitChoices } from '../account';
import { unitOf, type ReadingType } from '../readings';
import { spanOfDates, type Span, type Zone } from '../time';
import { timeTicksOf, valueAxisOf, type TimeTick, type ValueAxis } from './axes';
import { hasDailyTotals, type Chart, type ChartOf } from './chart';
import type { Trace } from './trace';
import {
  bandsOf,
  dailySegments,
  dotOf,
  isFlagDot,
  stackLayers,
  traceLayers,
  type Band,
  type Layers,
  type PlotPoint,
} from './trace-layers';

/** How sleep and steps are drawn. */
export type PlotStyle = 'line' | 'bars';

/** What to draw for a chart, in instants and stored units, for a screen or for paper. */
export interface Plot extends Layers {
  axis: Span;
  timeTicks: TimeTick[];
  /** Without ticks on a timeline, where height means nothing. */
  values: ValueAxis;
  bands: Band[];
  goal?: number;
}

type Content = Partial<Layers & Pick<Plot, 'bands' | 'goal' | 'values'>>;

/** The trace that gets the line: the sensor's or watch's, or else the one with most readings. */
export const leadingTrace = ({ traces }: Chart): Trace | undefined =>
  [...traces].sort(
    (a, b) =>
      Number(b.continuous) - Number(a.continuous) ||
      b.figures.average.count - a.figures.average.count,
  )[0];

/** The type whose safe range is shaded. A watch's heart rate has none by default; a pulse has. */
export function bandedType({ type, traces, ranges }: Chart): ReadingType | undefined {
  const drawn = traces.length > 0 ? traces.map(trace => trace.type) : [type];
  return drawn.find(candidate => ranges[candidate]);
}

/** Whether there is a choice of line or bars: a night's timeline or one day's total has none. */
export const hasBothStyles = (chart: Chart): boolean =>
  chart.period.length === 'day'
    ? chart.type === 'steps' && chart.hours.length > 0
    : hasDailyTotals(chart);

function readingsContent(chart: Chart, zone: Zone): Content {
  const { axis, ranges, traces } = chart;
  const [leading, banded] = [leadingTrace(chart), bandedType(chart)];
  const layers = traces.map(trace =>
    traceLayers(trace, { limits: ranges[trace.type], beside: trace !== leading, axis, zone }),
  );
  return { ...stackLayers(layers), bands: bandsOf(banded && ranges[banded]) };
}

function totalsContent(chart: ChartOf<'sleep' | 'steps'>, style: PlotStyle, zone: Zone): Content {
  const bands = bandsOf(chart.ranges[chart.type]);
  const goal = chart.goal.target;
  const segments = dailySegments(chart.days, day => day.total, zone);
  const dots = segments.flat().map(point => dotOf(point, bands[0]));
  if (style === 'line') {
    return { bands, goal, dots, lines: [{ segments, weight: 'main', filled: true }] };
  }
  return {
    bands,
    goal,
    dots: dots.filter(isFlagDot),
    bars: chart.days.map(({ date, total }) => ({
      ...spanOfDates(date, date, zone),
      low: 0,
      high: total,
      kind: 'amount',
    })),
  };
}

/** As bars, each hour's steps; as a line, the running total on its way to the goal. */
function hoursContent(chart: ChartOf<'steps'>, style: PlotStyle): Content {
  const { hours, days, axis, goal } = chart;
  if (hours.length === 0) {
    return {
      goal: goal.target,
      bars: days.map(day => ({ ...axis, low: 0, high: day.total, kind: 'block', faint: true })),
    };
  }
  if (style === 'bars') {
    return {
      bars: hours.map(({ from, to, total }) => ({ from, to, low: 0, high: total, kind: 'amount' })),
    };
  }
  const points = hours.flatMap(({ from, to, total, soFar }, index): PlotPoint[] => {
    const end = { at: to, value: soFar };
    return hours[index - 1]?.to === from ? [end] : [{ at: from, value: soFar - total }, end];
  });
  return {
    goal: goal.target,
    lines: [{ segments: [points], weight: 'main', filled: true }],
    dots: points.slice(-1).map(point => dotOf(point)),
  };
}

const timelineContent = ({ days, axis }: ChartOf<'sleep'>): Content => ({
  values: { low: 0, high: 1, ticks: [] },
  bars: days
    .flatMap(day => day.sleeps)
    .flatMap(({ records, nap }) =>
      records.map(({ from, to }) => ({
        from: Math.max(from, axis.from),
        to: Math.max(to, axis.from),
        low: 0,
        high: 1,
        kind: 'block',
        faint: nap,
      })),
    ),
});

function contentOf(chart: Chart, style: PlotStyle, zone: Zone): Content {
  if (!hasDailyTotals(chart)) return readingsContent(chart, zone);
  if (chart.period.length !== 'day') return totalsContent(chart, style, zone);
  return chart.type === 'sleep' ? timelineContent(chart) : hoursContent(chart, style);
}

/** For a chart that has figures. */
export function plotOf(
  chart: Chart,
  units: UnitChoices,
  zone: Zone,
  style: PlotStyle = 'line',
): Plot {
  const { bands = [], goal, values, ...content } = contentOf(chart, style, zone);
  const layers = stackLayers([content]);
  const ends = ({ low, high }: Band) => [low, high];
  const drawn = [
    ...[...layers.lines.flatMap(line => line.segments.flat()), ...layers.dots].map(p => p.value),
    ...[...layers.bars, ...bands].flatMap(ends),
    ...(goal === undefined ? [] : [goal]),
  ];
  const fromZero = chart.type === 'steps' || layers.bars.some(bar => bar.kind === 'amount');
  const pinned = bands.length === 1 ? bands.flatMap(ends) : [];
  return {
    ...layers,
    bands,
    goal,
    axis: chart.axis,
    timeTicks: timeTicksOf(chart.axis, chart.period.length, zone),
    values: values ?? valueAxisOf(drawn, unitOf(chart.type, units), { fromZero, pinned }),
  };
}
