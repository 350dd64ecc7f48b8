import {
  countSupply,
  datesBetween,
  DAY,
  derivedId,
  dosesOnDates,
  EVERY_WEEKDAY,
  instantOf,
  localDateOf,
  MINUTE,
  saveMedicine,
  saveTask,
  shiftDays,
  skipDose,
  takeDose,
  toIso,
  type DoseSource,
  type Edit,
  type Instant,
  type LocalDate,
  type Medicine,
  type RecordChange,
  type Schedule,
  type WritableEntity,
} from '@daykeel/domain';
import { dayOfReadings, type Subject } from './day-of-readings';
import { dice } from './dice';

export type Change = RecordChange<WritableEntity>;

const stamped = (edits: Edit[], at: Instant) =>
  edits.map(
    ({ entity, record }) => ({ entity, record: { ...record, updatedAt: toIso(at) } }) as Change,
  );

/** The persona's medicines and tasks, as the patient set them up from `first` on. */
export function treatmentOf({ persona, patientId, zone }: Subject, first: LocalDate, days: number) {
  const empty: DoseSource = { medicines: [], schedules: [], zone, answers: () => [] };
  const midnight = (date: LocalDate) => instantOf(date, '00:00', zone);
  const timing = (times: string[], startDate: LocalDate, weekdays = EVERY_WEEKDAY) => ({
    times: times.map(time => ({ time })),
    weekdays,
    startDate,
  });
  const counted = midnight(shiftDays(first, days));

  const medicines = persona.medicines.flatMap(
    ({ times, weekdays, supply, sinceDays = days, ...details }) => {
      const start = shiftDays(first, Math.max(0, days - sinceDays));
      const id = derivedId(patientId, details.name);
      const input = {
        id,
        doseAmount: 1,
        doseUnit: 'tablet',
        ...details,
        timing: timing(times, start, weekdays),
        supply: supply ? { refillAmount: 60, remindDays: 7 } : null,
      };
      return [
        ...stamped(saveMedicine(empty, input, midnight(start)), midnight(start)),
        ...stamped(supply ? countSupply(id, supply, counted) : [], counted),
      ];
    },
  );
  const tasks = (persona.tasks ?? []).flatMap(({ times, ...task }) => {
    const subjectType = task.readingType ? 'reading' : 'activity';
    const input = {
      id: derivedId(patientId, task.title),
      subjectType,
      ...task,
      timing: timing(times, first),
    } as const;
    return stamped(saveTask(empty, input, midnight(first)), midnight(first));
  });

  const changes = [...medicines, ...tasks];
  const all = (entity: WritableEntity) =>
    changes.filter(change => change.entity === entity).map(({ record }) => record);
  return {
    changes,
    source: {
      ...empty,
      medicines: all('medicine') as Medicine[],
      schedules: all('schedule') as Schedule[],
    },
  };
}

function dayOfAnswers(
  { persona, seed }: Subject,
  source: DoseSource,
  date: LocalDate,
  now: Instant,
): Change[] {
  return dosesOnDates(source, date, date, now).flatMap(dose => {
    const at = dose.dueAt + Math.round(dice(seed, dose.dueAt).between(6, 24)) * MINUTE;
    const roll = dice(seed, dose.dueAt, dose.name);
    if (roll.chance(dose.schedule.readingType ? 1 : persona.adherence))
      return stamped(takeDose(dose, at), at);
    return roll.chance(0.25) ? stamped(skipDose(dose, at), at) : [];
  });
}

/** A day at a time, what the persona recorded after `from` and up to `to`. */
export function* historyOf(
  subject: Subject,
  source: DoseSource,
  from: Instant,
  to: Instant,
): Generator<Change[]> {
  const [after, until] = [toIso(from), toIso(to - (subject.persona.silentDays ?? 0) * DAY)];
  for (const date of datesBetween(localDateOf(from, subject.zone), localDateOf(to, subject.zone))) {
    const readings = dayOfReadings(subject, date).map(
      record => ({ entity: 'reading', record }) as const,
    );
    yield [...dayOfAnswers(subject, source, date, to), ...readings].filter(
      ({ record }) => record.updatedAt > after && record.updatedAt <= until,
    );
  }
}
