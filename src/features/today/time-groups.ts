import type { Dose, Instant } from '@daykeel/domain';
import { phaseOf, type DosePhase } from '../medicines/dose-phase';

/** The doses and tasks that share a time. */
export interface TimeGroup {
  dueAt: Instant;
  doses: Dose[];
  /** That of the dose which most needs the person. */
  phase: DosePhase;
}

const MOST_PRESSING_FIRST: DosePhase[] = [
  'due',
  'missed',
  'unasked',
  'upcoming',
  'skipped',
  'taken',
];

const medicinesFirst = (a: Dose, b: Dose) => Number(!a.medicine) - Number(!b.medicine);

/** Groups scheduled doses, keeping their order in time. */
export function groupByTime(doses: readonly Dose[], now: Instant): TimeGroup[] {
  const scheduled = doses.filter(({ asNeeded }) => !asNeeded);
  return [...new Set(scheduled.map(({ dueAt }) => dueAt))].map(dueAt => {
    const together = scheduled.filter(dose => dose.dueAt === dueAt).sort(medicinesFirst);
    const phases = together.map(dose => phaseOf(dose, now));
    return {
      dueAt,
      doses: together,
      phase: MOST_PRESSING_FIRST.find(phase => phases.includes(phase)) ?? 'taken',
    };
  });
}

/** What is due leads, the rest of what is open follows in time, and what is answered is folded. */
export const SECTIONS = ['due', 'open', 'folded'] as const;
export type Section = (typeof SECTIONS)[number];

export function sectionOf({ phase }: TimeGroup): Section {
  if (phase === 'due') return 'due';
  return phase === 'taken' || phase === 'skipped' ? 'folded' : 'open';
}

/** Doses are made anew after each tap. Comparing what they come from lets only one row redraw. */
export const originsOf = ({ key, schedule, medicine, status, actedAt, answer }: Dose) => [
  key,
  schedule,
  medicine,
  status,
  actedAt,
  answer?.updatedAt,
];
