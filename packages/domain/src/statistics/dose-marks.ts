import { isMedicineDose, type Dose } from '../doses';
import { HOUR, instantOf, spanOfDates, type Span, type Zone } from '../time';
import type { PeriodLength } from './period';

/** The doses of one stretch of a chart's time axis. */
export interface DoseMark extends Span {
  taken: number;
  skipped: number;
  missed: number;
  /** The medicines that had the mark's outcome; left out where all of a day went to plan. */
  names?: string[];
}

export interface TaskTally {
  title: string;
  done: number;
  due: number;
}

export const DOSE_OUTCOMES = ['taken', 'skipped', 'missed'] as const;
export type DoseOutcome = (typeof DOSE_OUTCOMES)[number];

/** One missed dose shows, however many others were taken beside it. */
export function outcomeOf({ missed, skipped }: DoseMark): DoseOutcome {
  if (missed > 0) return 'missed';
  return skipped > 0 ? 'skipped' : 'taken';
}

const momentOf = (dose: Dose) => (dose.status === 'taken' && dose.actedAt) || dose.dueAt;

/** On a day's chart a dose stands where it was taken, with any others of the same hour. */
function groupByMoment(doses: Dose[], axis: Span): [Span, Dose[]][] {
  const groups: [Span, Dose[]][] = [];
  for (const dose of doses.sort((a, b) => momentOf(a) - momentOf(b))) {
    const moment = momentOf(dose);
    const at = moment >= axis.from && moment < axis.to ? moment : dose.dueAt;
    const near = groups.find(([span]) => Math.abs(at - span.from) < HOUR);
    if (near) near[1].push(dose);
    else groups.push([{ from: at, to: at }, [dose]]);
  }
  return groups;
}

/** A week has room for a mark before and after each noon, a month for one a day. */
function groupByDay(doses: Dose[], halves: boolean, zone: Zone): [Span, Dose[]][] {
  const groups: [Span, Dose[]][] = [];
  for (const dose of doses) {
    if (dose.dueAt >= (groups.at(-1)?.[0].to ?? -Infinity)) {
      const day = spanOfDates(dose.date, dose.date, zone);
      const noon = instantOf(dose.date, '12:00', zone);
      const half = dose.dueAt < noon ? { to: noon } : { from: noon };
      groups.push([halves ? { ...day, ...half } : day, []]);
    }
    groups.at(-1)![1].push(dose);
  }
  return groups;
}

export function doseMarksOf(
  doses: readonly Dose[],
  length: PeriodLength,
  axis: Span,
  zone: Zone,
): DoseMark[] {
  const settled = doses.filter(dose => isMedicineDose(dose) && dose.status !== 'pending');
  const groups =
    length === 'day' ? groupByMoment(settled, axis) : groupByDay(settled, length === 'week', zone);
  return groups.map(([span, members]) => {
    const having = (outcome: DoseOutcome) => members.filter(dose => dose.status === outcome);
    const mark: DoseMark = {
      ...span,
      taken: having('taken').length,
      skipped: having('skipped').length,
      missed: having('missed').length,
    };
    const outcome = outcomeOf(mark);
    if (outcome === 'taken' && length !== 'day') return mark;
    return { ...mark, names: [...new Set(having(outcome).map(dose => dose.name))] };
  });
}

export function activityTallies(doses: readonly Dose[]): TaskTally[] {
  const tallies = new Map<string, TaskTally>();
  for (const { schedule, name, status } of doses) {
    if (schedule.subjectType !== 'activity' || status === 'pending') continue;
    const { done = 0, due = 0 } = tallies.get(schedule.id) ?? {};
    tallies.set(schedule.id, {
      title: name,
      done: done + Number(status === 'taken'),
      due: due + 1,
    });
  }
  return [...tallies.values()];
}
