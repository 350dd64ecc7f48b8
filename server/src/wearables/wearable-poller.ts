import { Injectable, Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs';
import { ServerPorts } from '../ports';
import { GatewayUserEntity } from './gateway-user.entity';
import { LinkStatus } from './link-status';
import { LinkStore } from './link-store';
import { backoff, POLL_INTERVAL } from './poll-timing';
import { GatewayFailure, type WearableGateway } from './wearable-gateway';
import { WearableImport } from './wearable-import';

const POLL = 'wearable-poll';

@Injectable()
export class WearablePoller {
  private readonly logger = new Logger(WearablePoller.name);

  constructor(
    private readonly ports: ServerPorts,
    private readonly database: DataSource,
    private readonly store: LinkStore,
    private readonly status: LinkStatus,
    private readonly importer: WearableImport,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {
    if (!ports.wearableGateway) return;
    // A failed poll stays due in the table, so the queue need not remember it.
    jobs.work<{ id: string }>(POLL, ({ id }) => this.poll(id), { policy: 'short', retryLimit: 0 });
    jobs.every('wearable-polls-due', '* * * * *', () => this.promptDue());
  }

  /** Queues a poll of the gateway's user, unless one is waiting already. */
  prompt(id: string) {
    return this.jobs.send(POLL, { id }, { singletonKey: id });
  }

  async promptDue() {
    const due = await this.database.query<{ id: string }[]>(
      `SELECT id FROM gateway_users WHERE next_poll_at <= $1
         AND patient_id IN (SELECT patient_id FROM wearable_links) ORDER BY next_poll_at`,
      [new Date(this.clock.now())],
    );
    for (const { id } of due) await this.prompt(id);
  }

  async poll(id: string) {
    const gateway = this.ports.wearableGateway;
    const user = await this.store.gatewayUser({ id });
    if (!gateway || !user) return;
    const isBackingOff = user.failures > 0 && user.nextPollAt.getTime() > this.clock.now();
    if (isBackingOff) return;

    const pollAgain = (wait: number, failures: number) =>
      this.database.manager.update(
        GatewayUserEntity,
        { id },
        { failures, nextPollAt: new Date(this.clock.now() + wait) },
      );
    try {
      await this.status.refresh(gateway, user);
      await this.importLinks(gateway, user);
      await pollAgain(POLL_INTERVAL, 0);
    } catch (err) {
      this.logger.warn({ err, msg: 'A poll of the wearable gateway failed' });
      const failures = user.failures + 1;
      await pollAgain(
        backoff(failures, err instanceof GatewayFailure ? err.retryAfter : 0),
        failures,
      );
    }
  }

  /** Rejects with the first failure, after the other makers have had their turn. */
  private async importLinks(gateway: WearableGateway, user: GatewayUserEntity) {
    let failure: GatewayFailure | undefined;
    for (const link of await this.store.linksOf(user.patientId)) {
      if (link.status !== 'connected') continue;
      try {
        await this.importer.run(gateway, user.id, link);
      } catch (error) {
        if (!(error instanceof GatewayFailure) || error.status === 429 || error.retryAfter > 0)
          throw error;
        failure ??= error;
      }
    }
    if (failure) throw failure;
  }
}
