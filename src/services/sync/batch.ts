import { newId, type SentChange } from '@daykeel/domain';
import type { Ledger } from '../records/ledger';
import { isUnsent, toReading, type Sample } from '../records/sample';
import type { SampleBucket } from '../records/sample-shelves';
import type { Sliced } from '../slices';

export interface SentSample {
  bucket: SampleBucket;
  sample: Sample;
  change: SentChange;
}

export interface Batch {
  changes: SentChange[];
  /** Those of the changes that came from marked samples and not from the queue. */
  samples: SentSample[];
}

function sampleChange(sample: Sample, patientId: string, changeId: string): SentChange {
  const record = toReading(sample, patientId);
  const change = { changeId, entity: 'reading' } as const;
  if (sample.state === 'withdrawn') {
    const { id, updatedAt } = record;
    return { ...change, record: { id, updatedAt, deleted: true, withdrawn: true } };
  }
  return sample.state === 'again' ? { ...change, record, restore: true } : { ...change, record };
}

/** What to send next: what the person did, in order, and imported samples in the room left. */
export function* nextBatch({ queue, shelves }: Ledger, limit: number): Sliced<Batch> {
  const queued = queue.all().filter(item => !item.refusal);
  const batch: Batch = { changes: queued.slice(0, limit).map(item => item.change), samples: [] };
  // Randomness is a native call, which is too slow to make for each sample.
  const batchId = newId();

  for (const bucket of shelves.samples.unsent.keys()) {
    const room = limit - batch.changes.length;
    if (room === 0) break;
    const stored = shelves.samples.read(bucket);
    const unsent = stored.filter(isUnsent);
    // The app died with the bucket still listed; writing it back takes it off the list.
    if (unsent.length === 0) shelves.samples.write(bucket, [...stored]);
    for (const sample of unsent.slice(0, room)) {
      const change = sampleChange(sample, shelves.patientId, `${batchId}/${batch.samples.length}`);
      batch.changes.push(change);
      batch.samples.push({ bucket, sample, change });
      yield;
    }
  }
  return batch;
}
