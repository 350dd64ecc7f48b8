import { decimalsOf, fromStoredExactly, type ReadingUnit } from '../readings';
import {
  datesBetween,
  instantOf,
  localDateOf,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Span,
  type Zone,
} from '../time';
import type { PeriodLength } from './period';

/** In stored units, with ticks that are round in the unit that is shown. */
export interface ValueAxis {
  low: number;
  high: number;
  ticks: number[];
}

export interface TimeTick {
  at: Instant;
  date: LocalDate;
  time: LocalTime;
}

interface ValueAxisOptions {
  /** For amounts, whose bars must start at nothing. */
  fromZero?: boolean;
  /** Values that get a tick of their own, such as the limits of the safe range. */
  pinned?: readonly number[];
}

const MOST_INTERVALS = 5;
const HEADROOM = 0.08;
/** As a share of the axis; closer ticks would have their labels touch. */
const LEAST_TICK_GAP = 0.14;

/** The least that an axis spans, so that a trifling change does not fill the chart. */
const LEAST_EXTENT: Record<ReadingUnit, number> = {
  mmHg: 40,
  bpm: 30,
  'mg/dL': 60,
  'mmol/L': 3,
  kg: 3,
  lb: 6,
  steps: 500,
  min: 180,
  h: 3,
  '%': 8,
  '°C': 2,
  '°F': 4,
};

/** The smallest round step that gives few enough ticks. */
function roundStep(extent: number, unit: ReadingUnit): number {
  const leastStep = Math.max(extent / MOST_INTERVALS, 10 ** -decimalsOf(unit));
  const power = 10 ** Math.floor(Math.log10(leastStep));
  return power * ([1, 2, 3, 5].find(digit => digit * power >= leastStep) ?? 10);
}

function multiplesBetween(low: number, high: number, step: number): number[] {
  const first = Math.ceil(low / step);
  return Array.from({ length: Math.floor(high / step) - first + 1 }, (_, i) => (first + i) * step);
}

/** An axis that holds all of `values`, of which there is at least one. */
export function valueAxisOf(
  values: readonly number[],
  unit: ReadingUnit,
  { fromZero, pinned = [] }: ValueAxisOptions = {},
): ValueAxis {
  const shown = (stored: number) => fromStoredExactly(stored, unit);
  const stored = (value: number) => (value - shown(0)) / (shown(1) - shown(0));
  const [least, most] = [fromZero ? 0 : shown(Math.min(...values)), shown(Math.max(...values))];
  const extent = Math.max(most - least, LEAST_EXTENT[unit]);
  const margin = (extent - (most - least)) / 2 + extent * HEADROOM;
  const ceiling = unit === '%' ? 100 + extent * HEADROOM : Infinity;
  const [low, high] = [Math.max(0, least - margin), Math.min(ceiling, most + margin)];

  const step = roundStep(high - low, unit);
  const gap = (high - low) * LEAST_TICK_GAP;
  const ticks: number[] = [];
  for (const tick of [...pinned.map(shown), ...multiplesBetween(low, high, step)]) {
    if (ticks.every(other => Math.abs(other - tick) >= gap)) ticks.push(tick);
  }
  // A peak far above the last tick could not be read off.
  if (most - Math.max(...ticks) > gap) ticks.push(Math.ceil(most / step) * step);
  return {
    low: stored(low),
    high: stored(Math.max(high, ...ticks)),
    ticks: ticks.sort((a, b) => a - b).map(stored),
  };
}

const TICKED_DAYS_OF_MONTH: Partial<Record<PeriodLength, string[]>> = {
  month: ['01', '08', '15', '22', '29'],
  year: ['16'],
};

/** Every sixth hour of a day; or the middle of a day, and in a year of a month. */
export function timeTicksOf(axis: Span, length: PeriodLength, zone: Zone): TimeTick[] {
  const times = length === 'day' ? ['00:00', '06:00', '12:00', '18:00'] : ['12:00'];
  return datesBetween(localDateOf(axis.from, zone), localDateOf(axis.to, zone))
    .filter(date => TICKED_DAYS_OF_MONTH[length]?.includes(date.slice(-2)) ?? true)
    .flatMap(date => times.map(time => ({ at: instantOf(date, time, zone), date, time })))
    .filter(({ at }) => at >= axis.from && at < axis.to);
}
