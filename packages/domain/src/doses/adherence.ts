import type { LocalDate } from '../time';
import { isMedicineDose, type Dose, type DoseStatus } from './dose';

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** Not yet answered or missed, and so outside `due` and `percent`. */
  pending: number;
  /** Taken, skipped and missed together. */
  due: number;
  /** Floored, so that 69.6 never shows as 70. Null when nothing was due. */
  percent: number | null;
}

export const countsForAdherence = (dose: Dose): boolean =>
  isMedicineDose(dose) && !dose.asNeeded && !dose.optional;

export function adherenceOf(doses: readonly Dose[]): Adherence {
  const counts = { taken: 0, skipped: 0, missed: 0, pending: 0 };
  for (const dose of doses) if (countsForAdherence(dose)) counts[dose.status]++;
  return adherenceOfCounts(counts);
}

export function adherenceOfCounts(counts: Record<DoseStatus, number>): Adherence {
  const { taken, skipped, missed, pending } = counts;
  const due = taken + skipped + missed;
  const percent = due === 0 ? null : Math.floor((taken * 100) / due);
  return { taken, skipped, missed, pending, due, percent };
}

function adherenceBy(doses: readonly Dose[], groupOf: (dose: Dose) => string) {
  const groups = new Map<string, Dose[]>();
  for (const dose of doses.filter(countsForAdherence)) {
    const group = groups.get(groupOf(dose));
    if (group) group.push(dose);
    else groups.set(groupOf(dose), [dose]);
  }
  return new Map([...groups].map(([key, group]) => [key, adherenceOf(group)]));
}

/** Days without a scheduled dose are absent. */
export const adherenceByDay = (doses: readonly Dose[]): Map<LocalDate, Adherence> =>
  adherenceBy(doses, dose => dose.date);

/** By medicine id. */
export const adherenceByMedicine = (doses: readonly Dose[]): Map<string, Adherence> =>
  adherenceBy(doses, ({ schedule }) => schedule.medicineId ?? schedule.id);
