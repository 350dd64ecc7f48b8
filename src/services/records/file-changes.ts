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
  externalIdOf,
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
  /** Gets the changes that take a sample off its day, which takes more than one write. */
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

/** Works out what the records do to the samples, and writes nothing until asked. */
function planSamples(
  { samples }: Shelves,
  records: (Reading | Tombstone)[],
  strays: Located[],
  { sampleState = 'sent', keepsSample, madeHere }: FilingRules,
) {
  const byId = new Map(records.map(record => [record.id, record]));
  const arrivals = living(records)
    .filter(isImported)
    .map(reading => ({
      id: reading.id,
      externalId: reading.externalId,
      bucket: bucketOf(reading),
      packed: isSample(reading) ? toSample(reading, sampleState) : undefined,
    }));
  const places = groupBy<Located & { packed?: Sample }, Located['bucket']>(
    [...strays.filter(({ id }) => byId.has(id)), ...arrivals],
    at => at.bucket,
  );

  const [kept, replaced] = [new Set<string>(), new Map<Located['bucket'], Sample[]>()];
  const moving = new Map<string, Located>();
  for (const [bucket, group] of places) {
    const stored = samples.candidates(bucket, group);
    const leaving = new Set<Sample>();
    for (const { id, externalId, packed } of group) {
      const [sample, record] = [stored.get(externalId), byId.get(id)];
      if (!sample || !record) continue;
      const isOwnWithdrawal =
        !madeHere && isRemoved(sample.state) && isTombstone(record) && record.withdrawn;
      if (isOwnWithdrawal || keepsSample?.(sample)) kept.add(id);
      else leaving.add(sample);
      if (leaving.has(sample) && !packed && !isTombstone(record))
        moving.set(id, { id, bucket, externalId });
    }
    replaced.set(
      bucket,
      samples.read(bucket).filter(sample => !leaving.has(sample)),
    );
  }
  for (const { id, bucket, packed } of arrivals) {
    if (packed && !kept.has(id)) replaced.get(bucket)?.push(packed);
  }

  return {
    /** The ids that are left alone. */
    kept,
    /** Those that go to another day, or become whole rows. */
    moving,
    write() {
      // They leave first: once a sample is in its new place, nothing looks for it in the old one.
      for (const { bucket, externalId } of moving.values()) {
        const others = samples.read(bucket).filter(one => externalIdOf(one) !== externalId);
        samples.write(bucket, others);
      }
      samples.writeAll(replaced);
    },
  };
}

function fileRows(shelves: Shelves, entity: Entity, changes: RecordChange[], madeHere = false) {
  const ids = new Set(changes.map(change => change.record.id));
  if (entity === 'occurrence') shelves.doses.replace(ids, living(recordsOf(entity, changes)));
  else if (entity === 'reading') {
    const whole = living(recordsOf(entity, changes)).filter(reading => !isSample(reading));
    shelves.readings.replace(ids, whole);
  } else shelves.lists.replace(entity, ids, living(recordsOf(entity, changes)));

  for (const { record } of changes) {
    if (!isTombstone(record) || entity === 'safe_range') continue;
    if (madeHere || !record.withdrawn || shelves.graves.has(entity, record.id))
      shelves.graves.add(entity, record);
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
  const plan = planSamples(shelves, recordsOf('reading', wanted), strays, rules);
  const filed = wanted.filter(change => !plan.kept.has(change.record.id));
  rules.beforeMoving?.(filed.filter(change => plan.moving.has(change.record.id)));
  // Graves go first, since nothing looks for a sample that has one.
  for (const { entity, record } of filed) {
    if (!isTombstone(record)) shelves.graves.remove(entity, record.id);
  }
  plan.write();
  for (const [entity, group] of groupBy(filed, change => change.entity)) {
    fileRows(shelves, entity, group, rules.madeHere);
  }
}
