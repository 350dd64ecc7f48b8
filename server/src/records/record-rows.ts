import {
  dependsOnPlan,
  RECORD_LIMITS,
  type Entity,
  type Instant,
  type LedgerEntry,
  type Reading,
  type ReadingType,
  type SampleDetail,
} from '@daykeel/domain';
import type { EntityManager } from 'typeorm';

/** What records are found by. A withdrawn reading has none, since no new device needs it. */
export type Kind = ReadingType | Exclude<Entity, 'reading'> | 'tombstone';

/** The columns copied out of a record for searching. `body` holds the record itself, as JSON. */
export interface Indexed {
  kind?: Kind;
  at: Instant;
  doseTakenAt?: Instant;
  value1?: number;
  value2?: number | null;
  detail?: string;
}

export interface RecordRef {
  entity: Entity;
  id: string;
}

interface EntryRow {
  entity: Entity;
  body: string;
  restored: boolean;
  alias: string | null;
  history: string | null;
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

/** The stored entries that a ledger needs to merge `incoming`, and those named in `also`. */
export async function loadEntries(
  manager: EntityManager,
  patientId: string,
  incoming: readonly LedgerEntry[],
  also: readonly RecordRef[] = [],
): Promise<LedgerEntry[]> {
  const refs = [...also];
  for (const { entity, record, alias } of incoming) {
    refs.push({ entity, id: record.id });
    if (alias) refs.push({ entity, id: alias });
  }
  if (refs.length === 0) return [];

  const select = 'SELECT entity, body, restored, alias, history FROM records WHERE patient_id = $1';
  const rows = await manager.query<EntryRow[]>(
    `SELECT found.* FROM unnest($2::text[], $3::uuid[]) AS ref (entity, id),
       LATERAL (${select} AND id = ref.id AND entity = ref.entity LIMIT 1) found
     UNION ALL ${select} AND alias = ANY ($3) AND alias IS NOT NULL`,
    [patientId, refs.map(({ entity }) => entity), refs.map(({ id }) => id)],
  );
  const plan = incoming.some(dependsOnPlan)
    ? await manager.query<EntryRow[]>(`${select} AND kind = ANY ($2) ORDER BY kind, at, id`, [
        patientId,
        Object.keys(RECORD_LIMITS),
      ])
    : [];
  return [...rows, ...plan].map(({ entity, body, restored, alias, history }) => ({
    entity,
    record: JSON.parse(body),
    restore: restored,
    alias: alias ?? undefined,
    history: history ? JSON.parse(history) : undefined,
  }));
}

/** Stores the entries under the numbers that follow `afterSeq`, as written by `device`. */
export async function saveEntries(
  manager: EntityManager,
  patientId: string,
  entries: readonly LedgerEntry[],
  { afterSeq, device }: { afterSeq: number; device?: string },
) {
  const indexed = entries.map(indexedOf);
  await manager.query(
    `INSERT INTO records (patient_id, seq, device, id, entity, alias, restored, history, photo_uri,
                          kind, at, dose_taken_at, value1, value2, detail, body)
     SELECT $1, $2::bigint + n, CASE WHEN amended THEN NULL ELSE $3::uuid END, id, entity, alias,
            restored IS TRUE, history, photo_uri, kind, at, dose_taken_at, value1, value2, detail, body
     FROM unnest($4::uuid[], $5::text[], $6::uuid[], $7::bool[], $8::bool[], $9::text[], $10::text[],
                 $11::text[], $12::bigint[], $13::bigint[], $14::float8[], $15::float8[],
                 string_to_array($16, chr(10), ''), string_to_array($17, chr(10)))
       WITH ORDINALITY AS entry (id, entity, alias, restored, amended, history, photo_uri,
                                 kind, at, dose_taken_at, value1, value2, detail, body, n)
     ON CONFLICT (patient_id, id, entity) DO UPDATE SET
       seq = excluded.seq, device = excluded.device, alias = excluded.alias,
       restored = excluded.restored, history = excluded.history, photo_uri = excluded.photo_uri,
       kind = excluded.kind, at = excluded.at, dose_taken_at = excluded.dose_taken_at,
       value1 = excluded.value1, value2 = excluded.value2, detail = excluded.detail,
       body = excluded.body`,
    [
      patientId,
      afterSeq,
      device,
      entries.map(({ record }) => record.id),
      entries.map(({ entity }) => entity),
      entries.map(({ alias }) => alias),
      entries.map(({ restore }) => restore),
      entries.map(({ amended }) => amended),
      entries.map(({ history }) => JSON.stringify(history)),
      entries.map(({ record }) => ('photoUri' in record ? record.photoUri : null)),
      indexed.map(({ kind }) => kind),
      indexed.map(({ at }) => at),
      indexed.map(({ doseTakenAt }) => doseTakenAt),
      indexed.map(({ value1 }) => value1),
      indexed.map(({ value2 }) => value2),
      // JSON has no line breaks, and lines spare both sides the escaping of its many quotes.
      indexed.map(({ detail }) => detail).join('\n'),
      entries.map(({ record }) => JSON.stringify(record)).join('\n'),
    ],
  );
}
