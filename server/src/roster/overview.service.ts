import {
  answerSpan,
  CARE_ADHERENCE_DAYS,
  DAY,
  latestWithoutEchoes,
  READING_TYPES,
  RECENT_READINGS,
  recentReadingsOf,
  toIso,
  type PatientOverview,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { LinksService } from '../links/links.service';
import { ReadingQueries } from '../records/reading-queries';
import { RecordQueries } from '../records/record-queries';
import { RosterService } from './roster.service';

@Injectable()
export class OverviewService {
  constructor(
    private readonly roster: RosterService,
    private readonly links: LinksService,
    private readonly records: RecordQueries,
    private readonly readings: ReadingQueries,
    private readonly clock: Clock,
  ) {}

  async of(member: Caller, patientId: string): Promise<PatientOverview> {
    const now = this.clock.now();
    const span = { from: now - Math.max(...CARE_ADHERENCE_DAYS) * DAY, to: now + DAY };
    const [triage, link, { doses, stays, ranges }, latest] = await Promise.all([
      this.roster.one(member.id, patientId),
      this.links.find(member, { patientId }),
      this.records.planOf(patientId, span),
      Promise.all(
        READING_TYPES.map(async type =>
          latestWithoutEchoes(type, await this.readings.latest(patientId, type, RECENT_READINGS)),
        ),
      ),
    ]);
    return {
      ...triage,
      asOf: toIso(now),
      link,
      stays,
      medicines: doses.medicines,
      schedules: doses.schedules,
      answers: doses.answers(answerSpan(span)),
      ranges,
      readings: recentReadingsOf(latest.flat()),
    };
  }
}
