import {
  MINUTE,
  STORED_UNITS,
  type DeliveredReading,
  type HealthType,
  type MealTag,
} from '@daykeel/domain';
import type { Metadata, RecordResult } from 'react-native-health-connect';
import { recordExternalId, recordUuid, sampleExternalId } from './external-ids';
import type { RECORD_TYPES } from './library';

/** The types that are read record by record. */
export type RecordedType = Exclude<HealthType, 'steps'>;

type RecordOf<Type extends RecordedType> = RecordResult<(typeof RECORD_TYPES)[Type]>;
type Measured = Omit<DeliveredReading, 'type' | 'unit' | 'source' | 'externalId'>;

const INTERSTITIAL_FLUID = 1;
const MEAL_TAGS: Record<number, MealTag> = { 2: 'fasting', 3: 'before_meal', 4: 'after_meal' };

/** Awake, out of bed, and awake in bed. */
const WAKING_STAGES = [1, 3, 7];

export const delivered = (
  type: HealthType,
  externalId: string,
  measured: Measured,
): DeliveredReading => ({
  type,
  unit: STORED_UNITS[type],
  source: 'health_connect',
  externalId,
  ...measured,
});

const minutesOf = ({ startTime, endTime }: Record<'startTime' | 'endTime', string>) =>
  (Date.parse(endTime) - Date.parse(startTime)) / MINUTE;

function sleepOf(session: RecordOf<'sleep'>): Measured {
  const awake = (session.stages ?? [])
    .filter(({ stage }) => WAKING_STAGES.includes(stage))
    .reduce((sum, stage) => sum + minutesOf(stage), 0);
  const inBed = minutesOf(session);
  return { takenAt: session.endTime, value1: inBed - awake, spanMinutes: Math.round(inBed) };
}

function glucoseOf({ time, level, specimenSource, relationToMeal }: RecordOf<'glucose'>): Measured {
  const mealTag = MEAL_TAGS[relationToMeal];
  return {
    takenAt: time,
    value1: level.inMilligramsPerDeciliter,
    ...(specimenSource === INTERSTITIAL_FLUID && { sensor: true }),
    ...(mealTag && { mealTag }),
  };
}

const READERS: { [Type in RecordedType]: (record: RecordOf<Type>) => Iterable<Measured> } = {
  sleep: session => [sleepOf(session)],
  glucose: record => [glucoseOf(record)],
  weight: ({ time, weight }) => [{ takenAt: time, value1: weight.inKilograms }],
  bp: ({ time, systolic, diastolic }) => [
    {
      takenAt: time,
      value1: systolic.inMillimetersOfMercury,
      value2: diastolic.inMillimetersOfMercury,
    },
  ],
  heart_rate: ({ samples }) =>
    samples.map(({ time, beatsPerMinute }) => ({ takenAt: time, value1: beatsPerMinute })),
};

/** The records have to be of the given type. Their values are checked when they are stored. */
export function* readingsOf<Type extends RecordedType>(
  type: Type,
  records: readonly { metadata?: Metadata }[],
): Generator<DeliveredReading> {
  for (const record of records) {
    const uuid = recordUuid(record.metadata?.id);
    for (const measured of READERS[type](record as RecordOf<Type>)) {
      const externalId =
        type === 'heart_rate'
          ? sampleExternalId(uuid, Date.parse(measured.takenAt))
          : recordExternalId(uuid);
      yield delivered(type, externalId, measured);
    }
  }
}
