import type { SyncResponse } from '@daykeel/domain';

/** Takes a guard out from the outside, by withholding what it works with. */
export interface Sabotage {
  losesWrite?(key: string): boolean;
  alterReply?(reply: SyncResponse, sent: { changeId: string; record: { id: string } }[]): void;
}

export const GUARDS = {
  /** Changes are filed, but the queue lives in memory only. */
  'stored-queue': { losesWrite: key => key.startsWith('queue/') },
  /** The phone does not remember what it deleted. */
  tombstones: { losesWrite: key => key.startsWith('deleted/') },
  /** Nobody tells the phone that the server was restored. */
  resend: { alterReply: reply => void delete reply.resend },
  /** A change that lost is not answered with the record that won. */
  'winning-copy': {
    alterReply(reply, sent) {
      const lost = reply.results.filter(result => result.status === 'superseded');
      const ids = sent
        .filter(change => lost.some(result => result.changeId === change.changeId))
        .map(change => change.record.id);
      reply.changes = reply.changes.filter(change => !ids.includes(change.record.id));
    },
  },
} satisfies Record<string, Sabotage>;
export type Guard = keyof typeof GUARDS;
