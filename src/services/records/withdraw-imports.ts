import { READING_TYPES } from '@daykeel/domain';
import type { Sliced } from '../slices';
import { ALL_TIME } from './day-list';
import type { ImportFilter } from './imports';
import type { Ledger } from './ledger';
import {
  externalIdOf,
  isImported,
  isRemoved,
  printOf,
  sampleIdOf,
  shapeOf,
  toSample,
  type Sample,
} from './sample';
import type { SampleBucket } from './sample-shelves';

function matches({ source, span = ALL_TIME, recordIds, externalId }: ImportFilter, sample: Sample) {
  const { state, time, uuid } = sample;
  if (isRemoved(state) || time < span.from || time >= span.to) return false;
  if (recordIds && !recordIds.has(uuid)) return false;
  return shapeOf(sample).source === source && (!externalId || externalId(externalIdOf(sample)));
}

export function* withdrawImports(
  ledger: Ledger,
  filter: ImportFilter,
  counts: { removed: number },
): Sliced {
  const { shelves, queue, stamps } = ledger;
  const { samples, readings, patientId } = shelves;
  const { types = READING_TYPES, span = ALL_TIME } = filter;

  function queueRemoval(ids: string[]) {
    if (ids.length === 0) return;
    const removal = { updatedAt: stamps.next(), deleted: true, withdrawn: true } as const;
    ledger.commit(ids.map(id => ({ entity: 'reading', record: { id, ...removal } })));
  }

  function withdrawFrom(bucket: SampleBucket) {
    const stored = samples.read(bucket);
    const leaving = new Set(stored.filter(sample => matches(filter, sample)));
    if (leaving.size === 0) return;
    const mark = { state: 'withdrawn', value: 0, stamp: Date.parse(stamps.next()) } as const;
    samples.write(
      bucket,
      stored.map(sample => (leaving.has(sample) ? { ...sample, ...mark } : sample)),
    );
    counts.removed += leaving.size;
    shelves.flush();

    // A queued edit is filed again at each start, so its removal has to follow it in the queue.
    const queued = new Set([...queue.latest.values()].map(item => printOf(item.change.record.id)));
    const edited = [...leaving].filter(sample => queued.has(sample.print));
    queueRemoval(edited.map(sample => sampleIdOf(sample, patientId)));
  }

  for (const type of types) {
    for (const bucket of samples.within(type, span)) {
      withdrawFrom(bucket);
      yield;
    }
    for (const day of readings.latestDays(type, span)) {
      const leaving = day.filter(row => isImported(row) && matches(filter, toSample(row, 'sent')));
      queueRemoval(leaving.map(row => row.id));
      counts.removed += leaving.length;
      yield;
    }
  }
}
