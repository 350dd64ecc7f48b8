import { createScheduleText, directionOf, isDoseUnit, type Dose } from '@daykeel/domain';
import { keptInOrder } from './placeholders';
import type { Wording } from './wording';

/** Facts on one line, leaving out those that are absent. */
export const dotted = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** Writes doses and schedules in a person's language. */
export function createMedicineText({ i18n, format, choices }: Wording) {
  const t = i18n.getFixedT(null, 'medicines');
  const { together } = format;
  const { amount, schedule } = createScheduleText({
    t: (key, values) => t(key, { ...values }),
    format,
    together,
  });
  const strength = (typed: string) => keptInOrder(typed, choices.language);

  return {
    amount,
    strength,
    /** "tablet". */
    unit: (unit: string): string => (isDoseUnit(unit) ? t(`units.${unit}`) : unit),
    /** "tablets", to stand beside a field that holds `count`. */
    unitFor: (count: number, unit: string): string =>
      isDoseUnit(unit) ? t(`amounts.${unit}`, { amount: '', count }).trim() : unit,
    /** "500 mg · 1 tablet", or nothing for a task. */
    dosage(dose: Pick<Dose, 'strength' | 'amount' | 'unit'>): string {
      const parts = [
        strength(dose.strength),
        dose.amount !== null && amount(dose.amount, dose.unit),
      ];
      // Right to left, that order would set the two numbers side by side, as "1 · 5 mg".
      return dotted(...(directionOf(choices.language) === 'rtl' ? parts.reverse() : parts));
    },
    /** "Metformin, 500 mg", for a screen reader. */
    spokenName: (dose: Pick<Dose, 'name' | 'strength'>): string =>
      together([dose.name, dose.strength].filter(Boolean)),
    schedule,
  };
}
export type MedicineText = ReturnType<typeof createMedicineText>;
