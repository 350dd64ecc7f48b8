import type { Formats } from '../locale';
import type { Medicine } from './medicine';
import { EVERY_WEEKDAY, type Timing } from './schedule';

/** The units that the editor offers, as they are stored. Any other unit is shown as it is. */
export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'unit',
  'mL',
  'mg',
  'mcg',
  'puff',
  'drop',
  'injection',
  'patch',
  'sachet',
  'spray',
  'application',
  'dose',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const isDoseUnit = (unit: string): unit is DoseUnit => DOSE_UNITS.includes(unit as DoseUnit);

export type UsualDose = Pick<Medicine, 'doseAmount' | 'doseUnit'>;

type DayPhrase = 'everyDay' | 'everyDays' | 'weekly' | 'weekdays' | 'cycle' | 'days' | 'monthDays';
type TimePhrase = 'atTimes' | 'everyHours' | 'asNeeded';
type AmountPhrase = 'withAmount' | 'timeWithAmount' | 'step' | 'thenStep' | 'taper';

interface ScheduleWords {
  t(
    key: `when.${DayPhrase | TimePhrase | AmountPhrase}` | `amounts.${DoseUnit}` | 'otherAmount',
    values?: Record<string, string | number>,
  ): string;
  format: Formats & { list(items: readonly string[]): string };
  /** Joins phrases with the language's comma. */
  together(phrases: string[]): string;
}

/** Writes doses and schedules in a person's language, on screens and on paper. */
export function createScheduleText({ t, format, together }: ScheduleWords) {
  const dayCount = (count: number) => t('when.days', { count });

  function amount(count: number, unit: string): string {
    const figure = { amount: format.number(count) };
    return isDoseUnit(unit)
      ? t(`amounts.${unit}`, { ...figure, count })
      : t('otherAmount', { ...figure, unit });
  }

  /** One phrase for each rule that leaves days out. */
  function dayLimits({ weekdays, cycle, monthDays }: Timing): string[] {
    const limits: string[] = [];
    if (cycle?.on === 1) limits.push(t('when.everyDays', { count: cycle.off + 1 }));
    else if (cycle)
      limits.push(t('when.cycle', { on: dayCount(cycle.on), off: dayCount(cycle.off) }));
    if (monthDays) {
      const days = format.list(monthDays.map(day => format.number(day)));
      limits.push(t('when.monthDays', { days, count: monthDays.length }));
    }
    const names = format.list(weekdays.map(day => format.weekday(day)));
    if (weekdays.length === 1) limits.push(t('when.weekly', { weekday: names }));
    else if (weekdays.length < EVERY_WEEKDAY.length)
      limits.push(t('when.weekdays', { weekdays: names }));
    return limits;
  }

  function when(timing: Timing, times: string): string {
    if (timing.times.length === 0) return t('when.asNeeded');
    const limits = dayLimits(timing);
    return timing.everyHours
      ? together([t('when.everyHours', { count: timing.everyHours, time: times }), ...limits])
      : t('when.atTimes', { days: together(limits) || t('when.everyDay'), times });
  }

  function phrase(timing: Timing, dose?: UsualDose): string {
    const plain = when(timing, format.list(timing.times.map(({ time }) => format.time(time))));
    if (!dose) return plain;
    const amountOr = (own?: number | null) => amount(own ?? dose.doseAmount, dose.doseUnit);
    if (timing.steps) {
      const steps = timing.steps
        .map((step): string =>
          t('when.step', { amount: amountOr(step.amount), days: dayCount(step.days) }),
        )
        .reduce((earlier, step) => t('when.thenStep', { steps: earlier, step }));
      return t('when.taper', { when: plain, steps });
    }
    if (timing.times.every(entry => !entry.amount)) {
      return t('when.withAmount', { amount: amountOr(), when: plain });
    }
    const timesWithAmounts = timing.times.map(entry =>
      t('when.timeWithAmount', { time: format.time(entry.time), amount: amountOr(entry.amount) }),
    );
    return when(timing, format.list(timesWithAmounts));
  }

  return {
    /** "2 tablets". */
    amount,
    /** "1 tablet every day at 08:00 and 20:00". A task has no `dose`. */
    schedule(timing: Timing, dose?: UsualDose): string {
      const sentence = phrase(timing, dose);
      return sentence.charAt(0).toUpperCase() + sentence.slice(1);
    },
  };
}
