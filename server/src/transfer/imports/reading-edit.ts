import {
  CLOCK_LEEWAY,
  derivedId,
  importedReadingId,
  isContinuous,
  STORED_UNITS,
  toIso,
  type FileReadingDetail,
  type Instant,
} from '@daykeel/domain';
import type { ServerEdit } from '../../records/record-writer';
import type { ImportKey } from './import.entity';
import type { StagedReading } from './staging';

const NO_DETAIL = '{}';

/**
 * The same row gives the same id in every import, so that a reading which the patient deleted stays
 * deleted. A stream's sample goes by its time alone, which a phone packs into a few bytes.
 */
function externalIdOf(
  { type, at, value1, value2, detail, sharesTime }: StagedReading,
  streamed: boolean,
) {
  if (streamed && !sharesTime) return `file:${type}:${at}`;
  return ['file', type, at, value1, value2, detail === NO_DETAIL ? '' : derivedId(detail)].join(
    ':',
  );
}

export function readingEdit(
  staged: StagedReading,
  { patientId, id }: ImportKey,
  now: Instant,
): ServerEdit {
  const { type, at, value1, value2 } = staged;
  const detail = { source: 'file', ...(JSON.parse(staged.detail) as FileReadingDetail) } as const;
  const externalId = externalIdOf(staged, isContinuous(type, detail));
  return {
    entity: 'reading',
    record: {
      id: importedReadingId(patientId, externalId),
      type,
      value1,
      value2: value2 ?? undefined,
      unit: STORED_UNITS[type],
      takenAt: toIso(at > now + CLOCK_LEEWAY ? now : at),
      externalId,
      importId: id,
      ...detail,
    },
  };
}
