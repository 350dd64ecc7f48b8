import {
  acceptChanges,
  checkChange,
  createLedger,
  derivedId,
  toIso,
  withoutRepeats,
  type CheckedChange,
  type Instant,
  type SyncEnvelope,
  type SyncResponse,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { CleanUp } from '../jobs/clean-up';
import { lockCounter, wentThrough, type ChangeCounter } from '../records/change-counter';
import { loadEntries } from '../records/load-entries';
import { RecordWriter } from '../records/record-writer';
import { forgetOldClamps, loadClamps, saveClamps } from './clamps';
import { readCursor, writeCursor, type Cursor } from './cursor';
import { DeviceZones } from './device-zones';
import { isBackfilling, startDownload } from './first-download';
import { pull } from './pull';

interface Batch {
  changes: CheckedChange[];
  device: string;
  sessionId: string;
  now: Instant;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly writer: RecordWriter,
    private readonly zones: DeviceZones,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(now => forgetOldClamps(database.manager, now));
  }

  async sync({ id: patientId, sessionId }: Caller, request: SyncEnvelope): Promise<SyncResponse> {
    const { timeZone } = request;
    const now = this.clock.now();
    const device = derivedId('device', request.deviceId);
    const cursor = request.cursor ? readCursor(request.cursor) : undefined;
    const changes = request.changes.map(change => checkChange(change, patientId, now));

    const { before, after, results, corrections, storedAsSent } = await this.database.transaction(
      async manager => {
        const counter = await lockCounter(manager, patientId, { timeZone, at: now });
        const before = { ...counter };
        const accepted = await this.accept(manager, counter, { changes, device, sessionId, now });
        await this.zones.note(manager, counter, device, timeZone);
        return { before, after: counter, ...accepted };
      },
    );

    const { manager } = this.database;
    const continues = cursor && (await wentThrough(manager, before, cursor.head));
    const { seen, download } = continues
      ? cursor
      : { seen: before.seq, download: startDownload(before.seq, now) };
    const isCaughtUp = seen + storedAsSent === after.seq;
    const position = { seen: isCaughtUp ? after.seq : seen, download };
    const { rows, next } = await pull(manager, after, device, position);
    const pulled = rows.map(({ entity, body }) => ({ entity, record: JSON.parse(body) }));
    return {
      results,
      changes: withoutRepeats([...corrections, ...pulled]),
      serverTime: toIso(now),
      ...progressOf(next),
      ...(cursor && !continues && { resend: true }),
    };
  }

  private async accept(manager: EntityManager, counter: ChangeCounter, batch: Batch) {
    const { changes, device, now } = batch;
    const stored = await loadEntries(
      manager,
      counter.patientId,
      changes.flatMap(change => ('entry' in change ? change.entry : [])),
      changes.flatMap(change => ('error' in change && change.target) || []),
    );
    const ledger = createLedger(stored, counter.firstZone);
    const earlierClamps = await loadClamps(manager, counter, device, changes);
    const { clamps, ...answer } = acceptChanges(ledger, changes, now, earlierClamps);

    const written = ledger.written();
    await saveClamps(manager, counter, device, clamps);
    await this.writer.save(manager, counter, { stored, written }, batch);
    return { ...answer, storedAsSent: written.filter(({ amended }) => !amended).length };
  }
}

function progressOf(cursor: Cursor) {
  const { head, seen, download } = cursor;
  const hasMore = seen < head.seq || download !== undefined;
  return {
    cursor: writeCursor(cursor),
    hasMore,
    ...(hasMore && { remaining: head.seq - seen + (download?.left ?? 0) }),
    ...(download && isBackfilling(download) && { backfilling: true }),
  };
}
