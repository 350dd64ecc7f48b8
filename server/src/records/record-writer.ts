import {
  createLedger,
  DAY,
  restamped,
  sameRecord,
  stampAfter,
  toIso,
  type Entity,
  type LedgerEntry,
  type RecordChange,
  type Records,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AccountDeletion } from '../account/account-deletion';
import { Clock } from '../common/clock';
import { CleanUp } from '../jobs/clean-up';
import { lockCounter, type ChangeCounter } from './change-counter';
import { loadEntries } from './load-entries';
import { repackDays } from './reading-days';
import { RecordEvents } from './record-events';
import { saveEntries } from './save-entries';

/** A device that is away for longer than this, while the records change, downloads them anew. */
export const HISTORY_MEMORY = 90 * DAY;

const CHUNK = 2000;

/** A valid record or a tombstone, which the writer stamps. An import has its `importedReadingId`. */
export type ServerEdit = {
  [E in Entity]: {
    entity: E;
    record: Omit<Records[E], 'updatedAt'> | { id: string; deleted: true; withdrawn?: boolean };
  };
}[Entity];

/** `kept`: the stored record stays, since it is the same, or the patient deleted it. */
export type WriteOutcome = 'added' | 'changed' | 'kept';

export interface WriteOptions {
  /** Leaves a record that is already there as it is, whatever it holds. */
  onlyNew?: boolean;
  /** Works out the outcomes, and stores nothing. */
  dryRun?: boolean;
}

/** The one way in which a patient's records change. */
@Injectable()
export class RecordWriter {
  constructor(
    private readonly clock: Clock,
    private readonly events: RecordEvents,
    database: DataSource,
    deletion: AccountDeletion,
    cleanUp: CleanUp,
  ) {
    deletion.onDelete(async (manager, { id }) => {
      await lockCounter(manager, id);
      await manager.query('DELETE FROM records WHERE patient_id = $1 AND seq > 0', [id]);
    });
    cleanUp.add(now =>
      database.query('DELETE FROM past_marks WHERE passed_at < $1', [
        new Date(now.getTime() - HISTORY_MEMORY),
      ]),
    );
  }

  /** Writes as the server, all or nothing, within the manager's transaction if it has one. */
  write(
    manager: EntityManager,
    patientId: string,
    edits: readonly ServerEdit[],
    options: WriteOptions = {},
  ): Promise<WriteOutcome[]> {
    return manager.transaction(async transaction => {
      const counter = await lockCounter(transaction, patientId);
      const outcomes: WriteOutcome[] = [];
      for (let start = 0; start < edits.length; start += CHUNK) {
        const chunk = edits.slice(start, start + CHUNK);
        outcomes.push(...(await this.writeUnderLock(transaction, counter, chunk, options)));
      }
      return outcomes;
    });
  }

  async writeUnderLock(
    manager: EntityManager,
    counter: ChangeCounter,
    edits: readonly ServerEdit[],
    { onlyNew, dryRun }: WriteOptions = {},
  ): Promise<WriteOutcome[]> {
    const now = this.clock.now();
    const stamp = { patientId: undefined, updatedAt: toIso(now) };
    // On Node 20, spreading and then adding a field slows down every later use of the copy.
    const incoming = edits.map(
      ({ entity, record }) =>
        ({ entity, record: Object.assign({}, record, stamp) }) as RecordChange,
    );
    const stored = await loadEntries(manager, counter.patientId, incoming);
    const ledger = createLedger(stored, counter.firstZone);

    const outcomes = incoming.map((entry): WriteOutcome => {
      const rival = ledger.find(entry);
      const exists = rival && !('deleted' in rival.record);
      if (exists && onlyNew) return 'kept';
      if (rival && sameRecord(restamped(entry, rival.record.updatedAt), rival)) return 'kept';
      const status = ledger.merge(rival ? restamped(entry, stampAfter(rival, now)) : entry);
      if (status !== 'applied') return 'kept';
      return exists ? 'changed' : 'added';
    });
    if (!dryRun) await this.save(manager, counter, { stored, written: ledger.written() });
    return outcomes;
  }

  /** Stores what a ledger wrote over the `stored` entries, and moves `counter` on. */
  async save(
    manager: EntityManager,
    counter: ChangeCounter,
    { stored, written }: Record<'stored' | 'written', readonly LedgerEntry[]>,
    sender?: { device: string; sessionId: string },
  ) {
    if (written.length === 0) return;
    const { patientId } = counter;
    const entities = new Set(written.map(({ entity }) => entity));
    const saving = { now: this.clock.now(), device: sender?.device, allNew: stored.length === 0 };
    Object.assign(counter, await saveEntries(manager, counter, written, saving));
    if (entities.has('reading')) await repackDays(manager, patientId, [...stored, ...written]);
    this.events.note(manager, { patientId, entities, sessionId: sender?.sessionId });
  }
}
