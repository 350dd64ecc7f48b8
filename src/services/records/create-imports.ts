import {
  importedReadingId,
  isTakenInFuture,
  READING_TYPES,
  readingSchema,
  type Instant,
  type Reading,
} from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import { chunksOf, groupBy } from '../collections';
import { inSlices, type Sliced } from '../slices';
import { ALL_TIME } from './day-list';
import { fileChanges } from './file-changes';
import type { ImportCounts, ImportedDraft, ImportFilter, Imports } from './imports';
import type { Ledger, OwnChange } from './ledger';
import {
  externalIdOf,
  isImported,
  isSample,
  shapeOf,
  toReading,
  toSample,
  type ImportedReading,
  type Sample,
} from './sample';
import { bucketOf } from './sample-shelves';

const CHUNK = 500;
const MEASURED = ['takenAt', 'value1', 'value2', 'spanMinutes', 'sensor', 'beyondLimit'] as const;

const measuresTheSame = (a: Reading, b: Reading) =>
  MEASURED.every(field => (a[field] ?? null) === (b[field] ?? null));

/** The new measurement, with what the patient added to the old one. */
function keepingNotes(reading: ImportedReading, { note, mealTag }: Reading): ImportedReading {
  return { ...reading, ...(note && { note }), ...(mealTag && { mealTag }) };
}

const asChange = (record: Reading): OwnChange => ({ entity: 'reading', record });

function matches({ source, span = ALL_TIME, recordIds, externalId }: ImportFilter, sample: Sample) {
  if (sample.state === 'withdrawn' || sample.time < span.from || sample.time >= span.to)
    return false;
  if (recordIds && !recordIds.has(sample.uuid)) return false;
  return shapeOf(sample).source === source && (!externalId || externalId(externalIdOf(sample)));
}

export function createImports(ledger: Ledger, clock: Clock): Imports {
  const { shelves, stamps } = ledger;
  const { samples, readings, graves, patientId } = shelves;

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
        const stored = sample
          ? toReading(sample, patientId, reading.id)
          : readings.find(reading.id);
        if (stored ? measuresTheSame(stored, reading) : graves.has('reading', reading.id))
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
      ledger.commit(changed.filter(reading => !isSample(reading)).map(asChange));
      yield* fileChanges(shelves, changed.filter(isSample).map(asChange), {
        sampleState: 'unsent',
      });
      shelves.flush();
    }
    counts.skipped = drafts.length - counts.added - counts.updated - counts.invalid;
  }

  function* withdraw(filter: ImportFilter, counts: { removed: number }): Sliced {
    const { types = READING_TYPES, span = ALL_TIME } = filter;
    for (const type of types) {
      for (const bucket of samples.within(type, span)) {
        const stored = samples.read(bucket);
        const leaving = new Set(stored.filter(sample => matches(filter, sample)));
        if (leaving.size > 0) {
          const mark = { state: 'withdrawn', stamp: Date.parse(stamps.next()) } as const;
          samples.write(
            bucket,
            stored.map(sample => (leaving.has(sample) ? { ...sample, ...mark } : sample)),
          );
          counts.removed += leaving.size;
          shelves.flush();
        }
        yield;
      }
      for (const day of readings.latestDays(type, span)) {
        const leaving = day.filter(
          row => isImported(row) && matches(filter, toSample(row, 'sent')),
        );
        ledger.commit(
          leaving.map(({ id }) => ({
            entity: 'reading',
            record: { id, updatedAt: stamps.next(), deleted: true, withdrawn: true },
          })),
        );
        counts.removed += leaving.length;
        yield;
      }
    }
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
      await inSlices(withdraw(filter, counts)).finally(() => {
        if (counts.removed > 0) ledger.announce(['reading']);
      });
      return counts.removed;
    },
  };
}
