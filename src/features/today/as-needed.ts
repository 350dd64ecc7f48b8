import {
  courseStateOn,
  latestRevision,
  scheduleOfMedicine,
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
  const course = latestRevision(schedule);
  return course.times.length === 0 && courseStateOn(course, date) === 'running';
}

/** The medicines without times that may be taken on a date, by name. */
export const asNeededOn = ({ medicines, schedules }: DoseSource, date: LocalDate): AsNeeded[] =>
  medicines
    .flatMap(medicine => {
      const schedule = medicine.active && scheduleOfMedicine(schedules, medicine.id);
      return schedule && isOffered(schedule, date) ? [{ medicine, schedule }] : [];
    })
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
