import { DAY, localDayOf, type Instant, type Span, type Zone } from '../time';
import { rememberedDate } from './clock-time';
import { doseKey, isMissedAt, type Dose, type DoseSource } from './dose';
import type { Medicine } from './medicine';
import { isAnswer, type Occurrence } from './occurrence';
import type { PlannedDose } from './pattern';
import { plannedDoses, positionAt, widen } from './planned-doses';
import { revisionAt } from './revisions';
import type { Schedule } from './schedule';

/** The answers that `dosesIn` needs for a span: an edit or a flight can move an answered dose. */
export const answerSpan = (span: Span): Span => widen(span, 2 * DAY);

interface Subject {
  schedule: Schedule;
  medicine: Medicine | undefined;
  zone: Zone;
}

function openDose({ schedule, medicine, zone }: Subject, planned: PlannedDose, now: Instant): Dose {
  const { position, dueAt, optional, revision } = planned;
  return {
    key: doseKey(schedule.id, position),
    position,
    schedule,
    medicine,
    name: medicine?.name ?? schedule.title,
    amount: planned.amount ?? medicine?.doseAmount ?? null,
    unit: revision.unit ?? medicine?.doseUnit ?? '',
    strength: revision.strength ?? medicine?.strength ?? '',
    dueAt,
    date: rememberedDate(localDayOf(dueAt, zone)),
    status: !optional && isMissedAt(dueAt, now) ? 'missed' : 'pending',
    optional,
    asNeeded: false,
    actedAt: null,
    answer: undefined,
  };
}

function answeredDose(
  { schedule, medicine, zone }: Subject,
  answer: Occurrence,
  place: string,
): Dose {
  const dueAt = Date.parse(answer.scheduledAt);
  const position = place === answer.id ? null : place;
  const dosage = answer.amount ? answer : revisionAt(schedule, dueAt);
  return {
    key: doseKey(schedule.id, place),
    position,
    schedule,
    medicine,
    name: medicine?.name ?? schedule.title,
    amount: dosage.amount ?? medicine?.doseAmount ?? null,
    unit: dosage.unit ?? medicine?.doseUnit ?? '',
    strength: dosage.strength ?? medicine?.strength ?? '',
    dueAt,
    date: rememberedDate(localDayOf(dueAt, zone)),
    status: answer.status,
    optional: false,
    asNeeded: answer.asNeeded ?? (!position && revisionAt(schedule, dueAt).times.length === 0),
    actedAt: answer.actedAt ? Date.parse(answer.actedAt) : dueAt,
    answer,
  };
}

/** The latest answer for each position. One that belongs to no planned dose goes under its id. */
function answersByPlace({ schedule, zone }: Subject, answers: readonly Occurrence[]) {
  const latest = new Map<string, Occurrence>();
  for (const answer of answers) {
    const position = answer.asNeeded
      ? null
      : (answer.position ?? positionAt(schedule, Date.parse(answer.scheduledAt), zone));
    const place = position ?? answer.id;
    const rival = latest.get(place);
    if (!rival || rival.updatedAt + rival.id < answer.updatedAt + answer.id)
      latest.set(place, answer);
  }
  return latest;
}

function byTimeThenName(a: Dose, b: Dose): number {
  if (a.dueAt !== b.dueAt) return a.dueAt - b.dueAt;
  if (a.name !== b.name) return a.name < b.name ? -1 : 1;
  return a.key < b.key ? -1 : 1;
}

/**
 * Every dose and task due in a finite span, earliest first, with its status as of `now`. Only
 * answers are stored: the rest follows from the schedules, at a cost that depends on the span alone.
 */
export function dosesIn(source: DoseSource, span: Span, now: Instant): Dose[] {
  const { zone } = source;
  const today = localDayOf(now, zone);
  const medicines = new Map(source.medicines.map(medicine => [medicine.id, medicine]));
  const stored = new Map(source.schedules.map(({ id }): [string, Occurrence[]] => [id, []]));
  for (const answer of source.answers(answerSpan(span))) {
    if (isAnswer(answer)) stored.get(answer.scheduleId)?.push(answer);
  }

  const doses: Dose[] = [];
  for (const schedule of source.schedules) {
    const medicine = medicines.get(schedule.medicineId ?? '');
    const subject = { schedule, medicine, zone };
    const answers = answersByPlace(subject, stored.get(schedule.id) ?? []);
    const deletedAt = medicine?.active === false ? Date.parse(medicine.updatedAt) : Infinity;

    for (const planned of plannedDoses(schedule, span, zone)) {
      if (answers.has(planned.position) || planned.dueAt >= deletedAt) continue;
      if (planned.optional && localDayOf(planned.dueAt, zone) < today) continue;
      doses.push(openDose(subject, planned, now));
    }
    answers.forEach((answer, place) => {
      const dose = answeredDose(subject, answer, place);
      if (dose.dueAt >= span.from && dose.dueAt < span.to) doses.push(dose);
    });
  }
  return doses.sort(byTimeThenName);
}
