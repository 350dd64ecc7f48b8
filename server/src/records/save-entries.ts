import type {
  Entity,
  Instant,
  LedgerEntry,
  Reading,
  ReadingType,
  SampleDetail,
} from '@daykeel/domain';
import type { EntityManager } from 'typeorm';
import { asLines, lines } from '../database/columns';
import { prepared } from '../database/prepared';
import type { ChangeCounter, Head } from './change-counter';

/** The columns copied out of a record for searching. `body` holds the record itself, as JSON. */
interface Indexed {
  /** What it is found by. A withdrawn reading has none, since no new device needs it. */
  kind?: ReadingType | Exclude<Entity, 'reading'> | 'tombstone';
  at: Instant;
  doseTakenAt?: Instant;
  value1?: number;
  value2?: number | null;
  detail?: string;
}

function detailOf({ source, value2, note, mealTag, spanMinutes, sensor, beyondLimit }: Reading) {
  const detail: SampleDetail = { source, value2, note, mealTag, spanMinutes, sensor, beyondLimit };
  return JSON.stringify(detail);
}

function indexedOf({ entity, record, history }: LedgerEntry): Indexed {
  if (history) return { kind: 'schedule', at: 0 };
  if ('deleted' in record) return { kind: record.withdrawn ? undefined : 'tombstone', at: 0 };
  if (entity === 'reading') {
    const { type, takenAt, value1, value2 } = record;
    return { kind: type, at: Date.parse(takenAt), value1, value2, detail: detailOf(record) };
  }
  if (entity !== 'occurrence') return { kind: entity, at: 0 };
  const { scheduledAt, status, actedAt } = record;
  const doseTakenAt = status === 'taken' ? Date.parse(actedAt ?? scheduledAt) : undefined;
  return { kind: entity, at: Date.parse(scheduledAt), doseTakenAt };
}

const saveAndCount = (onConflict: string) =>
  `WITH saved AS (
     INSERT INTO records (patient_id, seq, device, id, entity, alias, restored, history, body,
                          photo_uri, kind, at, dose_taken_at, value1, value2, detail)
     SELECT $1, $2::bigint + n, CASE WHEN amended THEN NULL ELSE $6::uuid END, id, entity, alias,
            restored IS TRUE, history, body, photo_uri, kind, at, dose_taken_at, value1, value2, detail
     FROM unnest(
       ${lines('$7')}::uuid[], ${lines('$8')}, ${lines('$9')}::uuid[], ${lines('$10')}::bool[],
       ${lines('$11')}::bool[], ${lines('$12')}, ${lines('$13')}, $14::text[], ${lines('$15')},
       ${lines('$16')}::bigint[], ${lines('$17')}::bigint[], ${lines('$18')}::float8[],
       ${lines('$19')}::float8[], ${lines('$20')}
     ) WITH ORDINALITY AS entry (id, entity, alias, restored, amended, history, body, photo_uri,
                                 kind, at, dose_taken_at, value1, value2, detail, n)
     ${onConflict}
   ), passed AS (INSERT INTO past_marks VALUES ($1, $2, $3, $4))
   UPDATE change_counters SET seq = seq + $5, mark = random() * 2e9 WHERE patient_id = $1
   RETURNING seq, mark`;

const insertAndCount = prepared<Head>('add entries', saveAndCount(''));

const upsertAndCount = prepared<Head>(
  'save entries',
  saveAndCount(
    `ON CONFLICT (patient_id, id, entity) WHERE id IS NOT NULL DO UPDATE SET
       seq = excluded.seq, device = excluded.device, alias = excluded.alias,
       restored = excluded.restored, history = excluded.history, body = excluded.body,
       photo_uri = excluded.photo_uri, kind = excluded.kind, at = excluded.at,
       dose_taken_at = excluded.dose_taken_at, value1 = excluded.value1, value2 = excluded.value2,
       detail = excluded.detail`,
  ),
);

interface Saving {
  now: Instant;
  device?: string;
  /** None of the entries is stored yet, which spares PostgreSQL a second search for each. */
  allNew: boolean;
}

/** Stores the entries under the counter's next numbers, and returns where that leaves it. */
export async function saveEntries(
  manager: EntityManager,
  { patientId, seq, mark }: ChangeCounter,
  entries: readonly LedgerEntry[],
  { now, device, allNew }: Saving,
): Promise<Head> {
  const indexed = entries.map(indexedOf);
  const save = allNew ? insertAndCount : upsertAndCount;
  const [head] = await save(manager, [
    patientId,
    seq,
    mark,
    new Date(now),
    entries.length,
    device,
    asLines(entries, entry => entry.record.id),
    asLines(entries, entry => entry.entity),
    asLines(entries, entry => entry.alias),
    asLines(entries, entry => entry.restore),
    asLines(entries, entry => entry.amended),
    asLines(entries, entry => entry.history && JSON.stringify(entry.history)),
    asLines(entries, entry => JSON.stringify(entry.record)),
    entries.map(({ record }) => ('photoUri' in record ? record.photoUri : null)),
    asLines(indexed, row => row.kind),
    asLines(indexed, row => row.at),
    asLines(indexed, row => row.doseTakenAt),
    asLines(indexed, row => row.value1),
    asLines(indexed, row => row.value2),
    asLines(indexed, row => row.detail),
  ]);
  return head!;
}
