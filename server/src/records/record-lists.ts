import {
  timelineZone,
  toIso,
  type DoseSource,
  type Entity,
  type Records,
  type Span,
  type ZoneStay,
} from '@daykeel/domain';

/** Listed entities have no time of their own, and are all filed under 0. */
export const UNTIMED: Span = { from: 0, to: 1 };

export type RecordLists<E extends Entity> = { [K in E]: Records[K][] } & { firstZone: string };

/** The `RecordLists` of `patient` as JSON text. $2 to $4 are the `listParameters`. */
export const RECORD_LISTS = `concat('{', (
    SELECT string_agg(concat('"', wanted.kind, '":[', (
      SELECT string_agg(record, ',') FROM (
        SELECT coalesce(history, body) AS record FROM records
        WHERE patient_id = patient AND kind = wanted.kind AND at >= since AND at < until
        ORDER BY at, id) found), '],'), '')
    FROM unnest($2::text[], $3::bigint[], $4::bigint[]) wanted (kind, since, until)),
  '"firstZone":',
  to_json(coalesce((SELECT first_zone FROM change_counters WHERE patient_id = patient), 'UTC')), '}')`;

/** Asks for each entity's records in its span. */
export function listParameters(spans: Partial<Record<Entity, Span>>) {
  const bounds = Object.values(spans);
  return [Object.keys(spans), bounds.map(({ from }) => from), bounds.map(({ to }) => to)];
}

const EVER_SINCE = toIso(0);

export const firstStay = (timeZone: string): ZoneStay => ({ timeZone, since: EVER_SINCE });

export function staysIn(lists: RecordLists<'zone_change'>): ZoneStay[] {
  const stays = lists.zone_change.map(({ timeZone, since }) => ({ timeZone, since }));
  return stays.length > 0 ? stays : [firstStay(lists.firstZone)];
}

export const doseSourceIn = (
  lists: RecordLists<'medicine' | 'schedule' | 'zone_change' | 'occurrence'>,
): DoseSource => ({
  medicines: lists.medicine,
  schedules: lists.schedule,
  zone: timelineZone(staysIn(lists), 'UTC'),
  answers: () => lists.occurrence,
});
