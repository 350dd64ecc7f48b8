import { isAnswer } from '../doses';
import type { RecordChange } from './entities';

/** One version of a record. `restore` marks an imported reading that a person brought back. */
export type Version = RecordChange & { restore?: boolean };

const isMissed = ({ entity, record }: Version) =>
  entity === 'occurrence' && 'status' in record && record.status === 'missed';

const isAnswered = ({ entity, record }: Version) =>
  entity === 'occurrence' && 'status' in record && isAnswer(record);

const isDeletedSingly = ({ entity, record }: Version) =>
  entity === 'reading' && 'deleted' in record && !record.withdrawn;

function isImportOrItsUndoing({ entity, record, restore }: Version) {
  if (entity !== 'reading') return false;
  return Boolean('deleted' in record ? record.withdrawn : record.externalId && !restore);
}

/** Stamps decide between people's actions. A person's action beats a machine's whatever they say. */
export const overrules = (version: Version, rival: Version): boolean =>
  (isAnswered(version) && isMissed(rival)) ||
  (isDeletedSingly(version) && isImportOrItsUndoing(rival));
