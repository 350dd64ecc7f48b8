import { adherenceOfCounts, isMissedAt, type Adherence } from '../doses';
import { DAY, toIso, type Instant } from '../time';
import { isUrgentMeasurement, worseOf, type Flagged } from './flagged';
import { ATTENTION_WINDOW, QUIET_AFTER, type Spark, type TriageDigest } from './triage-digest';

export const ROSTER_STATUSES = ['needs_attention', 'gone_quiet', 'stable'] as const;
export type RosterStatus = (typeof ROSTER_STATUSES)[number];

const LOW_ADHERENCE_BELOW = 70;

/** The week's lows, or highs, of one type. The values are those of the worst. */
export interface Finding extends Omit<Flagged, 'at' | 'excess'> {
  count: number;
  /** A phone's saved copy may lack it. */
  worstAt?: string;
}

export interface Triage {
  status: RosterStatus;
  /** Most pressing first. */
  findings: Finding[];
  adherence: Adherence;
  /** No reading and no taken dose in 72 hours. Someone who needs attention can be quiet too. */
  quiet: boolean;
  /** Whole days since the last reading or taken dose; null if there has never been one. */
  silentDays: number | null;
  /** 4 for an urgent value, 3 for low glucose, 2 for another flag, 1 for low adherence, else 0. */
  severity: number;
  /** When the reason for the status last occurred. */
  reasonAt: string | null;
  spark: Spark | null;
}

export const isLowAdherence = ({ percent }: Adherence): boolean =>
  percent !== null && percent < LOW_ADHERENCE_BELOW;

const latestOf = (instants: Instant[]): Instant | null =>
  instants.length > 0 ? instants.reduce((a, b) => Math.max(a, b)) : null;

function weekOf({ doses, flagged, lastActivityAt }: TriageDigest, now: Instant) {
  const start = now - ATTENTION_WINDOW;
  const due = (instants: Instant[]) => instants.filter(at => at > start && at <= now);
  const [skipped, unanswered] = [due(doses.skipped), due(doses.unanswered)];
  const missed = unanswered.filter(dueAt => isMissedAt(dueAt, now));
  const adherence = adherenceOfCounts({
    taken: due(doses.taken).length,
    skipped: skipped.length,
    missed: missed.length,
    pending: unanswered.length - missed.length,
  });
  return {
    adherence,
    // A reading that has arrived has been taken, even if the phone's clock runs a little ahead.
    flagged: flagged.filter(({ at }) => at > start),
    /** The doses not taken, if they leave adherence low. */
    lapses: isLowAdherence(adherence) ? [...skipped, ...missed] : [],
    quiet: lastActivityAt === null || lastActivityAt <= now - QUIET_AFTER,
  };
}

function findingsOf(flagged: Flagged[]): Finding[] {
  const groups = new Map<string, { worst: Flagged; count: number }>();
  for (const one of [...flagged].sort((a, b) => b.at - a.at)) {
    const { worst, count } = groups.get(one.type + one.flag) ?? { worst: one, count: 0 };
    groups.set(one.type + one.flag, { worst: worseOf(worst, one), count: count + 1 });
  }
  return [...groups.values()]
    .map(({ worst: { type, flag, value1, value2, at }, count }) => ({
      type,
      flag,
      value1,
      value2,
      count,
      worstAt: toIso(at),
    }))
    .sort((a, b) => severityOf(b) - severityOf(a));
}

function severityOf(finding: Finding): number {
  if (isUrgentMeasurement(finding)) return 4;
  return finding.type === 'glucose' && finding.flag === 'low' ? 3 : 2;
}

export function triageOf(digest: TriageDigest, now: Instant): Triage {
  const { adherence, flagged, lapses, quiet } = weekOf(digest, now);
  const { lastActivityAt, sparks } = digest;
  const findings = findingsOf(flagged);
  const [worst] = findings;
  const severity = worst ? severityOf(worst) : Number(isLowAdherence(adherence));
  const reasonAt = latestOf(flagged.map(({ at }) => at)) ?? latestOf(lapses) ?? lastActivityAt;
  const otherwise = quiet ? 'gone_quiet' : 'stable';
  return {
    status: severity > 0 ? 'needs_attention' : otherwise,
    findings,
    adherence,
    quiet,
    silentDays:
      lastActivityAt === null ? null : Math.floor(Math.max(0, now - lastActivityAt) / DAY),
    severity,
    reasonAt: reasonAt === null ? null : toIso(reasonAt),
    spark: sparks.find(({ type }) => !worst || type === worst.type) ?? null,
  };
}

/** Names each thing behind the status. A Reviewed mark holds until one appears that it has not seen. */
export function concernsOf(digest: TriageDigest, now: Instant): string[] {
  const { flagged, lapses, quiet } = weekOf(digest, now);
  return [
    ...flagged.map(({ type, at, value1, value2 }) => `${type}:${at}:${value1}:${value2 ?? ''}`),
    ...lapses.map(dueAt => `dose:${dueAt}`),
    ...(quiet ? [`quiet:${digest.lastActivityAt}`] : []),
  ];
}

/** Whether a member who marked the `seen` concerns has seen all that there are now. */
export function isReviewed(digest: TriageDigest, seen: readonly string[], now: Instant): boolean {
  const [concerns, marked] = [concernsOf(digest, now), new Set(seen)];
  return concerns.length > 0 && concerns.every(concern => marked.has(concern));
}

/** Whether a dose went unmarked for too long at some moment after `since`. */
export const hasNewlyUnmarkedDose = (digest: TriageDigest, since: Instant, now: Instant): boolean =>
  digest.doses.unanswered.some(dueAt => isMissedAt(dueAt, now) && !isMissedAt(dueAt, since));
