import {
  importedReadingId,
  isTakenInFuture,
  keepingNotes,
  measuresTheSame,
  readingSchema,
  type Instant,
  type Reading,
} from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import { chunksOf, groupBy } from '../collections';
import { inSlices, type Sliced } from '../slices';
import { subjectOf } from './changes';
import { fileChanges, type FilingRules } from './file-changes';
import type { ImportCounts, ImportedDraft, Imports } from './imports';
import type { Ledger, OwnChange } from './ledger';
import { isImported, isRemoved, isSample, toReading, type ImportedReading } from './sample';
import { bucketOf } from './sample-shelves';
import { withdrawImports } from './withdraw-imports';

const CHUNK = 125;

const asChange = (record: Reading): OwnChange => ({ entity: 'reading', record });

export function createImports(ledger: Ledger, clock: Clock): Imports {
  const { shelves, queue, stamps } = ledger;
  const { samples, readings, graves, patientId } = shelves;

  // A mark on the sample does for a change of one write. Any other goes through the queue, as
  // does one that has to follow a queued change.
  const isMarkable = (record: Reading) =>
    isSample(record) &&
    !readings.find(record.id) &&
    !graves.has('reading', record.id) &&
    !queue.latest.has(subjectOf(asChange(record)));
  const marking: FilingRules = {
    sampleState: 'unsent',
    beforeMoving: ledger.safeguard,
  };

  function validate(draft: ImportedDraft, updatedAt: string, now: Instant) {
    const id = importedReadingId(patientId, draft.externalId.trim());
    const { data } = readingSchema.safeParse({ ...draft, id, updatedAt });
    return data && isImported(data) && !isTakenInFuture(data.takenAt, now) ? data : undefined;
  }

  function newOrChanged(valid: Iterable<ImportedReading>, counts: ImportCounts) {
    return [...groupBy(valid, bucketOf)].flatMap(([bucket, group]) => {
      const packed = samples.candidates(bucket, group);
      return group.flatMap(reading => {
        const sample = packed.get(reading.externalId);
        const shows = sample && !isRemoved(sample.state);
        const stored = shows ? toReading(sample, patientId, reading.id) : readings.find(reading.id);
        if (stored ? measuresTheSame(stored, reading) : graves.isFinal('reading', reading.id))
          return [];
        counts[stored ? 'updated' : 'added']++;
        return stored ? keepingNotes(reading, stored) : reading;
      });
    });
  }

  function* upsert(drafts: readonly ImportedDraft[], counts: ImportCounts): Sliced {
    for (const chunk of chunksOf(drafts, CHUNK)) {
      const [updatedAt, now] = [stamps.next(), clock.now()];
      const valid = new Map<string, ImportedReading>();
      for (const draft of chunk) {
        const reading = validate(draft, updatedAt, now);
        if (reading) valid.set(reading.id, reading);
        else counts.invalid++;
        yield;
      }
      const changed: Reading[] = newOrChanged(valid.values(), counts);
      const marked = changed.filter(isMarkable);
      ledger.commit(changed.filter(reading => !isMarkable(reading)).map(asChange));
      yield* fileChanges(shelves, marked.map(asChange), marking);
      shelves.flush();
      yield;
    }
    counts.skipped = drafts.length - counts.added - counts.updated - counts.invalid;
  }

  return {
    async upsert(drafts) {
      const counts = { added: 0, updated: 0, skipped: 0, invalid: 0 };
      await inSlices(upsert(drafts, counts)).finally(() => {
        if (counts.added + counts.updated > 0) ledger.announce(['reading']);
      });
      return counts;
    },
    async withdraw(filter) {
      const counts = { removed: 0 };
      await inSlices(withdrawImports(ledger, filter, counts)).finally(() => {
        if (counts.removed > 0) ledger.announce(['reading']);
      });
      return counts.removed;
    },
  };
}
