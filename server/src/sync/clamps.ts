import { retryKey, type CheckedChange } from '@daykeel/domain';
import type { EntityManager } from 'typeorm';
import type { ChangeCounter } from '../records/change-counter';
import { HISTORY_MEMORY } from '../records/record-writer';

/** The stamps that the server gave to changes from a device whose clock ran ahead, by `retryKey`. */
type Clamps = Map<string, string>;

export async function loadClamps(
  manager: EntityManager,
  { patientId, hasClamps }: ChangeCounter,
  device: string,
  changes: readonly CheckedChange[],
): Promise<Clamps> {
  if (!hasClamps || changes.length === 0) return new Map();
  const keys = changes.flatMap(change =>
    'entry' in change ? retryKey(change.changeId, change.entry) : [],
  );
  const rows = await manager.query<{ id: string; stamp: Date }[]>(
    `SELECT change_id AS id, stamp FROM clamped_changes
     WHERE patient_id = $1 AND device = $2 AND change_id = ANY ($3)`,
    [patientId, device, keys],
  );
  return new Map(rows.map(({ id, stamp }) => [id, stamp.toISOString()]));
}

export async function saveClamps(
  manager: EntityManager,
  { patientId }: ChangeCounter,
  device: string,
  clamps: Clamps,
) {
  if (clamps.size === 0) return;
  await manager.query(
    `WITH noted AS (UPDATE change_counters SET has_clamps = true WHERE patient_id = $1)
     INSERT INTO clamped_changes SELECT $1, $2, * FROM unnest($3::text[], $4::timestamptz[])`,
    [patientId, device, [...clamps.keys()], [...clamps.values()]],
  );
}

export const forgetOldClamps = (manager: EntityManager, now: Date) =>
  manager.query('DELETE FROM clamped_changes WHERE stamp < $1', [
    new Date(now.getTime() - HISTORY_MEMORY),
  ]);
