import {
  barPath,
  frameOf,
  fromStored,
  isFlagDot,
  markPath,
  unitOf,
  type Period,
  type Plot,
  type PlotFrame,
  type PlotLine,
  type ReadingType,
  type TimeTick,
} from '@daykeel/domain';
import type { Reader } from '../../reader';
import { INK, MEASURE_INK, TEXT } from '../paper/look';
import type { Lane, Paper } from '../paper/paper';
import type { Printing } from './parts';

const TICK_ROW_HEIGHT = 12;
const TICK_LABEL_WIDTH = 40;
const LINE_WIDTHS = { main: 1.2, second: 1, dense: 0.7 };

function tickText({ date, time }: TimeTick, { length }: Period, { format }: Reader) {
  return length === 'day'
    ? format.hour(time)
    : format.date(date, length === 'week' ? 'weekdayShort' : 'short');
}

function drawLevel({ doc }: Paper, frame: PlotFrame, value: number, color: string) {
  doc.save().path(`M${frame.left} ${frame.y(value)}H${frame.right}`);
  doc.dash(2, { space: 2 }).lineWidth(0.5).stroke(color).restore();
}

function drawLine(
  { doc }: Paper,
  { segments, weight }: PlotLine,
  { x, y }: PlotFrame,
  ink: string,
) {
  const joined = segments.filter(({ length }) => length > 1);
  if (joined.length === 0) return;
  doc.save().lineWidth(LINE_WIDTHS[weight]).lineJoin('round').lineCap('round');
  doc.strokeOpacity(weight === 'second' ? 0.6 : 1);
  for (const points of joined) {
    points.forEach(({ at, value }, index) =>
      doc[index === 0 ? 'moveTo' : 'lineTo'](x(at), y(value)),
    );
  }
  doc.stroke(ink).restore();
}

/** Flagged values are triangles, so that they stand out in black and white too. */
function drawDots({ doc }: Paper, { dots }: Plot, frame: PlotFrame, ink: string) {
  const moments = new Set(dots.map(({ at }) => at)).size;
  const radius = Math.max(1, Math.min(2, (frame.right - frame.left) / moments / 4));
  for (const dot of dots.toSorted((a, b) => Number(isFlagDot(a)) - Number(isFlagDot(b)))) {
    const size = isFlagDot(dot) ? radius + 1.6 : radius;
    doc.lineWidth(0.7).path(markPath(dot.shape, frame.x(dot.at), frame.y(dot.value), size));
    if (dot.shape === 'hollow') doc.fillAndStroke(INK.paper, ink);
    else doc.fill(isFlagDot(dot) ? INK.danger : ink);
  }
}

/** Time runs from left to right in every language, as it does on the screens. */
export function drawPlot(
  { paper, reader, content }: Printing,
  type: ReadingType,
  plot: Plot,
  lane: Lane & { top: number; height: number },
) {
  const { doc } = paper;
  const ink = MEASURE_INK[type];
  const suffix = type === 'sleep' ? ` ${reader.t('units.h')}` : '';
  const labelOf = (tick: number) =>
    reader.format.number(fromStored(tick, unitOf(type, reader.units))) + suffix;
  const isTimeline = plot.values.ticks.length === 0;
  const labelWidth = Math.max(
    0,
    ...plot.values.ticks.map(tick => paper.widthOf(labelOf(tick), TEXT.small)),
  );
  const frame = frameOf(plot, {
    left: lane.left + labelWidth + (isTimeline ? TICK_ROW_HEIGHT : 5),
    right: lane.left + lane.width,
    top: lane.top + (isTimeline ? lane.height / 2 : 0),
    bottom: lane.top + lane.height - TICK_ROW_HEIGHT,
  });
  const label = (text: string, middle: number, baseline: number, width = TICK_LABEL_WIDTH) =>
    paper.text(text, TEXT.small, { left: middle - width / 2, width }, baseline, 'center');

  for (const { low, high } of plot.bands) {
    doc
      .rect(frame.left, frame.y(high), frame.right - frame.left, frame.y(low) - frame.y(high))
      .fill(INK.goodTint);
  }
  let lastLabelled = Infinity;
  for (const tick of plot.values.ticks) {
    if (lastLabelled - frame.y(tick) < TEXT.small.size) continue;
    lastLabelled = frame.y(tick);
    drawLevel(paper, frame, tick, INK.line);
    label(
      labelOf(tick),
      frame.left - 5 - paper.widthOf(labelOf(tick), TEXT.small) / 2,
      lastLabelled + 2.5,
    );
  }
  const tickWidth = (frame.right - frame.left) / plot.timeTicks.length;
  for (const tick of plot.timeTicks) {
    label(
      tickText(tick, content.report.period, reader),
      frame.x(tick.at),
      frame.bottom + 10,
      tickWidth,
    );
  }

  for (const bar of plot.bars) {
    doc
      .save()
      .fillOpacity(bar.faint ? 0.25 : 0.85)
      .path(barPath(bar, frame))
      .fill(ink)
      .restore();
  }
  if (plot.goal !== undefined) drawLevel(paper, frame, plot.goal, INK.text);
  for (const line of plot.lines) drawLine(paper, line, frame, ink);
  drawDots(paper, plot, frame, ink);
}
