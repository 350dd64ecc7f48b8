import { setImmediate } from 'node:timers/promises';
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
const ROWS_A_TURN = 25;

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

function readingEdit(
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

/** Pauses every few rows, so that a write that is under way can send its next statement. */
export async function readingEdits(batch: StagedReading[], key: ImportKey, now: Instant) {
  const edits: ServerEdit[] = [];
  for (const staged of batch) {
    if (edits.push(readingEdit(staged, key, now)) % ROWS_A_TURN === 0) await setImmediate();
  }
  return edits;
}
