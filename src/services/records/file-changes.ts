import {
  isDerivedId,
  READING_TYPES,
  type Entity,
  type Reading,
  type RecordChange,
  type Records,
  type Tombstone,
} from '@daykeel/domain';
import { groupBy } from '../collections';
import type { Sliced } from '../slices';
import { isTombstone, lastOfEach } from './changes';
import {
  isImported,
  isPinned,
  isRemoved,
  isSample,
  toSample,
  type Sample,
  type SampleState,
} from './sample';
import { bucketOf, type Located } from './sample-shelves';
import type { Shelves } from './shelves';

export interface FilingRules {
  /** Withdrawals come by the thousand, so only the phone that made one remembers it. */
  madeHere?: boolean;
  /** The mark that saved samples get. */
  sampleState?: SampleState;
  /** Gets the changes that move a sample to another day, which takes more than one write. */
  beforeMoving?(changes: RecordChange[]): void;
  /** Asked at the moment of writing. A change that is not wanted leaves the record as it is. */
  wants?(change: RecordChange): boolean;
  keepsSample?(stored: Sample): boolean;
}

const recordsOf = <E extends Entity>(entity: E, changes: readonly RecordChange[]) =>
  changes
    .filter(change => change.entity === entity)
    .map(change => change.record as Records[E] | Tombstone);

const living = <R extends Records[Entity]>(records: (R | Tombstone)[]) =>
  records.filter((record): record is R => !isTombstone(record));

const isTyped = (row?: Reading) => row !== undefined && !isImported(row);

/** Finds the stored samples that these changes replace on some day other than their own. */
function* findStraySamples(shelves: Shelves, records: (Reading | Tombstone)[]): Sliced<Located[]> {
  const { samples, readings, graves } = shelves;
  const imported = living(records).filter(isImported);
  const unpinned = imported.filter(reading => !isPinned(reading));
  const notInPlace = [...groupBy(unpinned, bucketOf)].flatMap(([bucket, group]) => {
    const inPlace = samples.candidates(bucket, group);
    return group.filter(reading => !inPlace.has(reading.externalId));
  });
  const deleted = records.filter(record => isTombstone(record) && isDerivedId(record.id));
  const sought = [...notInPlace, ...deleted]
    .map(record => record.id)
    .filter(id => !isTyped(readings.find(id)) && !graves.isFinal('reading', id));
  const types = deleted.length > 0 ? READING_TYPES : new Set(notInPlace.map(({ type }) => type));
  return yield* samples.locate(sought, types);
}

/** Returns the ids that were left alone. */
function fileSamples(
  { samples }: Shelves,
  records: (Reading | Tombstone)[],
  strays: Located[],
  { sampleState = 'sent', keepsSample, madeHere }: FilingRules,
): Set<string> {
  const ids = new Set(records.map(record => record.id));
  const withdrawn = new Set(
    records.flatMap(one => (isTombstone(one) && one.withdrawn ? one.id : [])),
  );
  const arrivals = living(records)
    .filter(isImported)
    .map(reading => ({
      id: reading.id,
      externalId: reading.externalId,
      bucket: bucketOf(reading),
      reading,
    }));
  const places = groupBy([...strays.filter(({ id }) => ids.has(id)), ...arrivals], at => at.bucket);

  const [kept, replaced] = [new Set<string>(), new Map<Located['bucket'], Sample[]>()];
  for (const [bucket, group] of places) {
    const stored = samples.candidates(bucket, group);
    const leaving = new Set<Sample>();
    for (const { id, externalId } of group) {
      const sample = stored.get(externalId);
      if (!sample) continue;
      const isOwnWithdrawal = !madeHere && isRemoved(sample.state) && withdrawn.has(id);
      if (isOwnWithdrawal || keepsSample?.(sample)) kept.add(id);
      else leaving.add(sample);
    }
    replaced.set(
      bucket,
      samples.read(bucket).filter(sample => !leaving.has(sample)),
    );
  }
  for (const { id, bucket, reading } of arrivals) {
    if (!kept.has(id) && isSample(reading))
      replaced.get(bucket)?.push(toSample(reading, sampleState));
  }
  samples.writeAll(replaced);
  return kept;
}

function fileRows(shelves: Shelves, entity: Entity, changes: RecordChange[], madeHere = false) {
  const ids = new Set(changes.map(change => change.record.id));
  if (entity === 'occurrence') shelves.doses.replace(ids, living(recordsOf(entity, changes)));
  else if (entity === 'reading') {
    const whole = living(recordsOf(entity, changes)).filter(reading => !isSample(reading));
    shelves.readings.replace(ids, whole);
  } else shelves.lists.replace(entity, ids, living(recordsOf(entity, changes)));

  for (const { record } of changes) {
    const remembered =
      isTombstone(record) &&
      (madeHere || !record.withdrawn || shelves.graves.has(entity, record.id));
    if (remembered && entity !== 'safe_range') shelves.graves.add(entity, record);
    else shelves.graves.remove(entity, record.id);
  }
}

/**
 * Puts changes on the shelves. It pauses only while it searches; all writing is one step, and
 * doing it again changes nothing.
 */
export function* fileChanges(
  shelves: Shelves,
  changes: readonly RecordChange[],
  rules: FilingRules = {},
): Sliced {
  const latest = lastOfEach(changes);
  const strays = yield* findStraySamples(shelves, recordsOf('reading', latest));
  const wanted = rules.wants ? latest.filter(rules.wants) : latest;
  const moving = new Set(strays.map(stray => stray.id));
  rules.beforeMoving?.(wanted.filter(change => moving.has(change.record.id)));
  const kept = fileSamples(shelves, recordsOf('reading', wanted), strays, rules);
  const filed = wanted.filter(change => !kept.has(change.record.id));
  for (const [entity, group] of groupBy(filed, change => change.entity)) {
    fileRows(shelves, entity, group, rules.madeHere);
  }
}
