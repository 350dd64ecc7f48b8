import type { CareLink, LinkCode, Note, User } from '@daykeel/domain';
import { createMovableClock } from '../../dev/server/movable-clock';
import { notFound, Refusal } from '../../server/src/common/refusal';
import { createPatientLog, type PatientLog } from './patient-log';

export function createState() {
  const logs = new Map<string, PatientLog>();
  const state = {
    clock: createMovableClock(),
    accounts: new Map<string, { user: User; password?: string }>(),
    signInCodes: new Map<string, { code: string; expiresAt: number; wrongTries: number }>(),
    tokens: new Map<string, User | 'deleted'>(),
    linkCodes: new Map<User, LinkCode & { used?: boolean }>(),
    links: [] as CareLink[],
    notes: [] as Note[],
    logs,

    logOf(patientId: string): PatientLog {
      if (!logs.has(patientId)) logs.set(patientId, createPatientLog());
      return logs.get(patientId)!;
    },

    areLinked: (patientId: string, memberId: string) =>
      state.links.some(link => link.patientId === patientId && link.memberId === memberId),

    logSeenBy(user: User, patientId: string): PatientLog {
      const isOwn = user.role === 'patient' && user.id === patientId;
      if (!isOwn && !state.areLinked(patientId, user.id)) throw notFound();
      return state.logOf(patientId);
    },
  };
  return state;
}
export type State = ReturnType<typeof createState>;

export interface Call {
  user: User;
  token: string;
  body: unknown;
  query: unknown;
  params: Record<string, string>;
}

/** By "METHOD /path". A route that returns nothing answers 204. */
export type Routes = Record<string, (call: Call) => unknown>;

export function requireSide(user: User, side: 'patient' | 'member') {
  if ((user.role === 'patient') !== (side === 'patient')) {
    throw new Refusal(403, 'forbidden', `Only a ${side} can do this`);
  }
}
