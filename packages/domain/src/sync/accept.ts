import { z } from 'zod';
import { commonProblems, derivedId, idSchema, recordFields, type ApiErrorBody } from '../common';
import { isTakenInFuture } from '../readings';
import { SECOND, toIso, type Instant } from '../time';
import { recordSchemas, type RecordChange, type WritableEntity } from './entities';
import { errorOfIssues } from './issues';
import {
  identified,
  recordKey,
  restamped,
  stampAfter,
  type Ledger,
  type LedgerEntry,
} from './ledger';
import type { Version } from './precedence';
import type { ChangeResult, UncheckedChange } from './protocol';

/** A device knows the server's time only to within a slow request. */
const STAMP_LEEWAY = 5 * SECOND;

const TOO_MANY = { code: 'limit_reached', message: 'No more records of this kind can be added' };

export type CheckedChange = { changeId: string } & (
  { entry: LedgerEntry } | { error: ApiErrorBody; target?: { entity: WritableEntity; id: string } }
);

const identifiable = z.object({ id: idSchema });
const deletion = z.object({
  ...recordFields,
  deleted: z.literal(true),
  withdrawn: z.boolean().optional(),
});

const compiled: Partial<Record<WritableEntity, (typeof recordSchemas)[WritableEntity]>> = {};

/** Compiled on first use, so that phones, which never check a batch, do not pay for it. */
const schemaOf = (entity: WritableEntity) =>
  (compiled[entity] ??= z.compile(recordSchemas[entity]));

const isWritable = (entity: unknown): entity is WritableEntity =>
  typeof entity === 'string' && Object.prototype.hasOwnProperty.call(recordSchemas, entity);

const isDeletion = (record: unknown) => (record as { deleted?: unknown } | null)?.deleted === true;

const fieldError = (field: string, message: string): ApiErrorBody => ({
  code: 'invalid',
  message,
  fields: { [field]: message },
});

export function checkChange(
  { changeId, entity, record: sent, restore }: UncheckedChange,
  patientId: string,
  now: Instant,
): CheckedChange {
  if (!isWritable(entity)) {
    return { changeId, error: fieldError('entity', 'A device cannot write this kind of record') };
  }
  const refused = (error: ApiErrorBody) => {
    const id = identifiable.safeParse(sent).data?.id;
    return { changeId, error, target: id ? { entity, id } : undefined };
  };

  const parsed = (isDeletion(sent) ? deletion : schemaOf(entity)).safeParse(sent);
  if (!parsed.success) return refused(errorOfIssues(parsed.error.issues));
  const record = parsed.data;
  if (record.patientId) {
    if (record.patientId !== patientId) return refused(fieldError('patientId', 'Not your own id'));
    delete record.patientId;
  }
  if ('takenAt' in record && isTakenInFuture(record.takenAt, now)) {
    return refused(fieldError('takenAt', commonProblems.inFuture));
  }
  return { changeId, entry: identified({ entity, record, restore } as Version, patientId) };
}

/** The same for a change and its retry, but not for another change under a reused `changeId`. */
export const retryKey = (changeId: string, { record }: Version): string =>
  derivedId('change', changeId, JSON.stringify({ ...record, updatedAt: null }));

/**
 * Merges a device's batch into the ledger. A stamp from the future is replaced, and the server
 * must keep the `clamps` that this returns: a retry that got a later stamp would undo newer edits.
 */
export function acceptChanges(
  ledger: Ledger,
  changes: readonly CheckedChange[],
  now: Instant,
  earlierClamps: ReadonlyMap<string, string>,
) {
  const latestStamp = toIso(now + STAMP_LEEWAY);
  const clamps = new Map<string, string>();

  function accept(change: CheckedChange): ChangeResult {
    const { changeId } = change;
    if ('error' in change) return { changeId, status: 'rejected', error: change.error };
    const { entry } = change;
    let stamp = earlierClamps.size > 0 ? earlierClamps.get(retryKey(changeId, entry)) : undefined;
    if (!stamp && entry.record.updatedAt > latestStamp) {
      stamp = stampAfter(ledger.find(entry), now);
      clamps.set(retryKey(changeId, entry), stamp);
    }
    const status = ledger.merge(stamp ? restamped(entry, stamp) : entry);
    return status === 'full'
      ? { changeId, status: 'rejected', error: TOO_MANY }
      : { changeId, status };
  }

  function storedCopy(change: CheckedChange): RecordChange[] {
    const stored =
      'entry' in change
        ? ledger.find(change.entry)
        : change.target && ledger.get(change.target.entity, change.target.id);
    return stored ? [{ entity: stored.entity, record: stored.record } as RecordChange] : [];
  }

  const results = changes.map(accept);
  const corrections = changes
    .filter((_, i) => results[i]?.status !== 'applied')
    .flatMap(storedCopy);
  return { results, corrections, clamps };
}

export const withoutRepeats = (changes: readonly RecordChange[]): RecordChange[] => [
  ...new Map(changes.map(change => [recordKey(change.entity, change.record.id), change])).values(),
];
