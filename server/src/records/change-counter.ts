import type { Instant } from '@daykeel/domain';
import type { EntityManager } from 'typeorm';
import { accountDeleted } from '../auth/refusals';
import { notFound } from '../common/refusal';
import { prepared } from '../database/prepared';

/**
 * A moment in a patient's history: how many changes there have been, and a random mark drawn for
 * that moment. A database that was restored counts through the same numbers with other marks.
 */
export interface Head {
  seq: number;
  mark: number;
}

export interface ChangeCounter extends Head {
  patientId: string;
  /** The zone of the first sync, which holds while the patient has no timeline of zones. */
  firstZone: string;
  deviceZones: [device: string, timeZone: string][];
  hasClamps: boolean;
}

/** Locks the user's row first, as deleting the account does, so that the two cannot deadlock. */
const upsertCounter = prepared<ChangeCounter>(
  'lock counter',
  `INSERT INTO change_counters AS old (patient_id, first_zone, last_sync_at)
   SELECT id, $2, $3 FROM users WHERE id = $1 FOR KEY SHARE
   ON CONFLICT (patient_id) DO UPDATE
     SET first_zone = coalesce(old.first_zone, $2), last_sync_at = coalesce($3, old.last_sync_at)
   RETURNING patient_id AS "patientId", seq, mark, coalesce(first_zone, 'UTC') AS "firstZone",
             device_zones AS "deviceZones", has_clamps AS "hasClamps"`,
);

/**
 * Takes the patient's row lock until the transaction ends. Changes therefore commit in the order of
 * their numbers, and a reader that has seen one number has seen all before it.
 */
export async function lockCounter(
  manager: EntityManager,
  patientId: string,
  sync?: { timeZone: string; at: Instant },
): Promise<ChangeCounter> {
  const [counter] = await upsertCounter(manager, [
    patientId,
    sync?.timeZone,
    sync && new Date(sync.at),
  ]);
  if (!counter) throw sync ? accountDeleted() : notFound();
  return counter;
}

/** Whether the patient's history, as this database has it, ever went through that moment. */
export async function wentThrough(manager: EntityManager, counter: ChangeCounter, head: Head) {
  if (head.seq === 0) return true;
  if (head.seq >= counter.seq) return head.seq === counter.seq && head.mark === counter.mark;
  const found = await manager.query<unknown[]>(
    'SELECT 1 FROM past_marks WHERE patient_id = $1 AND seq = $2 AND mark = $3',
    [counter.patientId, head.seq, head.mark],
  );
  return found.length > 0;
}
