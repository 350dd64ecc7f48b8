import {
  isPaused,
  lastDateOf,
  scheduleOfMedicine,
  timingOf,
  type DoseSource,
  type LocalDate,
  type Medicine,
  type Schedule,
} from '@daykeel/domain';

export interface AsNeeded {
  medicine: Medicine;
  schedule: Schedule;
}

function isOffered(schedule: Schedule, date: LocalDate): boolean {
  const timing = timingOf(schedule);
  const running =
    !isPaused(schedule) && date >= timing.startDate && date <= (lastDateOf(timing) ?? date);
  return running && timing.times.length === 0;
}

/** The medicines without times that may be taken on a date, by name. */
export const asNeededOn = ({ medicines, schedules }: DoseSource, date: LocalDate): AsNeeded[] =>
  medicines
    .flatMap(medicine => {
      const schedule = medicine.active && scheduleOfMedicine(schedules, medicine.id);
      return schedule && isOffered(schedule, date) ? [{ medicine, schedule }] : [];
    })
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
