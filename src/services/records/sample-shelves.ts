import { READING_TYPES, type Instant, type ReadingType, type Span } from '@daykeel/domain';
import { groupBy } from '../collections';
import type { Sliced } from '../slices';
import { readJson, type BucketStore } from './bucket-store';
import { ALL_TIME, dayOf, openDayList } from './day-list';
import { createPrintSieve, type PrintSieve } from './print-sieve';
import {
  externalIdOf,
  isUnsent,
  printOf,
  sampleIdOf,
  type ImportedReading,
  type Sample,
} from './sample';
import { decodePrints, decodeSamples, encodeSamples } from './sample-codec';

const UNSENT_KEY = 'sample/unsent';
const CACHED_BUCKETS = 8;

/** A search for this many ids is part of a download or a long import, so more will follow. */
const BULK_SEARCH = 100;

/** One type's samples on one day. */
export type SampleBucket = `${ReadingType}/${number}`;

export const bucketOf = (reading: ImportedReading): SampleBucket =>
  `${reading.type}/${dayOf(Date.parse(reading.takenAt))}`;

interface Unsent {
  count: number;
  newest: Instant;
}

function unsentAmong(samples: readonly Sample[]): Unsent {
  const waiting = samples.filter(isUnsent);
  return { count: waiting.length, newest: waiting.reduce((a, b) => Math.max(a, b.stamp), 0) };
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
  /** It holds every print of the `sievedTypes`, and of all that was written since it was made. */
  let sieve: PrintSieve | undefined;
  const sievedTypes = new Set<ReadingType>();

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

  const saveUnsent = () => store.set(UNSENT_KEY, JSON.stringify([...unsent]));

  /** In case the app dies, the unsent list grows before the buckets are written, and shrinks after. */
  function writeAll(contents: ReadonlyMap<SampleBucket, Sample[]>) {
    const marks = [...contents].map(([bucket, samples]) => ({ bucket, ...unsentAmong(samples) }));
    const waiting = marks.filter(({ count }) => count > 0);
    for (const { bucket, count, newest } of waiting) {
      unsent.set(bucket, { count, newest: Math.max(newest, unsent.get(bucket)?.newest ?? 0) });
    }
    if (waiting.length > 0) saveUnsent();

    const places = [...contents.keys()].map(bucket => bucket.split('/'));
    for (const [type, ofType] of groupBy(places, ([name = '']) => name)) {
      days.add(
        type,
        ofType.map(([, day]) => Number(day)),
      );
    }
    for (const [bucket, samples] of contents) {
      samples.sort((a, b) => a.time - b.time || a.print - b.print);
      if (sieve) for (const { print } of samples) sieve.add(print);
      if (samples.length > 0) store.set(`sample/${bucket}`, encodeSamples(samples));
      else store.remove(`sample/${bucket}`);
      remember(bucket, samples);
    }
    const overstated = marks.filter(
      ({ bucket, newest }) => (unsent.get(bucket)?.newest ?? 0) > newest,
    );
    for (const { bucket, ...mark } of overstated) {
      if (mark.count > 0) unsent.set(bucket, mark);
      else unsent.delete(bucket);
    }
    if (overstated.length > 0) saveUnsent();
  }

  /** The bucket's samples that may have one of the ids, by external id. */
  function candidates(bucket: SampleBucket, wanted: readonly { id: string }[]) {
    const prints = new Set(wanted.map(({ id }) => printOf(id)));
    const matches = read(bucket).filter(sample => prints.has(sample.print));
    return new Map(matches.map(sample => [externalIdOf(sample), sample]));
  }

  function printsIn(bucket: SampleBucket): number[] {
    const bytes = bytesOf(bucket);
    return bytes ? decodePrints(bytes) : [];
  }

  /** Reads each type once, or each page of a download would search all the pages before it. */
  function* mayHoldAny(prints: number[], types: ReadingType[]): Sliced<boolean> {
    const { add, mayHave } = (sieve ??= createPrintSieve());
    for (const type of types.filter(one => !sievedTypes.has(one))) {
      for (const bucket of within(type, ALL_TIME)) {
        printsIn(bucket).forEach(add);
        yield;
      }
      sievedTypes.add(type);
    }
    return prints.some(mayHave);
  }

  /** Looks through the prints, the latest day first, until every id is found. */
  function* locate(ids: readonly string[], [...types]: Iterable<ReadingType>): Sliced<Located[]> {
    const [missing, prints] = [new Set(ids), new Set(ids.map(printOf))];
    const found: Located[] = [];
    if (missing.size === 0) return found;
    if (missing.size >= BULK_SEARCH && !(yield* mayHoldAny([...prints], types))) return found;
    const latestFirst = types
      .flatMap(type => days.within(type, ALL_TIME).map(day => ({ type, day })))
      .sort((a, b) => b.day - a.day);
    for (const { type, day } of latestFirst) {
      const bucket: SampleBucket = `${type}/${day}`;
      const hasAny = printsIn(bucket).some(print => prints.has(print));
      for (const sample of hasAny ? read(bucket) : []) {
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
    writeAll,
    write: (bucket: SampleBucket, samples: Sample[]) => writeAll(new Map([[bucket, samples]])),
    bytesOf,
    candidates,
    locate,
    /** Oldest first. */
    within,
    all: () => READING_TYPES.flatMap(type => within(type, ALL_TIME)),
    unsent: unsent as ReadonlyMap<SampleBucket, Unsent>,
  };
}
