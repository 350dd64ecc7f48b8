import { HOUR, MINUTE, toIso, type HealthType, type Instant, type Span } from '@daykeel/domain';
import { RECORD_TYPES } from '../../../../src/platform/native/health-connect/library';
import { groupBy } from '../../../../src/services/collections';
import type { Measured } from '../../../demo/devices';
import { watchRecordId } from '../../../demo/watch-ids';

/** A record as the library returns it. Its other fields depend on the type. */
export interface HealthRecord {
  recordType: string;
  metadata: { id: string; dataOrigin?: string };
  time?: string;
  startTime?: string;
  endTime?: string;
  count?: number;
  samples?: { time: string; beatsPerMinute: number }[];
}

const STAGE = { awake: 1, light: 4 };
const SPECIMEN = { interstitialFluid: 1, capillaryBlood: 2 };

export const startOf = (record: HealthRecord): Instant =>
  Date.parse(record.startTime ?? record.time ?? '');

function fieldsOf(samples: Measured[]) {
  const { type, takenAt: time, value1, value2, spanMinutes, sensor } = samples[0]!;
  const after = (minutes: number) => toIso(Date.parse(time) + minutes * MINUTE);
  switch (type) {
    case 'steps':
      return { startTime: time, endTime: after(spanMinutes ?? 1), count: value1 };
    case 'sleep': {
      const [startTime, asleep] = [after(-(spanMinutes ?? value1)), after(-value1)];
      const stages = [
        { startTime, endTime: asleep, stage: STAGE.awake },
        { startTime: asleep, endTime: time, stage: STAGE.light },
      ];
      return { startTime, endTime: time, stages };
    }
    case 'heart_rate':
      return {
        startTime: time,
        endTime: samples.at(-1)!.takenAt,
        samples: samples.map(sample => ({ time: sample.takenAt, beatsPerMinute: sample.value1 })),
      };
    case 'bp':
      return {
        time,
        systolic: { inMillimetersOfMercury: value1 },
        diastolic: { inMillimetersOfMercury: value2 },
      };
    case 'glucose': {
      const specimenSource = sensor ? SPECIMEN.interstitialFluid : SPECIMEN.capillaryBlood;
      return {
        time,
        level: { inMilligramsPerDeciliter: value1 },
        specimenSource,
        relationToMeal: 0,
      };
    }
    default:
      return { time, weight: { inKilograms: value1 } };
  }
}

/** The records that a watch's app would write for these samples. */
export const recordsOf = (samples: Measured[]): HealthRecord[] =>
  [...groupBy(samples, ({ type, takenAt }) => watchRecordId(type, Date.parse(takenAt)))].map(
    ([id, group]) => ({
      recordType: RECORD_TYPES[group[0]!.type as HealthType],
      metadata: { id, dataOrigin: 'com.example.watch' },
      ...fieldsOf(group),
    }),
  );

/** Hourly totals. Where several apps counted in an hour, one of them is taken; no steps give 0. */
export function stepTotals(records: HealthRecord[], { from, to }: Span) {
  const byApp = [...groupBy(records, ({ metadata }) => metadata.dataOrigin).values()].map(own =>
    own.map(record => ({
      start: startOf(record),
      end: Date.parse(record.endTime!),
      count: record.count!,
    })),
  );
  return Array.from({ length: Math.ceil((to - from) / HOUR) }, (_, index) => {
    const [first, last] = [from + index * HOUR, from + (index + 1) * HOUR];
    const totals = byApp.map(own =>
      own.reduce((sum, { start, end, count }) => {
        const overlap = Math.max(0, Math.min(end, last) - Math.max(start, first));
        return sum + (count * overlap) / (end - start);
      }, 0),
    );
    const result = { COUNT_TOTAL: Math.round(Math.max(0, ...totals)), dataOrigins: [] };
    return { startTime: toIso(first), endTime: toIso(last), result };
  });
}
