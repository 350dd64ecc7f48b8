import { CLOCK_LEEWAY, DAY, type HealthType } from '@daykeel/domain';
import {
  between,
  HISTORY,
  RECORD_TYPES,
  type Backfill,
  type Bookmark,
  type HealthSource,
  type Page,
} from './library';
import { readingsOf } from './records';
import { hourlySteps } from './steps';

const STRETCH = 7 * DAY;

/** What changed during the backfill is still to be read after it. */
const BACKFILL_SHARE = 0.95;

/** Takes the token first, so that nothing written during the backfill is missed. */
export async function beginBackfill(
  { library, clock }: HealthSource,
  type: HealthType,
  expired?: Bookmark,
): Promise<Page> {
  const { nextChangesToken } = await library.getChanges({ recordTypes: [RECORD_TYPES[type]] });
  const now = clock.now();
  const to = now + CLOCK_LEEWAY;
  const from = Math.min(to - HISTORY, (expired?.caughtUpAt ?? now) - DAY);
  const backfill = { from, to, reached: to };
  const bookmark = { changesToken: nextChangesToken, caughtUpAt: now, backfill };
  return { readings: [], replaces: [], bookmark, progress: 0 };
}

/** A backfill only adds: what this phone lacks may have come from the patient's previous one. */
export async function readBackfill(
  source: HealthSource,
  type: HealthType,
  bookmark: Bookmark,
  { from, to, reached, pageToken }: Backfill,
): Promise<Page> {
  const stretch = { from: Math.max(from, reached - STRETCH), to: reached };
  const nextStretch = stretch.from > from ? { from, to, reached: stretch.from } : undefined;
  const page = (readings: Page['readings'], moved: Partial<Bookmark>): Page => ({
    readings,
    replaces: [],
    bookmark: { ...bookmark, ...moved },
    progress: (BACKFILL_SHARE * (to - (moved.backfill?.reached ?? from))) / (to - from),
  });

  if (type === 'steps') {
    const { readings, firstSteps } = await hourlySteps(source, stretch, bookmark);
    return page(readings, { backfill: nextStretch, firstSteps });
  }
  // A night that lies across the stretch's edge has to fall wholly into one request.
  const asked = type === 'sleep' ? { ...stretch, from: stretch.from - DAY } : stretch;
  const result = await source.library.readRecords(RECORD_TYPES[type], {
    timeRangeFilter: between(asked),
    ...(pageToken && { pageToken }),
  });
  const backfill = result.pageToken
    ? { from, to, reached, pageToken: result.pageToken }
    : nextStretch;
  return page(readingsOf(type, result.records), { backfill });
}
