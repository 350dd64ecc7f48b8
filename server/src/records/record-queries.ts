import {
  answerSpan,
  timelineZone,
  type DoseSource,
  type Entity,
  type Goal,
  type Records,
  type SafeRange,
  type Span,
  type Zone,
  type ZoneStay,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import {
  doseSourceIn,
  listParameters,
  RECORD_LISTS,
  staysIn,
  UNTIMED,
  type RecordLists,
} from './record-lists';

type ListedEntity = Exclude<Entity, 'occurrence' | 'reading'>;

/** All but the readings that a chart, report or roster row is made from. */
export interface CarePlan {
  doses: DoseSource;
  /** Where the patient has lived: at least one stay. */
  stays: ZoneStay[];
  ranges: SafeRange[];
  goals: Goal[];
}

@Injectable()
export class RecordQueries {
  constructor(private readonly database: DataSource) {}

  async listedOf<E extends ListedEntity>(entity: E, patientId: string): Promise<Records[E][]> {
    const spans = { [entity]: UNTIMED } as Record<E, Span>;
    const lists: { [K in E]: Records[K][] } = await this.within(patientId, spans);
    return lists[entity];
  }

  async zoneOf(patientId: string): Promise<Zone> {
    return timelineZone(staysIn(await this.within(patientId, { zone_change: UNTIMED })), 'UTC');
  }

  /** The plan has the answers that `dosesIn` needs for the span. */
  async planOf(patientId: string, span: Span): Promise<CarePlan> {
    const lists = await this.within(patientId, {
      medicine: UNTIMED,
      schedule: UNTIMED,
      zone_change: UNTIMED,
      safe_range: UNTIMED,
      goal: UNTIMED,
      occurrence: answerSpan(span),
    });
    return {
      doses: doseSourceIn(lists),
      stays: staysIn(lists),
      ranges: lists.safe_range,
      goals: lists.goal,
    };
  }

  async doseSourceOf(patientId: string, span: Span): Promise<DoseSource> {
    return (await this.planOf(patientId, span)).doses;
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
  private async within<E extends Entity>(patientId: string, spans: Record<E, Span>) {
    const [{ lists }] = await this.database.query<[{ lists: string }]>(
      `SELECT ${RECORD_LISTS} AS lists FROM CAST($1 AS uuid) patient`,
      [patientId, ...listParameters(spans)],
    );
    return JSON.parse(lists) as RecordLists<E>;
  }
}
