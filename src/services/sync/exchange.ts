import {
  MAX_SYNC_CHANGES,
  newId,
  SECOND,
  toIso,
  type Entity,
  type SentChange,
  type SyncRequest,
  type SyncResponse,
} from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';
import { isRefusedContent, notFromServer, type ApiError } from '../http/api-error';
import type { Ledger } from '../records/ledger';
import { inSlices, nextTurn } from '../slices';
import { storedValue } from '../stored-value';
import { nextBatch, type Batch } from './batch';
import { queueEverything } from './resend';
import { restampFuture } from './restamp';
import type { SyncStatus } from './sync';
import { readReply } from './take-reply';

/** While history streams in, screens are told of it this often. */
const HISTORY_REFRESH = 2 * SECOND;
const NOTHING: Batch = { changes: [], samples: [] };

interface Progress extends Pick<SyncStatus, 'lastSyncAt' | 'hasRecent'> {
  cursor: string | null;
  /** The first download's counts; null once it is complete. */
  download: { received: number; remaining: number } | null;
}

export const syncProgress = storedValue<Progress>('sync/progress', {
  cursor: null,
  lastSyncAt: null,
  hasRecent: false,
  download: { received: 0, remaining: 0 },
});
const deviceIdValue = storedValue('sync/device', '');

function progressAfter(before: Progress, reply: SyncResponse, now: number): Progress {
  const { cursor, hasMore, remaining = 0 } = reply;
  const received = (before.download?.received ?? 0) + reply.changes.length;
  return {
    cursor,
    lastSyncAt: now,
    hasRecent: before.hasRecent || !hasMore || reply.backfilling === true,
    download: before.download && hasMore ? { received, remaining } : null,
  };
}

/** A stamp that the server clamped comes back as a change, so only the others count as sent. */
function newestStampHeld(batch: Batch, reply: SyncResponse): string {
  const rejected = new Set(reply.results.flatMap(r => (r.status === 'rejected' ? r.changeId : [])));
  const taken = batch.changes.filter(change => !rejected.has(change.changeId));
  const held = new Map(
    [...taken, ...reply.changes].map(({ record }) => [record.id, record.updatedAt]),
  );
  return [...held.values()].reduce((a, b) => (a > b ? a : b), toIso(0));
}

/** A page that has waited longer is dropped: its `serverTime` would put the stamps out. */
const LONGEST_WAIT = 2 * SECOND;

interface PageAhead {
  cursor: string;
  arrival: Promise<{ reply: SyncResponse; at: number } | null>;
}

interface ExchangeParts {
  api: AxiosInstance;
  store: KeyValueStore;
  clock: Clock;
  ledger: Ledger;
  signal: AbortSignal;
  /** The server went back to a backup. */
  onRestored(): void;
}

/** One round of POST /sync. The app may die between any two of its writes. */
export function createExchange({ api, store, clock, ledger, signal, onRestored }: ExchangeParts) {
  const [progress, deviceId] = [syncProgress(store), deviceIdValue(store)];
  const unannounced = new Set<Entity>();
  let announcedAt = 0;
  let ahead: PageAhead | undefined;

  async function post(
    { changes }: Batch,
    cursor = progress.getState().cursor,
  ): Promise<SyncResponse> {
    if (!deviceId.getState()) deviceId.set(newId());
    const request: SyncRequest = {
      deviceId: deviceId.getState(),
      timeZone: clock.timeZone(),
      cursor,
      changes,
    };
    const { data } = await api.post<SyncResponse | undefined>('/sync', request, { signal });
    if (typeof data?.cursor !== 'string' || data.results.length < changes.length)
      throw notFromServer();
    return data;
  }

  /** Lets the next page travel while this one is filed. It sends nothing, so it can be dropped. */
  function askAhead({ cursor }: SyncResponse) {
    const arrival = post(NOTHING, cursor).then(reply => ({ reply, at: clock.now() }));
    ahead = { cursor, arrival: arrival.catch(() => null) };
  }

  async function replyTo(batch: Batch): Promise<SyncResponse> {
    const asked = ahead;
    ahead = undefined;
    const fits = batch.changes.length === 0 && asked?.cursor === progress.getState().cursor;
    const page = fits && (await asked.arrival);
    return page && Math.abs(clock.now() - page.at) < LONGEST_WAIT ? page.reply : post(batch);
  }

  /** The server refuses a bare id too, and answers with its own copy, which Discard goes back to. */
  async function refusalOf(change: SentChange, { code, message, fields }: ApiError) {
    const { changeId, entity, record } = change;
    const bare = { changeId, entity, record: { id: record.id } } as SentChange;
    const reply = await post({ ...NOTHING, changes: [bare] });
    reply.results = [{ changeId, status: 'rejected', error: { code, message, fields } }];
    return reply;
  }

  function announce() {
    ledger.announce(unannounced);
    unannounced.clear();
    announcedAt = clock.now();
  }

  async function take(batch: Batch, reply: SyncResponse) {
    const newest = Date.parse(newestStampHeld(batch, reply));
    const serverTime = Date.parse(reply.serverTime);
    ledger.stamps.learn(serverTime, newest);
    if (ledger.stamps.inDoubt()) restampFuture(ledger, serverTime);
    if (reply.resend) {
      await inSlices(queueEverything(ledger));
      unannounced.add('safe_range');
      onRestored();
    }
    const { file, settle } = readReply(ledger, batch, reply);
    for (const { entity } of reply.changes) unannounced.add(entity);
    await inSlices(file());
    // The cursor is saved while the changes are still queued. It is how a restore that loses
    // them gets noticed.
    const { hasRecent } = progress.getState();
    progress.set(progressAfter(progress.getState(), reply, clock.now()));
    settle();
    const streaming = hasRecent && reply.hasMore;
    if (!streaming || Math.abs(clock.now() - announcedAt) > HISTORY_REFRESH) announce();
  }

  /** Stamps in doubt wait for one empty round, which brings the server's time. */
  async function gather(limit: number): Promise<Batch> {
    const batch = await inSlices(nextBatch(ledger, limit));
    return ledger.stamps.inDoubt() ? NOTHING : batch;
  }

  /** Says whether the server has more. A request refused whole is halved until the cause is alone. */
  async function round(limit = MAX_SYNC_CHANGES): Promise<boolean> {
    const batch = await gather(limit);
    const [first, second] = batch.changes;
    let reply: SyncResponse;
    try {
      reply = await replyTo(batch);
    } catch (error) {
      if (!isRefusedContent(error) || !first) throw error;
      if (second) return round(Math.ceil(batch.changes.length / 2));
      reply = await refusalOf(first, error);
    }
    if (reply.hasMore && !first) askAhead(reply);
    await take(batch, reply);
    // Settling many samples and gathering the next would otherwise be one long task.
    if (batch.samples.length > 0) await nextTurn();
    return reply.hasMore;
  }

  return { round, announce };
}
