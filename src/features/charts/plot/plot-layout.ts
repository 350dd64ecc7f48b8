import {
  frameOf,
  fromStored,
  unitOf,
  type PeriodLength,
  type Plot,
  type PlotFrame,
  type ReadingType,
  type TimeTick,
} from '@daykeel/domain';
import { space } from '../../../theme';
import type { ChartWords } from '../words/use-chart-words';

export const PLOT_HEIGHTS = { full: 196, small: 160, timeline: 64 } as const;
export const DOSE_ROW_HEIGHT = 22;

/** A letter's width as a share of the font's size, on the generous side. */
const LETTER_WIDTH = 0.62;

export interface AxisLabel {
  text: string;
  /** Its middle, along its axis. */
  place: number;
}

export interface PlotLayout {
  width: number;
  height: number;
  frame: PlotFrame;
  valueLabels: AxisLabel[];
  timeLabels: AxisLabel[];
  timeLabelsTop: number;
}

export interface PlotShape {
  type: ReadingType;
  length: PeriodLength;
  plotHeight: number;
  hasDoseRow: boolean;
}

interface Room extends Pick<ChartWords, 'format' | 'units'> {
  width: number;
  font: { fontSize: number; lineHeight: number };
}

/** The ways to write a tick, from the fullest to the briefest. */
function timeWriters({ format }: Room, length: PeriodLength): ((tick: TimeTick) => string)[] {
  if (length === 'day') return [tick => format.hour(tick.time)];
  const styles = {
    week: ['weekdayShort', 'weekdayNarrow'],
    month: ['short', 'day'],
    year: ['monthShort', 'monthNarrow'],
  } as const;
  return styles[length].map(style => tick => format.date(tick.date, style));
}

const widestOf = (texts: string[], { font }: Room) =>
  Math.max(0, ...texts.map(text => text.length)) * font.fontSize * LETTER_WIDTH;

/** Labels get briefer, and then fewer, until they stand clear of each other. */
function timeLabelsOf(plot: Plot, frame: PlotFrame, length: PeriodLength, room: Room): AxisLabel[] {
  const spacing = (frame.right - frame.left) / plot.timeTicks.length;
  const choices = timeWriters(room, length).map(write => {
    const labels = plot.timeTicks.map(tick => ({ text: write(tick), place: frame.x(tick.at) }));
    const needed =
      widestOf(
        labels.map(label => label.text),
        room,
      ) + space.sm;
    return { labels, stride: Math.ceil(needed / spacing) };
  });
  const { labels, stride } = choices.find(choice => choice.stride === 1) ?? choices.at(-1)!;
  return labels.filter((_, index) => index % stride === 0);
}

export function layOutPlot(plot: Plot, shape: PlotShape, room: Room): PlotLayout {
  const { format, units, width, font } = room;
  const { ticks } = plot.values;
  const texts = ticks.map(tick =>
    shape.type === 'sleep' && tick > 0
      ? format.duration(tick)
      : format.number(fromStored(tick, unitOf(shape.type, units))),
  );
  const frame = frameOf(plot, {
    left: Math.max(space.xxl, Math.ceil(widestOf(texts, room)) + space.xl),
    right: width - (ticks.length > 0 ? space.lg : space.xxl),
    top: space.lg,
    bottom: space.lg + shape.plotHeight,
  });
  const timeLabelsTop = frame.bottom + (shape.hasDoseRow ? DOSE_ROW_HEIGHT : space.xs) + space.xs;
  return {
    width,
    height: timeLabelsTop + font.lineHeight,
    frame,
    valueLabels: ticks.map((tick, index) => ({ text: texts[index]!, place: frame.y(tick) })),
    timeLabels: timeLabelsOf(plot, frame, shape.length, room),
    timeLabelsTop,
  };
}
