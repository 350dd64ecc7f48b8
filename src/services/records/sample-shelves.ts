import { READING_TYPES, type Instant, type ReadingType, type Span } from '@daykeel/domain';
import type { Sliced } from '../slices';
import { readJson, type BucketStore } from './bucket-store';
import { ALL_TIME, dayOf, openDayList } from './day-list';
import {
  externalIdOf,
  isUnsent,
  printOf,
  sampleIdOf,
  type ImportedReading,
  type Sample,
} from './sample';
import { decodeSamples, encodeSamples, hasAnyPrint } from './sample-codec';

const UNSENT_KEY = 'sample/unsent';
const CACHED_BUCKETS = 8;

/** One type's samples on one day. */
export type SampleBucket = `${ReadingType}/${number}`;

export const bucketOf = (reading: ImportedReading): SampleBucket =>
  `${reading.type}/${dayOf(Date.parse(reading.takenAt))}`;

interface Unsent {
  count: number;
  newest: Instant;
}

export interface Located {
  bucket: SampleBucket;
  id: string;
  externalId: string;
}

/** Watch, sensor and file readings, packed into one binary value for each type and day. */
export function openSampleShelves(store: BucketStore, patientId: string) {
  const days = openDayList(store, 'sample');
  const unsent = new Map(readJson<[SampleBucket, Unsent][]>(store, UNSENT_KEY, []));
  const cache = new Map<SampleBucket, readonly Sample[]>();
  const bytesOf = (bucket: SampleBucket) => store.getBytes(`sample/${bucket}`);

  function remember(bucket: SampleBucket, samples: readonly Sample[]) {
    if (cache.size >= CACHED_BUCKETS) cache.clear();
    cache.set(bucket, samples);
    return samples;
  }

  function read(bucket: SampleBucket): readonly Sample[] {
    const cached = cache.get(bucket);
    if (cached) return cached;
    const bytes = bytesOf(bucket);
    return remember(bucket, bytes ? decodeSamples(bytes) : []);
  }

  function noteUnsent(bucket: SampleBucket, waiting: Sample[]) {
    const newest = waiting.reduce((stamp, sample) => Math.max(stamp, sample.stamp), 0);
    if (waiting.length > 0) unsent.set(bucket, { count: waiting.length, newest });
    else if (!unsent.delete(bucket)) return;
    store.set(UNSENT_KEY, JSON.stringify([...unsent]));
  }

  function write(bucket: SampleBucket, samples: Sample[]) {
    const [type = '', day] = bucket.split('/');
    const waiting = samples.filter(isUnsent);
    samples.sort((a, b) => a.time - b.time || a.print - b.print);
    days.add(type, [Number(day)]);
    // Whenever the app dies, a bucket with unsent samples is on the list.
    if (waiting.length > 0) noteUnsent(bucket, waiting);
    if (samples.length > 0) store.set(`sample/${bucket}`, encodeSamples(samples));
    else store.remove(`sample/${bucket}`);
    if (waiting.length === 0) noteUnsent(bucket, waiting);
    remember(bucket, samples);
  }

  /** The bucket's samples that may have one of the ids, by external id. */
  function candidates(bucket: SampleBucket, wanted: readonly { id: string }[]) {
    const prints = new Set(wanted.map(({ id }) => printOf(id)));
    const matches = read(bucket).filter(sample => prints.has(sample.print));
    return new Map(matches.map(sample => [externalIdOf(sample), sample]));
  }

  /** Looks through the prints, the latest day first, until every id is found. */
  function* locate(ids: readonly string[], types: Iterable<ReadingType>): Sliced<Located[]> {
    const [missing, prints] = [new Set(ids), new Set(ids.map(printOf))];
    const found: Located[] = [];
    if (missing.size === 0) return found;
    const latestFirst = [...types]
      .flatMap(type => days.within(type, ALL_TIME).map(day => ({ type, day })))
      .sort((a, b) => b.day - a.day);
    for (const { type, day } of latestFirst) {
      const bucket: SampleBucket = `${type}/${day}`;
      const bytes = bytesOf(bucket);
      for (const sample of bytes && hasAnyPrint(bytes, prints) ? read(bucket) : []) {
        const id = prints.has(sample.print) && sampleIdOf(sample, patientId);
        if (id && missing.delete(id)) found.push({ bucket, id, externalId: externalIdOf(sample) });
      }
      if (missing.size === 0) break;
      yield;
    }
    return found;
  }

  const within = (type: ReadingType, span: Span) =>
    days.within(type, span).map((day): SampleBucket => `${type}/${day}`);

  return {
    read,
    write,
    bytesOf,
    candidates,
    locate,
    /** Oldest first. */
    within,
    all: () => READING_TYPES.flatMap(type => within(type, ALL_TIME)),
    unsent: unsent as ReadonlyMap<SampleBucket, Unsent>,
  };
}
export type SampleShelves = ReturnType<typeof openSampleShelves>;
