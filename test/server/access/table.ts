import type { Scene } from './scene';

type Answers = Record<keyof Scene['outsiders'], number>;

export interface AccessRow {
  /** The status that each outsider gets. */
  answers: Answers;
  /** Who succeeds with the very same request, which shows that the refusals are about access. */
  allowed?: 'patient' | 'member';
  /** The former member's old link and note go with them. */
  erasesCaller?: boolean;
  /** Aim it at the scene's patient. `:id` is the patient's id unless `params` says otherwise. */
  request?(scene: Scene): {
    params?: Record<string, string>;
    query?: Record<string, string>;
    body?: object | string;
    type?: string;
  };
}

/** By "METHOD /path", as the router has it. Each file in routes/ exports one of these as `rows`. */
export type AccessTable = Record<string, AccessRow>;

export const answering = (otherPatient: number, member: number): Answers => ({
  nobody: 401,
  otherPatient,
  unlinkedMember: member,
  formerMember: member,
});

/** The route names the patient, or something of theirs. */
export const HIDDEN = answering(404, 404);

/** These serve only what is the caller's own. */
export const forAnyAccount = (status: number) => answering(status, status);
export const forPatients = (status: number) => answering(status, 403);
export const forMembers = (status: number) => answering(403, status);

export const forEveryone = (status: number): Answers => ({
  ...forAnyAccount(status),
  nobody: status,
});
