import {
  answerSpan,
  deleteMedicine,
  deleteSchedule,
  countSupply,
  dosesIn,
  newId,
  onlyMedicine,
  refillSupply,
  revisionsOf,
  saveMedicine,
  saveTask,
  setPaused,
  skipDose,
  takeAsNeeded,
  takeDose,
  takeDoseAt,
  undoAnswer,
  type Dose,
  type Edit,
  type Instant,
  type Medicine,
  type MedicineInput,
  type Schedule,
  type TaskInput,
} from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import type { PatientRecords } from '../records/patient-records';
import { doseSourceOf } from './dose-source';

export type Undo = () => void;

/** What a patient can do with doses, on a screen or a notification. Each saves at once or throws. */
export function createDoseActions(records: PatientRecords, { now }: Pick<Clock, 'now'>) {
  const source = () => doseSourceOf(records);

  /** Answers the doses as they are now: a row may be a tap or a sync behind. */
  function answer(shown: readonly Dose[], editsFor: (dose: Dose) => Edit[]): void {
    if (shown.length === 0) return;
    const keys = new Set(shown.map(({ key }) => key));
    const times = shown.map(({ dueAt }) => dueAt);
    const around = answerSpan({ from: Math.min(...times), to: Math.max(...times) });
    const edits = dosesIn(source(), around, now())
      .filter(({ key }) => keys.has(key))
      .flatMap(editsFor);
    if (edits.length > 0) records.apply(edits);
  }

  function add(edits: Edit[]): Undo {
    records.apply(edits);
    return () => records.apply(edits.map(edit => ({ ...edit, remove: true })));
  }

  const restoring = (schedules: readonly Schedule[]) =>
    schedules.map((record): Edit => ({
      entity: 'schedule',
      record: { ...record, revisions: revisionsOf(record) },
    }));

  return {
    take: (doses: readonly Dose[]) => answer(doses, dose => takeDose(dose, now())),
    /** Records a missed dose, or corrects a time. Check `takenTimeProblem` first. */
    takeAt: (shown: Dose, takenAt: Instant) =>
      answer([shown], dose => takeDoseAt(dose, takenAt, now())),
    skip: (doses: readonly Dose[], reason?: string) =>
      answer(doses, dose => skipDose(dose, now(), reason)),
    undo: (doses: readonly Dose[]) => answer(doses, undoAnswer),
    takeAsNeeded: (medicine: Medicine, schedule: Schedule, amount?: number): Undo =>
      add(takeAsNeeded(medicine, schedule, now(), amount)),

    /** Returns the medicine's id. */
    saveMedicine({ id = newId(), ...input }: MedicineInput): string {
      records.apply(saveMedicine(source(), { ...input, id }, now()));
      return id;
    },
    deleteMedicine(medicine: Medicine): Undo {
      const { schedules } = onlyMedicine(source(), medicine.id);
      records.apply(deleteMedicine(source(), medicine, now()));
      return () =>
        records.apply([{ entity: 'medicine', record: medicine }, ...restoring(schedules)]);
    },
    saveTask: (input: TaskInput) => records.apply(saveTask(source(), input, now())),
    deleteTask(schedule: Schedule): Undo {
      records.apply(deleteSchedule(source(), schedule, now()));
      return () => records.apply(restoring([schedule]));
    },
    setPaused: (schedule: Schedule, paused: boolean) =>
      records.apply(setPaused(source(), schedule, paused, now())),

    refill: (medicineId: string, amount: number): Undo =>
      add(refillSupply(source(), medicineId, records.list('stock_change'), amount, now())),
    countSupply: (medicineId: string, amount: number): Undo =>
      add(countSupply(medicineId, amount, now())),
  };
}
export type DoseActions = ReturnType<typeof createDoseActions>;
