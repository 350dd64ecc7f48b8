import { dependsOnPlan, RECORD_LIMITS, type Entity, type LedgerEntry } from '@daykeel/domain';
import type { EntityManager } from 'typeorm';

interface RecordRef {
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
