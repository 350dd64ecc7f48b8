import { SECOND } from '@daykeel/domain';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import { DataSource, type EntityManager } from 'typeorm';
import { withSchemaLock } from '../database/schema-lock';
import { SETTINGS, type Settings } from '../settings';

type QueueOptions = Omit<PgBoss.Queue, 'name'>;

const RETRIES: QueueOptions = { retryLimit: 12, retryDelay: 30, retryBackoff: true };

/**
 * Background work, queued in PostgreSQL and run by whichever copy of the server is free.
 * Workers are registered in a constructor or in `onModuleInit`.
 */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Jobs.name);
  private readonly boss: PgBoss;
  private readonly registrations: (() => Promise<void>)[] = [];
  private readonly workerIds = new Map<string, string>();

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly database: DataSource,
  ) {
    this.boss = new PgBoss({ connectionString: settings.DATABASE_URL, max: 2 });
    this.boss.on('error', err => this.logger.warn({ err, msg: 'The job queue is disturbed' }));
  }

  /** A job whose handler throws is tried again, later each time. */
  work<Data>(name: string, handle: (data: Data) => Promise<unknown>, options?: QueueOptions) {
    this.registrations.push(async () => {
      await this.boss.createQueue(name, { name, ...RETRIES, ...options });
      const workerId = await this.boss.work<Data>(name, async jobs => {
        try {
          for (const job of jobs) await handle(job.data);
        } catch (err) {
          this.logger.warn({ err, job: name, msg: 'A job failed' });
          // pg-boss stores what is thrown, and the original may carry a patient's data.
          throw new Error('See the log');
        } finally {
          this.wake(name);
        }
      });
      this.workerIds.set(name, workerId);
    });
  }

  /** Runs on one copy of the server at each time of the cron expression, in UTC. */
  every(name: string, cron: string, run: () => Promise<unknown>) {
    this.work(name, run, { policy: 'stately', retryLimit: 0 });
    this.registrations.push(() => this.boss.schedule(name, cron));
  }

  /** With a transaction's `manager`, the job exists only if that transaction commits. */
  async send(
    name: string,
    data: object,
    {
      manager = this.database.manager,
      ...options
    }: PgBoss.SendOptions & { manager?: EntityManager } = {},
  ) {
    const db: PgBoss.Db = {
      executeSql: async (sql, values) => ({ rows: await manager.query(sql, values) }),
    };
    await this.boss.send(name, data, { ...options, db });
    this.wake(name);
  }

  /** Removes every job, waiting or finished, whose data or key holds the id. */
  async forget(manager: EntityManager, id: string) {
    for (const table of ['pgboss.job', 'pgboss.archive']) {
      await manager.query(
        `DELETE FROM ${table} WHERE strpos(concat(data, singleton_key), $1) > 0`,
        [id],
      );
    }
  }

  onApplicationBootstrap() {
    return withSchemaLock(this.database, async () => {
      await this.boss.start();
      for (const register of this.registrations) await register();
    });
  }

  onModuleDestroy() {
    return this.boss.stop({ timeout: 10 * SECOND });
  }

  /** Without this a worker takes one job each polling interval. */
  private wake(name: string) {
    const workerId = this.workerIds.get(name);
    if (workerId) this.boss.notifyWorker(workerId);
  }
}
