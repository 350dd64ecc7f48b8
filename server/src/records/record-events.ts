import type { Entity } from '@daykeel/domain';
import { Injectable, Logger } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type EntitySubscriberInterface,
  type TransactionCommitEvent,
} from 'typeorm';

export interface RecordsChanged {
  patientId: string;
  entities: ReadonlySet<Entity>;
  /** The session whose sync made the change; none if the server did. */
  sessionId?: string;
}

type Listener = (change: RecordsChanged) => unknown;

/** Tells this process what a transaction changed, once for each patient, after it has committed. */
@Injectable()
export class RecordEvents implements EntitySubscriberInterface {
  private readonly logger = new Logger(RecordEvents.name);
  private readonly listeners: Listener[] = [];
  private readonly uncommitted = new WeakMap<EntityManager, Map<string, RecordsChanged>>();

  constructor(database: DataSource) {
    database.subscribers.push(this);
  }

  /** The request does not wait for the listener, and does not fail with it. */
  onCommitted(listener: Listener) {
    this.listeners.push(listener);
  }

  note(manager: EntityManager, change: RecordsChanged) {
    const changes = this.uncommitted.get(manager) ?? new Map<string, RecordsChanged>();
    const earlier = changes.get(change.patientId)?.entities ?? [];
    const entities = new Set([...earlier, ...change.entities]);
    this.uncommitted.set(manager, changes.set(change.patientId, { ...change, entities }));
  }

  afterTransactionCommit({ manager, queryRunner }: TransactionCommitEvent) {
    // The release of a savepoint is announced as a commit too.
    if (queryRunner.isTransactionActive) return;
    for (const change of this.uncommitted.get(manager)?.values() ?? []) {
      for (const listener of this.listeners) void this.tell(listener, change);
    }
    this.uncommitted.delete(manager);
  }

  private async tell(listener: Listener, change: RecordsChanged) {
    try {
      await listener(change);
    } catch (err) {
      this.logger.warn({ err, msg: 'A listener for changed records failed' });
    }
  }
}
