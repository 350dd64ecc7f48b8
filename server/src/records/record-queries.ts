import {
  answerSpan,
  READING_TYPES,
  timelineZone,
  type DoseSource,
  type Entity,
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

export interface SyncState {
  /** Rises with every change to the patient's records; with `mark`, a key for caches. */
  seq: number;
  mark: number;
  lastSyncAt: Date | null;
  firstZone: string;
}

/** Listed entities have no time of their own, and are all filed under 0. */
const UNTIMED: Span = { from: 0, to: 1 };

/** Reads of one or thousands of patients. Each map has an entry for every patient asked for. */
@Injectable()
export class RecordQueries {
  constructor(private readonly database: DataSource) {}

  listed<E extends ListedEntity>(entity: E, patientIds: readonly string[]) {
    return this.within(entity, patientIds, UNTIMED);
  }

  async listedOf<E extends ListedEntity>(entity: E, patientId: string): Promise<Records[E][]> {
    return (await this.listed(entity, [patientId])).get(patientId)!;
  }

  async syncStates(patientIds: readonly string[]): Promise<Map<string, SyncState>> {
    const rows = await this.database.query<(SyncState & { id: string })[]>(
      `SELECT id, coalesce(seq, 0) AS seq, coalesce(mark, 0) AS mark, last_sync_at AS "lastSyncAt",
              coalesce(first_zone, 'UTC') AS "firstZone"
       FROM unnest($1::uuid[]) id LEFT JOIN change_counters ON patient_id = id`,
      [patientIds],
    );
    return new Map(rows.map(row => [row.id, row]));
  }

  /** Where each patient has lived: at least one stay. */
  async stays(patientIds: readonly string[]): Promise<Map<string, ZoneStay[]>> {
    const [changes, states] = await Promise.all([
      this.listed('zone_change', patientIds),
      this.syncStates(patientIds),
    ]);
    return mapOf(patientIds, id => {
      const stays = changes.get(id)!.map(({ timeZone, since }) => ({ timeZone, since }));
      return stays.length > 0 ? stays : [firstStay(states.get(id)!.firstZone)];
    });
  }

  async zoneOf(patientId: string): Promise<Zone> {
    return timelineZone((await this.stays([patientId])).get(patientId)!, 'UTC');
  }

  /** What `dosesIn` needs for that span. */
  async doseSources(patientIds: readonly string[], span: Span): Promise<Map<string, DoseSource>> {
    const [medicines, schedules, answers, stays] = await Promise.all([
      this.listed('medicine', patientIds),
      this.listed('schedule', patientIds),
      this.within('occurrence', patientIds, answerSpan(span)),
      this.stays(patientIds),
    ]);
    return mapOf(patientIds, id => ({
      medicines: medicines.get(id)!,
      schedules: schedules.get(id)!,
      zone: timelineZone(stays.get(id)!, 'UTC'),
      answers: () => answers.get(id)!,
    }));
  }

  async doseSourceOf(patientId: string, span: Span): Promise<DoseSource> {
    return (await this.doseSources([patientId], span)).get(patientId)!;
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

  private async within<E extends Entity>(kind: E, patientIds: readonly string[], span: Span) {
    const rows = await this.database.query<{ id: string; records: string | null }[]>(
      `SELECT patient AS id, (
         SELECT string_agg(record, ',') FROM (
           SELECT coalesce(history, body) AS record FROM records
           WHERE patient_id = patient AND kind = $2 AND at >= $3 AND at < $4 ORDER BY at, id) found
       ) AS records FROM unnest($1::uuid[]) patient`,
      [patientIds, kind, span.from, span.to],
    );
    return new Map<string, Records[E][]>(
      rows.map(({ id, records }) => [id, JSON.parse(`[${records ?? ''}]`)]),
    );
  }
}

export const firstStay = (timeZone: string): ZoneStay => ({
  timeZone,
  since: new Date(0).toISOString(),
});

const mapOf = <T>(ids: readonly string[], valueOf: (id: string) => T) =>
  new Map(ids.map(id => [id, valueOf(id)]));
