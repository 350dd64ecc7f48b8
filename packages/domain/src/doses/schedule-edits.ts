import { newId } from '../common';
import type { Edit } from '../sync/entities';
import { toIso, type Instant, type Zone } from '../time';
import type { DoseSource } from './dose';
import { nextDose } from './dose-lists';
import type { PatientHistory } from './handover';
import { amended, firstTimingFields, revised, type Regimen } from './revise';
import { isPaused } from './revisions';
import type { Schedule, Timing } from './schedule';

type ScheduleSubject = Pick<Schedule, 'subjectType' | 'title' | 'medicineId' | 'readingType'>;

/** A new schedule, or the existing one revised. Editing a paused schedule leaves it paused. */
export function scheduleWith(
  existing: Schedule | undefined,
  subject: ScheduleSubject & { id?: string },
  regimen: Regimen,
  now: Instant,
  patient: PatientHistory,
): Schedule {
  const { id = newId(), ...about } = subject;
  return existing
    ? { ...revised(existing, { ...regimen, paused: isPaused(existing) }, now, patient), ...about }
    : { id, updatedAt: toIso(now), ...about, ...firstTimingFields(regimen, now, patient.zone) };
}

/** The schedule stopped for good, with its history kept. */
export const archivedSchedule = (schedule: Schedule, now: Instant, zone: Zone): Schedule => ({
  ...amended(schedule, { paused: true }, now, { zone, answers: () => [] }),
  archived: true,
});

const saving = (record: Schedule): Edit[] => [{ entity: 'schedule', record }];

export interface TaskInput extends Pick<Schedule, 'title' | 'readingType'> {
  /** The schedule to change, or the id to give a new one. */
  id?: string;
  subjectType: 'reading' | 'activity';
  timing: Timing;
}

export function saveTask(source: DoseSource, { timing, ...task }: TaskInput, now: Instant): Edit[] {
  const existing = source.schedules.find(({ id }) => id === task.id);
  const readingType = task.subjectType === 'reading' ? task.readingType : null;
  return saving(
    scheduleWith(existing, { ...task, readingType, medicineId: null }, timing, now, source),
  );
}

export const deleteSchedule = (source: DoseSource, schedule: Schedule, now: Instant): Edit[] =>
  saving(archivedSchedule(schedule, now, source.zone));

/** Pauses or resumes a medicine's or a task's schedule. */
export const setPaused = (
  source: DoseSource,
  schedule: Schedule,
  paused: boolean,
  now: Instant,
): Edit[] => saving(amended(schedule, { paused }, now, source));

/** The reading and activity reminders that have not been deleted. */
export const currentTasks = (schedules: readonly Schedule[]): Schedule[] =>
  schedules.filter(({ subjectType, archived }) => subjectType !== 'medicine' && !archived);

/** When the next reminder would come if this timing were saved now, over `existing` if given. */
export function previewNextDue(
  source: DoseSource,
  timing: Timing,
  now: Instant,
  existing?: Schedule,
): Instant | null {
  const draft = scheduleWith(existing, { subjectType: 'medicine', title: '' }, timing, now, source);
  return nextDose({ ...source, schedules: [draft] }, now)?.dueAt ?? null;
}
