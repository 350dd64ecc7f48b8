import {
  dayNumber,
  instantOf,
  localDateOf,
  shiftDays,
  type Instant,
  type Span,
  type Zone,
} from '../time';
import { courseStateOn, lastDateOf } from './course';
import type { DoseSource } from './dose';
import type { Medicine } from './medicine';
import { taperAmount } from './pattern';
import { revisionsOf } from './revisions';
import type { Revision, Schedule } from './schedule';

/** A moment at which a treatment changed, to mark on a chart. Moving a time is not one. */
export interface MedicineChange {
  at: Instant;
  kind: 'started' | 'changed' | 'stopped';
  medicineId: string;
  name: string;
  /** One dose from then on. */
  amount: number;
  unit: string;
  strength: string;
}

/** The moments at which a revision can alter what is taken: its own start, and those of its steps. */
function turningPoints(revision: Revision, until: Instant, zone: Zone): Instant[] {
  const from = Date.parse(revision.from);
  const lastDate = lastDateOf(revision);
  const dates = [revision.startDate, ...(lastDate ? [shiftDays(lastDate, 1)] : [])];
  let elapsed = 0;
  for (const step of revision.steps ?? []) {
    elapsed += step.days;
    dates.push(shiftDays(revision.startDate, elapsed));
  }
  const midnights = dates.sort().map(date => instantOf(date, '00:00', zone));
  return [from, ...midnights.filter(at => at > from && at < until)];
}

/** What is being taken on a date, with a text that differs whenever that does. */
function treatmentOn(revision: Revision, medicine: Medicine, date: string) {
  const { times, weekdays, everyHours, cycle, monthDays } = revision;
  const stepAmount = taperAmount(revision, dayNumber(date));
  const dosage = {
    amount: stepAmount ?? revision.amount ?? medicine.doseAmount,
    unit: revision.unit ?? medicine.doseUnit,
    strength: revision.strength ?? medicine.strength,
  };
  const amounts = times.map(({ amount }) => stepAmount ?? amount ?? dosage.amount).sort();
  const frequency = [weekdays.length, everyHours, cycle?.on, cycle?.off, monthDays?.length];
  const running = courseStateOn(revision, date) === 'running';
  return { dosage, signature: running ? JSON.stringify([dosage, amounts, frequency]) : null };
}

function changesOf(schedule: Schedule, medicine: Medicine, zone: Zone): MedicineChange[] {
  const changes: MedicineChange[] = [];
  let before: string | null = null;
  revisionsOf(schedule).forEach((revision, index, revisions) => {
    const next = revisions[index + 1];
    for (const at of turningPoints(revision, next ? Date.parse(next.from) : Infinity, zone)) {
      const { dosage, signature } = treatmentOn(revision, medicine, localDateOf(at, zone));
      if (signature === before) continue;
      const kindWhileRunning = before === null ? 'started' : 'changed';
      const kind = signature === null ? 'stopped' : kindWhileRunning;
      changes.push({ at, kind, medicineId: medicine.id, name: medicine.name, ...dosage });
      before = signature;
    }
  });
  return changes;
}

/** Starts, dose changes and stops in the span, earliest first. */
export function medicineChanges(
  { medicines, schedules, zone }: Omit<DoseSource, 'answers'>,
  span: Span,
): MedicineChange[] {
  return schedules
    .flatMap(schedule => {
      const medicine = medicines.find(({ id }) => id === schedule.medicineId);
      return medicine ? changesOf(schedule, medicine, zone) : [];
    })
    .filter(({ at }) => at >= span.from && at < span.to)
    .sort((a, b) => a.at - b.at);
}
