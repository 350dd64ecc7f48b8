import type { ReadingSeries } from '../readings';
import {
  dateOfDayNumber,
  dayNumber,
  localDayOf,
  localMinuteOf,
  type LocalDate,
  type Zone,
} from '../time';
import { quantileOf } from './samples';
import { isContinuous } from './trace';

/** It takes the latest `days` that have sensor data, looking back `withinDays` for them. */
export const TYPICAL_DAY = { days: 14, withinDays: 28 } as const;

/** Percentiles of the samples within half an hour of `hour` o'clock. */
export interface TypicalHour {
  hour: number;
  p5: number;
  p25: number;
  median: number;
  p75: number;
  p95: number;
}

export interface TypicalDay {
  first: LocalDate;
  last: LocalDate;
  /** From 0 to 23. */
  hours: TypicalHour[];
}

function typicalHour(values: number[], hour: number): TypicalHour {
  const sorted = new Float64Array(values).sort();
  const at = (share: number) => Math.round(quantileOf(sorted, share));
  return { hour, p5: at(0.05), p25: at(0.25), median: at(0.5), p75: at(0.75), p95: at(0.95) };
}

/** Null without enough days, or if some hour of the day was never measured. */
export function typicalDayOf(
  { type, times, values, details }: ReadingSeries,
  lastDay: LocalDate,
  zone: Zone,
): TypicalDay | null {
  const newestDay = dayNumber(lastDay);
  const byHour = Array.from({ length: 24 }, (): number[] => []);
  const days: number[] = [];
  for (let index = times.length - 1; index >= 0; index--) {
    const day = localDayOf(times[index]!, zone);
    if (day > newestDay || !isContinuous(type, details[index]!)) continue;
    if (day < (days[days.length - 1] ?? Infinity)) {
      if (days.length === TYPICAL_DAY.days || newestDay - day >= TYPICAL_DAY.withinDays) break;
      days.push(day);
    }
    byHour[Math.round(localMinuteOf(times[index]!, zone) / 60) % 24]!.push(values[index]!);
  }
  if (days.length < TYPICAL_DAY.days || byHour.some(hour => hour.length === 0)) return null;
  return {
    first: dateOfDayNumber(days.at(-1)!),
    last: dateOfDayNumber(days[0]!),
    hours: byHour.map(typicalHour),
  };
}
