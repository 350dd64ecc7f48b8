import { localDayOf, toIso, type Instant, type Zone } from '../time';
import { readClockPosition } from './dose';
import { dosesAround, handover, type PatientHistory } from './handover';
import type { Medicine } from './medicine';
import { dayFilter, intervalStart } from './pattern';
import { latestRevision, revisionsOf, tidyTiming } from './revisions';
import { type Dosage, type Revision, type Schedule, type Timing } from './schedule';
import { assignSlots, withCourseShifts } from './slots';

/** What a person decides about a revision; the rest is worked out. */
export type Regimen = Timing & Dosage & Pick<Revision, 'paused'>;

export const dosageOf = (
  medicine: Pick<Medicine, 'doseAmount' | 'doseUnit' | 'strength'>,
): Dosage => ({
  amount: medicine.doseAmount,
  unit: medicine.doseUnit,
  strength: medicine.strength,
});

const tidyRegimen = (regimen: Regimen): Regimen => ({
  ...tidyTiming(regimen),
  ...(regimen.amount != null && {
    amount: regimen.amount,
    unit: regimen.unit,
    strength: regimen.strength,
  }),
  ...(regimen.paused && { paused: true }),
});

function timingFields(earlier: readonly Revision[], latest: Revision) {
  const { times, weekdays, startDate, endDate } = latest;
  return {
    times: times.map(({ time }) => time),
    weekdays,
    startDate,
    endDate,
    revisions: [...earlier, latest],
  };
}

/** Tells which slots come round night after night, and have begun to. */
function nightlySlots(schedule: Schedule, next: Timing, now: Instant, patient: PatientHistory) {
  const today = localDayOf(now, patient.zone);
  const hasDoses = dayFilter({ ...next, endDate: null, steps: null, cycle: null });
  const unbegun = dosesAround(schedule, now, patient)
    .filter(dose => dose.optional)
    .map(dose => readClockPosition(dose.position)?.slot);
  return (slot: number) => hasDoses(today) && hasDoses(today + 1) && !unbegun.includes(slot);
}

/** The timing fields of a new schedule. */
export function firstTimingFields(regimen: Regimen, now: Instant, zone: Zone) {
  const tidy = tidyRegimen(regimen);
  const revision: Revision = { ...tidy, times: assignSlots(tidy.times, []), from: toIso(now) };
  if (revision.everyHours)
    revision.firstDose = { at: toIso(intervalStart(revision, zone)), number: 0 };
  return timingFields([], revision);
}

/** The schedule with a change in force from `now`. A change that changes nothing adds no revision. */
export function revised(
  schedule: Schedule,
  regimen: Regimen,
  now: Instant,
  patient: PatientHistory,
): Schedule {
  const [earlier, previous] = [revisionsOf(schedule), latestRevision(schedule)];
  const tidy = tidyRegimen(regimen);
  if (JSON.stringify(tidy) === JSON.stringify(tidyRegimen(previous))) {
    return { ...schedule, revisions: earlier };
  }
  const from = Math.max(now, Date.parse(previous.from));
  const times = assignSlots(tidy.times, earlier, nightlySlots(schedule, tidy, from, patient));
  const revision = {
    ...tidy,
    times: withCourseShifts(times, previous, tidy),
    from: toIso(from),
    ...handover(schedule, regimen, from, patient),
  };
  return { ...schedule, ...timingFields(earlier, revision) };
}

/** The same, for a change to some parts only. */
export const amended = (
  schedule: Schedule,
  change: Partial<Regimen>,
  now: Instant,
  patient: PatientHistory,
): Schedule => revised(schedule, { ...latestRevision(schedule), ...change }, now, patient);
