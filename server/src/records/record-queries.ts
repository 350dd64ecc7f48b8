import {
  answerSpan,
  READING_TYPES,
  timelineZone,
  type DoseSource,
  type Entity,
  type Goal,
  type Instant,
  type Records,
  type SafeRange,
  type Span,
  type Zone,
  type ZoneStay,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';

type ListedEntity = Exclude<Entity, 'occurrence' | 'reading'>;

interface Found<E extends Entity> {
  lists: { [K in E]: Records[K][] };
  firstZone: string;
}

/** All but the readings that a chart, report or roster row is made from. */
export interface CarePlan {
  doses: DoseSource;
  /** Where the patient has lived: at least one stay. */
  stays: ZoneStay[];
  ranges: SafeRange[];
  goals: Goal[];
}

/** Listed entities have no time of their own, and are all filed under 0. */
const UNTIMED: Span = { from: 0, to: 1 };

/** Reads of one or thousands of patients. Each map has an entry for every patient asked for. */
@Injectable()
export class RecordQueries {
  constructor(private readonly database: DataSource) {}

  async listedOf<E extends ListedEntity>(entity: E, patientId: string): Promise<Records[E][]> {
    const all = await this.within([patientId], { [entity]: UNTIMED } as Record<E, Span>);
    return all.get(patientId)!.lists[entity];
  }

  async zoneOf(patientId: string): Promise<Zone> {
    const all = await this.within([patientId], { zone_change: UNTIMED });
    return timelineZone(staysIn(all.get(patientId)!), 'UTC');
  }

  /** Each plan has the answers that `dosesIn` needs for the span. */
  async plans(patientIds: readonly string[], span: Span): Promise<Map<string, CarePlan>> {
    const all = await this.within(patientIds, {
      medicine: UNTIMED,
      schedule: UNTIMED,
      zone_change: UNTIMED,
      safe_range: UNTIMED,
      goal: UNTIMED,
      occurrence: answerSpan(span),
    });
    const plans = new Map<string, CarePlan>();
    for (const [id, { lists, firstZone }] of all) {
      const stays = staysIn({ lists, firstZone });
      const doses = {
        medicines: lists.medicine,
        schedules: lists.schedule,
        zone: timelineZone(stays, 'UTC'),
        answers: () => lists.occurrence,
      };
      plans.set(id, { doses, stays, ranges: lists.safe_range, goals: lists.goal });
    }
    return plans;
  }

  async planOf(patientId: string, span: Span): Promise<CarePlan> {
    return (await this.plans([patientId], span)).get(patientId)!;
  }

  async doseSourceOf(patientId: string, span: Span): Promise<DoseSource> {
    return (await this.planOf(patientId, span)).doses;
  }

  /** The time of each patient's latest reading or taken dose up to `until`. Tasks do not count. */
  async lastActivity(patientIds: readonly string[], until: Instant) {
    const rows = await this.database.query<{ id: string; at: Instant | null }[]>(
      `SELECT patient AS id, greatest(
         (SELECT max(latest.at) FROM unnest($3::text[]) type, LATERAL (
            SELECT at FROM records WHERE patient_id = patient AND kind = type AND at <= $2
            ORDER BY at DESC LIMIT 1) latest),
         (SELECT dose_taken_at FROM records dose
          WHERE patient_id = patient AND dose_taken_at <= $2 AND coalesce((
            SELECT coalesce(history, body)::json ->> 'subjectType' = 'medicine' FROM records
            WHERE patient_id = patient AND entity = 'schedule'
              AND id = (dose.body::json ->> 'scheduleId')::uuid), true)
          ORDER BY dose_taken_at DESC LIMIT 1)) AS at
       FROM unnest($1::uuid[]) patient`,
      [patientIds, until, READING_TYPES],
    );
    return new Map(rows.map(({ id, at }) => [id, at]));
  }

  /** The ranges in force that a member set, for any patient. */
  async rangesSetBy(manager: EntityManager, memberId: string) {
    return manager.query<{ patientId: string; range: SafeRange }[]>(
      `SELECT patient_id AS "patientId", body::json AS range FROM records
       WHERE kind = 'safe_range' AND body::jsonb ->> 'setBy' = $1 ORDER BY patient_id`,
      [memberId],
    );
  }

  /** Each entity's records in its span, in one query however many are asked for. */
  private async within<E extends Entity>(patientIds: readonly string[], spans: Record<E, Span>) {
    const bounds = Object.values<Span>(spans);
    const rows = await this.database.query<{ id: string; firstZone: string; lists: string }[]>(
      `SELECT patient AS id,
         coalesce((SELECT first_zone FROM change_counters WHERE patient_id = patient), 'UTC')
           AS "firstZone",
         (SELECT string_agg(concat('"', wanted.kind, '":[', (
            SELECT string_agg(record, ',') FROM (
              SELECT coalesce(history, body) AS record FROM records
              WHERE patient_id = patient AND kind = wanted.kind AND at >= since AND at < until
              ORDER BY at, id) found), ']'), ',')
          FROM unnest($2::text[], $3::bigint[], $4::bigint[]) wanted (kind, since, until)) AS lists
       FROM unnest($1::uuid[]) patient`,
      [patientIds, Object.keys(spans), bounds.map(({ from }) => from), bounds.map(({ to }) => to)],
    );
    return new Map<string, Found<E>>(
      rows.map(({ id, firstZone, lists }) => [id, { lists: JSON.parse(`{${lists}}`), firstZone }]),
    );
  }
}

export const firstStay = (timeZone: string): ZoneStay => ({
  timeZone,
  since: new Date(0).toISOString(),
});

function staysIn({ lists, firstZone }: Found<'zone_change'>): ZoneStay[] {
  const stays = lists.zone_change.map(({ timeZone, since }) => ({ timeZone, since }));
  return stays.length > 0 ? stays : [firstStay(firstZone)];
}
