import { hasNewlyUnmarkedDose, type Instant } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs';
import { CareLinkEntity } from '../links/care-link.entity';
import { PushGateway } from '../push/push-gateway';
import { TriageDigests } from './triage-digests';

type AlertingLink = Pick<CareLinkEntity, 'id' | 'memberId' | 'patientId' | 'doseAlertsSince'>;

const ALERTING_LINKS = {
  columns: 'link.id, member_id AS "memberId", dose_alerts_since AS "doseAlertsSince"',
  where: 'dose_alerts_wanted AND dose_alerts_allowed',
};

/** Each minute, tells caregivers who asked that a dose was not marked. */
@Injectable()
export class DoseAlerts {
  constructor(
    private readonly database: DataSource,
    private readonly digests: TriageDigests,
    private readonly push: PushGateway,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('dose-alerts', '* * * * *', () => this.run());
  }

  async run() {
    const now = this.clock.now();
    const due = await this.digests.map(ALERTING_LINKS, now, (link: AlertingLink, digest) =>
      hasNewlyUnmarkedDose(digest, Number(link.doseAlertsSince), now) ? [link] : [],
    );
    for (const link of due.flat()) await this.alert(link, now);
  }

  /** Sends nothing if the link has changed since it was read, so one dose brings one alert. */
  private alert({ id, memberId, patientId, doseAlertsSince }: AlertingLink, now: Instant) {
    return this.database.transaction(async manager => {
      const unchanged = { id, active: true, doseAlertsSince };
      const moved = await manager.update(CareLinkEntity, unchanged, {
        doseAlertsSince: new Date(now),
      });
      if (moved.affected) await this.push.send(memberId, { kind: 'check_in', patientId }, manager);
    });
  }
}
