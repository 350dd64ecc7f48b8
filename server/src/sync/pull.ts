import type { EntityManager } from 'typeorm';
import { firstInIndexOrder } from '../database/index-order';
import type { ChangeCounter } from '../records/change-counter';
import type { Cursor } from './cursor';
import { continueDownload, type SentRow } from './first-download';

const PAGE = 2000;

/** The next page for a device: others' changes up to the counter, then its first download. */
export async function pull(
  manager: EntityManager,
  { patientId, seq, mark }: ChangeCounter,
  device: string,
  { seen, download }: Omit<Cursor, 'head'>,
): Promise<{ rows: SentRow[]; next: Cursor }> {
  const head = { seq, mark };
  const changed =
    seen < seq
      ? await manager.query<(SentRow & { seq: number })[]>(
          `SELECT entity, id, seq, body FROM records
           WHERE patient_id = $1 AND seq > $2 AND seq <= $3 AND device IS DISTINCT FROM $4
           ORDER BY seq ${firstInIndexOrder('$5')}`,
          [patientId, seen, seq, device, PAGE],
        )
      : [];
  const lastOfFullPage = changed[PAGE - 1];
  if (lastOfFullPage || !download) {
    return { rows: changed, next: { head, seen: lastOfFullPage?.seq ?? seq, download } };
  }
  const older = await continueDownload(manager, patientId, download, PAGE - changed.length);
  return { rows: [...changed, ...older.rows], next: { head, seen: seq, download: older.next } };
}
