import {
  HOUR,
  instantOf,
  instantSchema,
  localDateOf,
  MINUTE,
  minuteOfDay,
  STORED_UNITS,
  toIso,
  type DeliveredReading,
  type Zone,
} from '@daykeel/domain';
import { z } from 'zod';

export const sampleSchema = z.object({
  timestamp: instantSchema,
  zone_offset: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch('+00:00'),
  type: z.string(),
  value: z.number(),
  unit: z.string(),
});
export type Sample = z.infer<typeof sampleSchema>;

export const sleepSchema = z.object({
  id: z.string(),
  start_time: instantSchema,
  end_time: instantSchema,
  sleep_duration_seconds: z.number().nullish(),
});

/** `key` sets it apart from the maker's other readings of its type. */
export type Measured = Omit<DeliveredReading, 'type' | 'source' | 'externalId'> & { key: string };

export const PRESSURE_SERIES = ['blood_pressure_systolic', 'blood_pressure_diastolic'];

/** A sensor gives at least this many values within about an hour, as no finger-stick meter does. */
const SENSOR_RUN = { count: 5, within: HOUR + 10 * MINUTE };

export const plain = ({ timestamp, value, unit }: Sample): Measured => ({
  key: timestamp,
  takenAt: timestamp,
  value1: value,
  unit,
});

/** Pairs the two series by time. A half without its other half is left to be refused. */
export function pressures(samples: Sample[]): Measured[] {
  const pairs = new Map<string, Measured>();
  for (const sample of samples) {
    const pair = pairs.get(sample.timestamp) ?? { ...plain(sample), value1: NaN };
    pair[sample.type === PRESSURE_SERIES[0] ? 'value1' : 'value2'] = sample.value;
    pairs.set(sample.timestamp, pair);
  }
  return [...pairs.values()];
}

/** The gateway does not say which values come from a sensor. Samples come oldest first. */
export function glucose(samples: Sample[]): Measured[] {
  const measured = samples.map(plain);
  for (let end = SENSOR_RUN.count; end <= measured.length; end++) {
    const run = measured.slice(end - SENSOR_RUN.count, end);
    const length = Date.parse(run.at(-1)!.takenAt) - Date.parse(run[0]!.takenAt);
    if (length <= SENSOR_RUN.within) for (const each of run) each.sensor = true;
  }
  return measured;
}

/** A maker's devices each have a count of their own; the highest stands for them all. */
function highestCounts(counts: Measured[]): Measured[] {
  const rising = counts.filter(({ value1 }) => value1 !== 0).sort((a, b) => a.value1 - b.value1);
  return [...new Map(rising.map(count => [count.key, count])).values()];
}

export const hourlySteps = (samples: Sample[]): Measured[] =>
  highestCounts(samples.map(sample => ({ ...plain(sample), spanMinutes: HOUR / MINUTE })));

/** A day starts at the device's midnight, and is filed under the same date in the patient's zone. */
export const dailySteps = (samples: Sample[], zone: Zone): Measured[] =>
  highestCounts(
    samples.map(sample => {
      const sign = sample.zone_offset.startsWith('-') ? -1 : 1;
      const offset = sign * minuteOfDay(sample.zone_offset.slice(1)) * MINUTE;
      const date = localDateOf(Date.parse(sample.timestamp), () => offset);
      return { ...plain(sample), key: date, takenAt: toIso(instantOf(date, '00:00', zone)) };
    }),
  );

export function sleep({
  id,
  start_time,
  end_time,
  sleep_duration_seconds: asleep,
}: z.infer<typeof sleepSchema>): Measured {
  const spanMinutes = Math.round((Date.parse(end_time) - Date.parse(start_time)) / MINUTE);
  return {
    key: id,
    takenAt: end_time,
    value1: asleep ? asleep / 60 : spanMinutes,
    unit: STORED_UNITS.sleep,
    spanMinutes,
  };
}
