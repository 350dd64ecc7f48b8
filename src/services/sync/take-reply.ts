import type { ChangeResult, RecordChange } from '@daykeel/domain';
import { chunksOf, groupBy } from '../collections';
import { subjectOf } from '../records/changes';
import { fileChanges, type FilingRules } from '../records/file-changes';
import type { Ledger } from '../records/ledger';
import type { Queued } from '../records/queue';
import { isRemoved, isUnsent, type Sample } from '../records/sample';
import type { Sliced } from '../slices';
import type { Batch } from './batch';

const FILED_AT_ONCE = 500;

const versionOf = ({ print, time, stamp, state }: Sample) => [print, time, stamp, state].join();

/** What one reply means for the phone: first `file` what was pulled, then `settle` what was sent. */
export function readReply(
  { queue, shelves, safeguard }: Ledger,
  batch: Batch,
  reply: { results: ChangeResult[]; changes: RecordChange[] },
) {
  const results = new Map(reply.results.map(result => [result.changeId, result]));
  const answered = batch.samples.filter(({ change }) => results.has(change.changeId));
  const answeredVersions = new Set(answered.map(({ sample }) => versionOf(sample)));
  const isAnswered = (sample: Sample) => answeredVersions.has(versionOf(sample));
  let pulled: Map<string, RecordChange> | undefined;

  /** The item as it stays in the queue, or null if it leaves. */
  function outcomeOf(item: Queued): Queued | null {
    const { change } = item;
    const result = results.get(change.changeId);
    if (result && result.status !== 'rejected') return null;
    const refusal = result ? { error: result.error } : item.refusal;
    if (!refusal) return item;

    pulled ??= new Map(reply.changes.map(copy => [subjectOf(copy), copy]));
    const serverCopy = pulled.get(subjectOf(change));
    const editedHereSince = (queue.latest.get(subjectOf(change)) ?? item) !== item;
    const editedElsewhereSince =
      serverCopy && serverCopy.record.updatedAt > change.record.updatedAt;
    if (editedHereSince || editedElsewhereSince) return null;
    return result || serverCopy ? { change, refusal: { ...refusal, serverCopy } } : item;
  }

  function settled(sample: Sample): Sample {
    if (!isUnsent(sample) || !isAnswered(sample)) return sample;
    return { ...sample, state: isRemoved(sample.state) ? 'gone' : 'sent' };
  }

  // What is still unsent stays on top. If it loses later, the server's copy comes with that reply.
  const rules: FilingRules = {
    wants(change) {
      const waiting = queue.latest.get(subjectOf(change));
      return !waiting || outcomeOf(waiting) === null;
    },
    keepsSample: sample => isUnsent(sample) && !isAnswered(sample),
    beforeMoving: safeguard,
  };

  return {
    *file(): Sliced {
      for (const chunk of chunksOf(reply.changes, FILED_AT_ONCE)) {
        yield* fileChanges(shelves, chunk, rules);
        yield;
      }
      shelves.flush();
    },

    settle(): void {
      shelves.flush();
      queue.revise(outcomeOf);
      queue.add(answered.flatMap(({ change }) => outcomeOf({ change }) ?? []));
      for (const bucket of groupBy(answered, sent => sent.bucket).keys()) {
        shelves.samples.write(bucket, shelves.samples.read(bucket).map(settled));
      }
    },
  };
}
