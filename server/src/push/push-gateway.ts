import type { PushPayload } from '@daykeel/domain';
import type { EntityManager } from 'typeorm';

export abstract class PushGateway {
  /** With a transaction's `manager`, the push goes out only if that transaction commits. */
  abstract send(userId: string, payload: PushPayload, manager?: EntityManager): Promise<void>;
}
