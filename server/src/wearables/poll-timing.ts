import { CLOCK_LEEWAY, DAY, HOUR, MINUTE, type Instant } from '@daykeel/domain';
import type { WearableLinkEntity } from './wearable-link.entity';

export const POLL_INTERVAL = 15 * MINUTE;

/** The gateway cannot say what is new, and a watch uploads late, so each poll looks back. */
const OVERLAP = DAY;
const HISTORY = 30 * DAY;

/** For this long after linking, the gateway may still be fetching the maker's history. */
const SETTLING = HOUR;

const LONGEST_BACKOFF = 2 * HOUR;
const LONGEST_REQUESTED_WAIT = DAY;

/** What a poll reads. Once a day that is the whole history, for watches that were long offline. */
export function pollWindow(
  { begunAt, lastSyncAt, historyReadAt }: WearableLinkEntity,
  now: Instant,
) {
  const withHistory =
    now - begunAt.getTime() < SETTLING || now - (historyReadAt?.getTime() ?? 0) >= DAY;
  const recent = Math.min(lastSyncAt?.getTime() ?? now, now) - OVERLAP;
  const from = withHistory ? Math.min(recent, now - HISTORY) : recent;
  return { withHistory, span: { from, to: now + CLOCK_LEEWAY } };
}

export const backoff = (failures: number, requested: number): number =>
  Math.max(
    Math.min(LONGEST_BACKOFF, MINUTE * 2 ** (failures - 1)),
    Math.min(LONGEST_REQUESTED_WAIT, requested),
  );
