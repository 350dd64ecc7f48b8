import { DAY, type HealthType, type Span } from '@daykeel/domain';
import type { GetChangesResults } from 'react-native-health-connect';
import type { ReadingScope } from '../../health-sync';
import { beginBackfill } from './backfill';
import { recordUuid, stepsIdPrefix } from './external-ids';
import { HISTORY, SURE_HISTORY, type Bookmark, type HealthSource, type Page } from './library';
import { readingsOf, type RecordedType } from './records';
import { hourlySteps } from './steps';

type Effect = Pick<Page, 'readings' | 'replaces'> & Pick<Bookmark, 'firstSteps'>;

/** Health Connect does not say how many changes are left. */
const NEARLY_DONE = 0.95;

/** The time that the changed records cover, with a day's margin for what they covered before. */
function spanAround({ upsertionChanges }: GetChangesResults): Span {
  const edges = upsertionChanges
    .flatMap(({ record }) => ('startTime' in record ? [record.startTime, record.endTime] : []))
    .map(time => Date.parse(time))
    .filter(Number.isFinite);
  return { from: Math.min(...edges) - DAY, to: Math.max(...edges) + DAY };
}

/** A deletion does not say when its steps were walked, so it has the last weeks counted again. */
async function recountSteps(
  source: HealthSource,
  changes: GetChangesResults,
  bookmark: Bookmark,
): Promise<Effect> {
  const now = source.clock.now();
  const deletedFrom = changes.deletionChanges.length > 0 ? now - SURE_HISTORY : Infinity;
  const from = Math.max(now - HISTORY, Math.min(spanAround(changes).from, deletedFrom));
  if (from >= now) return { readings: [], replaces: [], firstSteps: bookmark.firstSteps };

  const counted = await hourlySteps(source, { from, to: now }, bookmark);
  const span = { from: Math.max(from, now - SURE_HISTORY, counted.firstSteps ?? now), to: now };
  return { ...counted, replaces: [{ span, idPrefix: stepsIdPrefix(source.phoneModel) }] };
}

function replaceRecords(
  { clock }: HealthSource,
  type: RecordedType,
  changes: GetChangesResults,
): Effect {
  const records = changes.upsertionChanges.map(({ record }) => record);
  const deleted = new Set(changes.deletionChanges.map(({ recordId }) => recordUuid(recordId)));
  const replaces: ReadingScope[] = [];
  if (deleted.size > 0) {
    replaces.push({ span: { from: clock.now() - HISTORY, to: Infinity }, recordIds: deleted });
  }
  // A heart-rate record holds many samples, and its new version may hold fewer.
  if (type === 'heart_rate' && records.length > 0) {
    const recordIds = new Set(records.map(({ metadata }) => recordUuid(metadata?.id)));
    replaces.push({ span: spanAround(changes), recordIds });
  }
  return { readings: readingsOf(type, records), replaces };
}

export async function readChanges(
  source: HealthSource,
  type: HealthType,
  bookmark: Bookmark,
): Promise<Page> {
  const changes = await source.library.getChanges({ changesToken: bookmark.changesToken });
  if (changes.changesTokenExpired) return beginBackfill(source, type, bookmark);
  const { firstSteps, ...effect } =
    type === 'steps'
      ? await recountSteps(source, changes, bookmark)
      : replaceRecords(source, type, changes);
  const caughtUpAt = changes.hasMore ? bookmark.caughtUpAt : source.clock.now();
  return {
    ...effect,
    bookmark: { changesToken: changes.nextChangesToken, caughtUpAt, firstSteps },
    progress: changes.hasMore ? NEARLY_DONE : 1,
  };
}
