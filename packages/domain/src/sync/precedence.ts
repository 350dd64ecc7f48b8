import { isAnswer, type DoseStatus } from '../doses';
import type { RecordChange } from './entities';

/** One version of a record. `restore` marks an import or a pending dose that a person brought back. */
export type Version = RecordChange & { restore?: boolean };

const says = (status: DoseStatus, { entity, record }: Version) =>
  entity === 'occurrence' && 'status' in record && record.status === status;

const isAnswered = ({ entity, record }: Version) =>
  entity === 'occurrence' && 'status' in record && isAnswer(record);

const isDeletedSingly = ({ entity, record }: Version) =>
  entity === 'reading' && 'deleted' in record && !record.withdrawn;

export function isImportOrItsUndoing({ entity, record, restore }: Version) {
  if (entity !== 'reading') return false;
  return Boolean('deleted' in record ? record.withdrawn : record.externalId && !restore);
}

/** Stamps decide between people's actions. A person's action beats a machine's whatever they say. */
export const overrules = (version: Version, rival: Version): boolean =>
  (isAnswered(version) && says('missed', rival)) ||
  (isDeletedSingly(version) && isImportOrItsUndoing(rival));

/** Other clients send `pending` both to plan a dose and, over an answer, as an Undo. */
export const undoesAnswer = (version: Version, stored: Version): boolean =>
  says('pending', version) && isAnswered(stored);

/** Once stored, a pending dose is known to be an Undo or not, and any answer beats one that is not. */
export const overrulesStored = (version: Version, stored: Version): boolean =>
  overrules(version, stored) || (isAnswered(version) && says('pending', stored) && !stored.restore);
