import { HOUR, READING_TYPES, type Instant, type ReadingType } from '@daykeel/domain';
import {
  recordExternalId,
  sampleExternalId,
  stepsIdPrefix,
} from '../../src/platform/native/health-connect/external-ids';

export const DEMO_PHONE_MODEL = 'Pixel 9';

const STEPS_PREFIX = stepsIdPrefix(DEMO_PHONE_MODEL);

/** The Health Connect record that holds an invented sample. Heart rate has one for each hour. */
export function watchRecordId(type: ReadingType, at: Instant): string {
  const start = type === 'heart_rate' ? at - (at % HOUR) : at;
  return `0000000${READING_TYPES.indexOf(type)}-0000-4000-8000-${start.toString(16).padStart(12, '0')}`;
}

/** The id that importing the sample gives it, so that a demo patient who connects gets no doubles. */
export function watchExternalId(type: ReadingType, at: Instant): string {
  if (type === 'steps') return `${STEPS_PREFIX}${at}`;
  const recordId = watchRecordId(type, at);
  return type === 'heart_rate' ? sampleExternalId(recordId, at) : recordExternalId(recordId);
}
