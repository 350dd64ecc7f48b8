import { MINUTE, STREAM_HEARTBEAT, type StreamEvent } from '@daykeel/domain';
import {
  Inject,
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { EventEmitter } from 'node:events';
import {
  BehaviorSubject,
  filter,
  fromEvent,
  interval,
  map,
  merge,
  ReplaySubject,
  takeUntil,
  timer,
} from 'rxjs';
import { DataSource, type EntityManager } from 'typeorm';
import type { Caller } from '../auth/caller';
import { prepared } from '../database/prepared';
import { SETTINGS, type Settings } from '../settings';
import { listenTo } from './channel-listener';

export const LIVE_CHANNEL = 'daykeel_live';

/** The app then reconnects, which checks its session again and frees the text it has buffered. */
const STREAM_LIFE = 5 * MINUTE;

interface Dispatch {
  event: StreamEvent;
  /** The session that caused the event, and so needs no telling. */
  exceptSession?: string;
}

interface PublishOptions extends Pick<Dispatch, 'exceptSession'> {
  /** With a transaction's manager, the event goes out when that transaction commits. */
  manager?: EntityManager;
}

/** The people that a query finds for its parameter $1. They are found and told in one statement. */
export const audience = (name: string, query: string) =>
  prepared(
    name,
    `SELECT pg_notify('${LIVE_CHANNEL}', json_build_array(id, $2::json)::text)
     FROM (${query}) people (id)`,
  );

const LISTED = audience('tell listed', 'SELECT unnest($1::uuid[])');

/** Carries events to people's open apps, whichever copy of the server each is connected to. */
@Injectable()
export class LiveEvents implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(LiveEvents.name);
  private readonly byUser = new EventEmitter().setMaxListeners(0);
  private readonly connections = new BehaviorSubject<void>(undefined);
  private readonly closing = new ReplaySubject<void>();
  private stopListening?: () => Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: DataSource,
  ) {}

  publish(userIds: string[], event: StreamEvent, options: PublishOptions) {
    return this.publishTo(LISTED, userIds, event, options);
  }

  async publishTo(
    tell: ReturnType<typeof audience>,
    parameter: unknown,
    event: StreamEvent,
    { manager = this.database.manager, exceptSession }: PublishOptions,
  ) {
    await tell(manager, [parameter, { event, exceptSession } satisfies Dispatch]);
  }

  streamFor({ id, sessionId }: Caller) {
    return merge(
      fromEvent(this.byUser, id, (dispatch: Dispatch) => dispatch).pipe(
        filter(({ exceptSession }) => exceptSession !== sessionId),
        map(({ event }) => event),
      ),
      interval(STREAM_HEARTBEAT).pipe(map((): StreamEvent => ({ kind: 'heartbeat' }))),
      this.connections.pipe(map((): StreamEvent => ({ kind: 'connected' }))),
    ).pipe(takeUntil(merge(timer(STREAM_LIFE), this.closing)));
  }

  async onModuleInit() {
    this.stopListening = await listenTo(this.settings.DATABASE_URL, LIVE_CHANNEL, {
      onPayload: payload => this.byUser.emit(...(JSON.parse(payload) as [string, Dispatch])),
      onResumed: () => this.connections.next(),
      onTrouble: err => this.logger.warn({ err, msg: 'Live delivery is interrupted' }),
    });
  }

  async onModuleDestroy() {
    this.closing.next();
    await this.stopListening?.();
  }
}
