import {
  derivedId,
  localDateOf,
  type Dose,
  type Medicine,
  type Schedule,
  type Timing,
} from '@daykeel/domain';
import { courseOf, coursesOf, type Course } from '../../courses';
import { doseOutcomeText, doseRemark } from '../doses-csv';
import { zonedIso } from '../wall-clock';
import { concept, notesOf, referenceTo, type Resource } from './codes';
import type { BundleContext } from './context';

const RXNORM = 'http://www.nlm.nih.gov/research/umls/rxnorm';
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

function medicationOf(
  { name, strength }: Pick<Medicine, 'name' | 'strength'>,
  rxcui?: string | null,
) {
  const text = `${name} ${strength}`.trim();
  return rxcui ? concept(RXNORM, rxcui, text) : { text };
}

/** Any other pattern is given in words alone, since half of it would state a wrong treatment. */
const isPlain = ({ times, everyHours, cycle, monthDays, steps }: Timing) =>
  !(everyHours ?? cycle ?? monthDays ?? steps) && times.every(({ amount }) => !amount);

function timingOf({ timing, lastDate }: Course) {
  if (!isPlain(timing) || timing.times.length === 0) return undefined;
  const repeat = {
    boundsPeriod: { start: timing.startDate, end: lastDate ?? undefined },
    timeOfDay: timing.times.map(({ time }) => `${time}:00`),
    dayOfWeek: timing.weekdays.map(day => WEEKDAYS[day - 1]),
  };
  return { repeat };
}

const runningStatus = (courses: readonly Course[]) =>
  courses.length > 0 && courses.every(({ paused }) => paused) ? 'on-hold' : 'active';

export function statementOf(
  medicine: Medicine,
  { subject, record, reader }: BundleContext,
): Resource {
  const courses = coursesOf(medicine, record.schedules, localDateOf(record.now, record.zone));
  const doseQuantity = { value: medicine.doseAmount, unit: medicine.doseUnit };
  const dosageOf = (course: Course) => ({
    text: reader.schedule(course.timing, medicine),
    patientInstruction: medicine.instruction || undefined,
    timing: timingOf(course),
    asNeededBoolean: course.timing.times.length === 0,
    doseAndRate: isPlain(course.timing) ? [{ doseQuantity }] : undefined,
  });
  return {
    resourceType: 'MedicationStatement',
    id: medicine.id,
    status: courses ? runningStatus(courses) : 'completed',
    medicationCodeableConcept: medicationOf(medicine, medicine.rxcui),
    subject,
    dateAsserted: medicine.updatedAt,
    informationSource: subject,
    dosage: courses?.length ? courses.map(dosageOf) : undefined,
  };
}

const idOf = (dose: Dose) => dose.answer?.id ?? derivedId('occurrence', dose.key);

export function administrationOf(dose: Dose, { subject, record, reader }: BundleContext): Resource {
  const { medicine, amount, unit } = dose;
  const wasTaken = dose.status === 'taken';
  // The code names a strength, so it does not fit doses from before a change of strength.
  const rxcui = medicine?.strength === dose.strength ? medicine.rxcui : null;
  return {
    resourceType: 'MedicationAdministration',
    id: idOf(dose),
    status: wasTaken ? 'completed' : 'not-done',
    statusReason: wasTaken ? undefined : [{ text: doseOutcomeText(dose, reader) }],
    medicationCodeableConcept: medicationOf(dose, rxcui),
    subject,
    supportingInformation: medicine && [referenceTo(medicine.id)],
    effectiveDateTime: zonedIso((wasTaken ? dose.actedAt : null) ?? dose.dueAt, record.zone),
    note: notesOf(doseRemark(dose, reader)),
    dosage: amount ? { dose: { value: amount, unit } } : undefined,
  };
}

/** A reminder to measure or to be active. */
export function planOf(schedule: Schedule, { subject, record, reader }: BundleContext): Resource {
  const course = courseOf(schedule, localDateOf(record.now, record.zone));
  return {
    resourceType: 'ServiceRequest',
    id: schedule.id,
    status: course ? runningStatus([course]) : 'completed',
    intent: 'plan',
    code: notesOf(schedule.title)?.[0],
    subject,
    requester: subject,
    occurrenceTiming: course && timingOf(course),
    patientInstruction: course && reader.schedule(course.timing),
  };
}

export function taskOf(turn: Dose, { subject, record: { zone } }: BundleContext): Resource {
  const wasDone = turn.status === 'taken';
  const otherwise = turn.status === 'skipped' ? 'cancelled' : 'failed';
  return {
    resourceType: 'Task',
    id: idOf(turn),
    basedOn: [referenceTo(turn.schedule.id)],
    status: wasDone ? 'completed' : otherwise,
    intent: 'plan',
    description: turn.name || undefined,
    for: subject,
    executionPeriod: wasDone ? { end: zonedIso(turn.actedAt ?? turn.dueAt, zone) } : undefined,
    restriction: { period: { start: zonedIso(turn.dueAt, zone) } },
  };
}
