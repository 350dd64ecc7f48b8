import {
  MAX_SYNC_CHANGES,
  READING_TYPES,
  recordSchemas,
  type WritableEntity,
} from '@daykeel/domain';
import { subjectOf } from '../records/changes';
import { ALL_TIME } from '../records/day-list';
import { toQueued, type Ledger, type OwnChange } from '../records/ledger';
import { isRemoved, isUnsent, type Sample } from '../records/sample';
import { DOSE_SHELF, type Shelves } from '../records/shelves';
import type { Sliced } from '../slices';

function unsentAgain(sample: Sample): Sample {
  if (isUnsent(sample)) return sample;
  return { ...sample, state: isRemoved(sample.state) ? 'withdrawn' : 'again' };
}

function* heldRecords(shelves: Shelves): Generator<OwnChange[]> {
  for (const entity of Object.keys(recordSchemas) as WritableEntity[]) {
    if (entity === 'occurrence' || entity === 'reading') continue;
    yield shelves.lists.of(entity).map(record => ({ entity, record }) as OwnChange);
  }
  yield shelves.graves.all();
  for (const day of shelves.doses.latestDays(DOSE_SHELF, ALL_TIME)) {
    yield day.map(record => ({ entity: 'occurrence', record }));
  }
  for (const type of READING_TYPES) {
    for (const day of shelves.readings.latestDays(type, ALL_TIME)) {
      yield day.map(record => ({ entity: 'reading', record }));
    }
  }
}

/**
 * The server went back to a backup. Everything held here becomes unsent again, under its own
 * stamp, which also keeps the backup's older rows from replacing it.
 */
export function* queueEverything({ shelves, queue }: Ledger): Sliced {
  shelves.flush();
  let gathered: OwnChange[] = [];
  const queueGathered = () => {
    const unqueued = gathered.filter(change => !queue.latest.has(subjectOf(change)));
    queue.add(unqueued.map(change => toQueued({ ...change, restore: true })));
    gathered = [];
  };
  for (const changes of heldRecords(shelves)) {
    gathered = gathered.concat(changes);
    if (gathered.length < MAX_SYNC_CHANGES) continue;
    queueGathered();
    yield;
  }
  queueGathered();

  const { samples, lists } = shelves;
  for (const bucket of samples.all().reverse()) {
    samples.write(bucket, samples.read(bucket).map(unsentAgain));
    yield;
  }

  // Only the server writes ranges; those that it still has come again with the full pull.
  lists.replace('safe_range', new Set(lists.of('safe_range').map(range => range.id)), []);
}
