import { HOUR, MINUTE, namedZone, type Instant, type Span } from '@daykeel/domain';
import { stepsIdPrefix } from './external-ids';
import { between, type Bookmark, type HealthSource } from './library';
import { delivered } from './records';

/** The library asks by the wall clock, and the steps may have been walked in any other zone. */
const WIDEST_ZONE_GAP = 26 * HOUR;

/** The hourly totals in and around the span. Health Connect counts phone and watch once in them. */
export async function hourlySteps(
  { library, clock, phoneModel }: HealthSource,
  span: Span,
  { firstSteps }: Bookmark,
) {
  const zone = namedZone(clock.timeZone());
  const hourOf = (instant: Instant) => instant - ((instant + zone(instant)) % HOUR);
  const hours = await library.aggregateGroupByDuration({
    recordType: 'Steps',
    timeRangeFilter: between({
      from: hourOf(span.from - WIDEST_ZONE_GAP),
      to: hourOf(span.to + WIDEST_ZONE_GAP) + HOUR,
    }),
    timeRangeSlicer: { duration: 'HOURS', length: 1 },
  });

  const prefix = stepsIdPrefix(phoneModel);
  const walked = hours.filter(({ result }) => result.COUNT_TOTAL > 0);
  const starts = walked.map(({ startTime }) => Date.parse(startTime));
  return {
    readings: walked.map(({ startTime, result }, index) =>
      delivered('steps', `${prefix}${starts[index]}`, {
        takenAt: startTime,
        value1: result.COUNT_TOTAL,
        spanMinutes: HOUR / MINUTE,
      }),
    ),
    firstSteps: starts.length > 0 ? Math.min(firstSteps ?? Infinity, ...starts) : firstSteps,
  };
}
