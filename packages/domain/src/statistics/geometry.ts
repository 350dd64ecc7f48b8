import type { Instant } from '../time';
import type { DoseOutcome } from './dose-marks';
import type { Plot } from './plot';
import type { DotShape, PlotBar, PlotPoint } from './trace-layers';

export interface PlotBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Places instants and stored values in a box. */
export interface PlotFrame extends PlotBox {
  x(at: Instant): number;
  y(value: number): number;
}

export type MarkShape = DotShape | DoseOutcome | 'change';

export function frameOf({ axis, values }: Pick<Plot, 'axis' | 'values'>, box: PlotBox): PlotFrame {
  const across = (box.right - box.left) / (axis.to - axis.from);
  const up = (box.bottom - box.top) / (values.high - values.low);
  return {
    ...box,
    x: at => box.left + (at - axis.from) * across,
    y: value => box.bottom - (value - values.low) * up,
  };
}

/** SVG path data, with each number cut to what a screen or printer can show. */
const path = (commands: TemplateStringsArray, ...numbers: number[]) =>
  numbers.reduce((data, n, i) => data + Math.round(n * 100) / 100 + commands[i + 1], commands[0]!);

type Outline = (x: number, y: number, radius: number) => string;

const circle: Outline = (x, y, r) =>
  path`M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const OUTLINES: Record<MarkShape, Outline> = {
  solid: circle,
  hollow: circle,
  high: (x, y, r) => path`M${x} ${y - r}l${r} ${1.75 * r}h${-2 * r}z`,
  low: (x, y, r) => path`M${x} ${y + r}l${r} ${-1.75 * r}h${-2 * r}z`,
  taken: (x, y, r) => path`M${x - r} ${y}l${0.7 * r} ${0.8 * r}l${1.3 * r} ${-1.6 * r}`,
  skipped: (x, y, r) => path`M${x - r} ${y}h${2 * r}`,
  missed: (x, y, r) => path`M${x - r} ${y - r}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`,
  change: (x, y, r) => path`M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`,
};

export const markPath = (shape: MarkShape, x: number, y: number, radius: number): string =>
  OUTLINES[shape](x, y, radius);

const BAR_SHAPES = {
  amount: { share: 0.62, widest: 36, corner: 7 },
  spread: { share: 0.6, widest: 14, corner: 7 },
  block: { share: 1, widest: Infinity, corner: 10 },
};
const LEAST_BAR_SIDE = 2;

export function barPath({ kind, from, to, low, high }: PlotBar, { x, y }: PlotFrame): string {
  const { share, widest, corner } = BAR_SHAPES[kind];
  const width = Math.max(LEAST_BAR_SIDE, Math.min(widest, (x(to) - x(from)) * share));
  const height = Math.max(LEAST_BAR_SIDE, y(low) - y(high));
  const left = (x(from) + x(to) - width) / 2;
  const [right, bottom, top] = [left + width, y(low), y(low) - height];
  const r = Math.min(corner, width / 2, height / 2);
  const foot = kind === 'amount' ? 0 : r;
  return [
    path`M${left} ${top + r}a${r} ${r} 0 0 1 ${r} ${-r}`,
    path`H${right - r}a${r} ${r} 0 0 1 ${r} ${r}`,
    path`V${bottom - foot}q0 ${foot} ${-foot} ${foot}`,
    path`H${left + foot}q${-foot} 0 ${-foot} ${-foot}z`,
  ].join('');
}

/** Curves from the first of evenly spaced points through each of the others. */
function curveThrough(points: readonly PlotPoint[], frame: PlotFrame): string {
  const placed = points.map(point => ({ x: frame.x(point.at), y: frame.y(point.value) }));
  const curves = placed.map((to, index) => {
    const from = placed[index - 1];
    if (!from) return path`${to.x} ${to.y}`;
    const [before, after] = [placed[index - 2] ?? from, placed[index + 1] ?? to];
    const third = (to.x - from.x) / 3;
    const [leaving, arriving] = [from.y + (to.y - before.y) / 6, to.y - (after.y - from.y) / 6];
    return path`C${from.x + third} ${leaving} ${to.x - third} ${arriving} ${to.x} ${to.y}`;
  });
  return curves.join('');
}

/** The area between two smooth lines. */
export interface Ribbon {
  upper: PlotPoint[];
  lower: PlotPoint[];
}

export const ribbonPath = ({ upper, lower }: Ribbon, frame: PlotFrame): string =>
  `M${curveThrough(upper, frame)}L${curveThrough([...lower].reverse(), frame)}z`;
