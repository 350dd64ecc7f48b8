import { HOUR, toIso } from '@daykeel/domain';
import type { z } from 'zod';
import { wearableIdPrefix, type Delivery, type ReadingsRequest } from '../wearable-gateway';
import type { Client } from './client';
import {
  dailySteps,
  glucose,
  hourlySteps,
  plain,
  PRESSURE_SERIES,
  pressures,
  sampleSchema,
  sleep,
  sleepSchema,
  type Measured,
} from './measurements';

const PLAIN_SERIES = {
  heart_rate: 'heart_rate',
  weight: 'weight',
  spo2: 'oxygen_saturation',
  temperature: 'body_temperature',
};

async function whole(pages: AsyncIterable<unknown[]>): Promise<unknown[]> {
  const entries: unknown[] = [];
  for await (const page of pages) entries.push(...page);
  return entries;
}

/** Page by page, except where a reading depends on the samples beside it. */
export async function* deliveries(
  client: Client,
  { userId, provider, type, span, zone }: ReadingsRequest,
): AsyncGenerator<Delivery> {
  // Starting within an hour would give only a part of that hour's steps.
  const [start, end] = [toIso(span.from - (span.from % HOUR)), toIso(span.to)];
  const series = (types: string | string[], resolution = 'raw') =>
    client.pages(`/users/${userId}/timeseries`, {
      provider,
      types,
      resolution,
      start_time: start,
      end_time: end,
    });

  function deliver<T>(
    entries: unknown[],
    schema: z.ZodType<T>,
    measure: (valid: T[]) => Measured[],
  ): Delivery {
    const valid = entries.flatMap(entry => schema.safeParse(entry).data ?? []);
    const readings = measure(valid).map(({ key, ...measured }) => ({
      ...measured,
      type,
      source: 'wearable' as const,
      externalId: `${wearableIdPrefix(provider)}${type}:${key}`,
    }));
    return { readings, unreadable: entries.length - valid.length };
  }

  if (type === 'steps') {
    yield deliver(await whole(series('steps', '1hour')), sampleSchema, hourlySteps);
    yield deliver(await whole(series('steps', '1day')), sampleSchema, days =>
      dailySteps(days, zone),
    );
  } else if (type === 'sleep') {
    const pages = client.pages(`/users/${userId}/events/sleep`, {
      provider,
      start_date: start,
      end_date: end,
    });
    yield deliver(await whole(pages), sleepSchema, sessions => sessions.map(sleep));
  } else if (type === 'bp') {
    yield deliver(await whole(series(PRESSURE_SERIES)), sampleSchema, pressures);
  } else if (type === 'glucose') {
    yield deliver(await whole(series('blood_glucose')), sampleSchema, glucose);
  } else {
    for await (const page of series(PLAIN_SERIES[type]))
      yield deliver(page, sampleSchema, samples => samples.map(plain));
  }
}
