import { localDayOf, toIso, type Instant, type Zone } from '../time';
import { handover, type PatientHistory } from './handover';
import type { Medicine } from './medicine';
import { dayFilter, intervalStart } from './pattern';
import { latestRevision, revisionsOf, tidyTiming } from './revisions';
import { type Dosage, type Revision, type Schedule, type Timing } from './schedule';
import { assignSlots } from './slots';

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

function newRevision(
  regimen: Regimen,
  earlier: readonly Revision[],
  from: Instant,
  zone: Zone,
): Revision {
  const [tidy, today] = [tidyRegimen(regimen), localDayOf(from, zone)];
  const nightly = [today, today + 1].every(dayFilter(tidy));
  return { ...tidy, times: assignSlots(tidy.times, earlier, nightly), from: toIso(from) };
}

/** The timing fields of a new schedule. */
export function firstTimingFields(regimen: Regimen, now: Instant, zone: Zone) {
  const revision = newRevision(regimen, [], now, zone);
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
  if (JSON.stringify(tidyRegimen(regimen)) === JSON.stringify(tidyRegimen(previous))) {
    return { ...schedule, revisions: earlier };
  }
  const from = Math.max(now, Date.parse(previous.from));
  const revision = {
    ...newRevision(regimen, earlier, from, patient.zone),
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
