import { hasNewlyUnmarkedDose, type Instant } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs';
import { CareLinkEntity } from '../links/care-link.entity';
import { PushGateway } from '../push/push-gateway';
import { TriageDigests } from './triage-digests';

const ALERTING = { active: true, doseAlertsWanted: true, doseAlertsAllowed: true };

/** Each minute, renews the digests and tells caregivers who asked that a dose was not marked. */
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
    await this.digests.renewAll(this.clock.now());
    const links = await this.database.manager.findBy(CareLinkEntity, ALERTING);
    const now = this.clock.now();
    const digests = await this.digests.of(
      links.map(link => link.patientId),
      now,
    );
    for (const link of links) {
      if (hasNewlyUnmarkedDose(digests.get(link.patientId)!, Number(link.doseAlertsSince), now)) {
        await this.alert(link, now);
      }
    }
  }

  /** Sends nothing if the link has changed since it was read, so one dose brings one alert. */
  private alert({ id, memberId, patientId, doseAlertsSince }: CareLinkEntity, now: Instant) {
    return this.database.transaction(async manager => {
      const unchanged = { id, ...ALERTING, doseAlertsSince };
      const moved = await manager.update(CareLinkEntity, unchanged, {
        doseAlertsSince: new Date(now),
      });
      if (moved.affected) await this.push.send(memberId, { kind: 'check_in', patientId }, manager);
    });
  }
}
