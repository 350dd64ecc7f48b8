import { countsForAdherence, dosesIn, type DoseSource } from '../doses';
import type { RangeLimits, RangeTable, ReadingSeries, ReadingType } from '../readings';
import { samplesWithin } from '../statistics/samples';
import { DAY, HOUR, localDateOf, spanOfDates, type Instant, type Span } from '../time';
import { flaggedIn, type Flagged } from './flagged';

export const ATTENTION_WINDOW = 168 * HOUR;
export const QUIET_AFTER = 72 * HOUR;

const SPARK_POINTS = 10;

export interface Spark {
  type: ReadingType;
  values: number[];
  /** How much of the safe range's width they span, up to 1, so that a steady week is drawn flat. */
  swing: number;
}

/**
 * A patient's week, boiled down to what triage needs. Unless their records change, it gives the
 * right answer at any moment until `expiresAt`, the end of their day.
 */
export interface TriageDigest {
  expiresAt: Instant;
  lastActivityAt: Instant | null;
  /** When each dose that counts for adherence was due, by how it was answered. */
  doses: Record<'taken' | 'skipped' | 'unanswered', Instant[]>;
  flagged: Flagged[];
  sparks: Spark[];
}

export interface TriageRecords {
  doses: DoseSource;
  ranges: RangeTable;
  /** Over `triageSpan`, for each type that has a range. */
  series: readonly ReadingSeries[];
  /** The latest reading of any type or taken dose, however long ago. */
  lastActivityAt: Instant | null;
}

/** The records that a digest is made from: the window, and the whole of its first and last days. */
export const triageSpan = (now: Instant): Span => ({
  from: now - ATTENTION_WINDOW - DAY - HOUR,
  to: now + DAY + HOUR,
});

/** A few values that keep the week's shape: from each stretch, the one furthest from mid-range. */
function sparkOf({ type, values }: ReadingSeries, { low, high }: RangeLimits): Spark {
  const distance = (value: number) => Math.abs(value - (low + high) / 2);
  const points = Math.min(values.length, SPARK_POINTS);
  const edge = (point: number) => Math.floor((point * values.length) / points);
  const kept = Array.from({ length: points }, (_, point) =>
    values
      .slice(edge(point), edge(point + 1))
      .reduce((far, value) => (distance(value) > distance(far) ? value : far)),
  );
  const spread = (Math.max(...kept) - Math.min(...kept)) / (high - low);
  return { type, values: kept, swing: Math.min(1, Math.round(spread * 10) / 10) };
}

export function triageDigestOf(records: TriageRecords, now: Instant): TriageDigest {
  const { zone } = records.doses;
  const today = localDateOf(now, zone);
  const week = { from: now - ATTENTION_WINDOW + 1, to: spanOfDates(today, today, zone).to };
  const digest: TriageDigest = {
    expiresAt: week.to,
    lastActivityAt: records.lastActivityAt,
    doses: { taken: [], skipped: [], unanswered: [] },
    flagged: [],
    sparks: [],
  };

  for (const { status, dueAt } of dosesIn(records.doses, week, now).filter(countsForAdherence)) {
    digest.doses[status === 'taken' || status === 'skipped' ? status : 'unanswered'].push(dueAt);
  }
  for (const series of records.series) {
    const limits = records.ranges[series.type];
    if (!limits) continue;
    const flagged = flaggedIn(series, limits, zone, now).filter(({ at }) => at >= week.from);
    digest.flagged = digest.flagged.concat(flagged);
    const spark = sparkOf(samplesWithin(series, week), limits);
    // Steps come in stretches of any length, so their samples draw no meaningful line.
    if (spark.values.length > 0 && series.type !== 'steps') digest.sparks.push(spark);
  }
  return digest;
}
