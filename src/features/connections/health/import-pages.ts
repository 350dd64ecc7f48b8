import type { HealthType } from '@daykeel/domain';
import type { HealthFailure, HealthPage, HealthSync } from '../../../platform/health-sync';
import type { ImportCounts } from '../../../services/records/imports';
import type { Account } from '../../../services/session/session';
import { nextTurn } from '../../../services/slices';
import { changeSettings, healthSettings, readableTypes } from './health-state';

export type Counts = Pick<ImportCounts, 'added' | 'invalid'>;

interface Run {
  signal: AbortSignal;
  /** Raised as readings are stored. */
  counts: Counts;
  /** From 0 to 1. */
  onProgress(progress: number): void;
}

const BATCH = 2000;

function* batchesOf<T>(items: Iterable<T>): Generator<T[]> {
  let batch: T[] = [];
  for (const item of items) {
    if (batch.push(item) < BATCH) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/**
 * Reads every type that is on, a page of each in turn, until none has more. A bookmark moves only
 * after its page is stored, so an interruption repeats a page and never skips one.
 */
export async function importPages(
  health: HealthSync,
  account: Account,
  { signal, counts, onProgress }: Run,
): Promise<HealthFailure[]> {
  const { imports, store } = account;
  const settings = healthSettings(store).getState;
  const isWanted = (type: HealthType) =>
    !signal.aborted && readableTypes(settings()).includes(type);
  const progress = new Map(readableTypes(settings()).map(type => [type, 0]));
  const unfinished = () =>
    [...progress].flatMap(([type, share]) => (share < 1 && isWanted(type) ? type : []));
  const failures: HealthFailure[] = [];

  async function storePage({ type, readings, replaces, bookmark }: HealthPage) {
    const present = new Set<string>();
    for (const batch of batchesOf(readings)) {
      await nextTurn();
      if (!isWanted(type)) return;
      const { added, invalid } = await imports.upsert(batch);
      counts.added += added;
      counts.invalid += invalid;
      if (replaces.length > 0) batch.forEach(({ externalId }) => present.add(externalId));
      await nextTurn();
    }
    if (!isWanted(type)) return;
    for (const { idPrefix = '', ...scope } of replaces) {
      const externalId = (id: string) => id.startsWith(idPrefix) && !present.has(id);
      await imports.withdraw({ source: 'health_connect', types: [type], externalId, ...scope });
    }
    if (isWanted(type))
      changeSettings(account, { bookmarks: { ...settings().bookmarks, [type]: bookmark } });
  }

  for (let types = unfinished(); types.length > 0; types = unfinished()) {
    for (const page of await health.read(types, settings().bookmarks)) {
      if ('failure' in page) failures.push(page);
      else await storePage(page);
      progress.set(page.type, 'failure' in page ? 1 : page.progress);
      const done = [...progress.values()].reduce((sum, share) => sum + share, 0);
      onProgress(done / progress.size);
      await nextTurn();
    }
  }
  return failures;
}
