import { derivedId, newId } from '../common';
import type { Edit } from '../sync/entities';
import type { Instant } from '../time';
import { onlyMedicine, type DoseSource } from './dose';
import type { Medicine } from './medicine';
import { dosageOf } from './revise';
import type { Schedule, Timing } from './schedule';
import { deleteSchedule, scheduleWith } from './schedule-edits';
import { countSupply } from './supply';

export interface MedicineInput extends Omit<Medicine, 'id' | 'patientId' | 'updatedAt' | 'active'> {
  /** The medicine to change, or the id to give a new one. */
  id?: string;
  timing: Timing;
  /** How much the patient has now. Give it only when they counted. */
  supplyCount?: number;
}

export const scheduleOfMedicine = (
  schedules: readonly Schedule[],
  medicineId: string,
): Schedule | undefined =>
  schedules.find(schedule => schedule.medicineId === medicineId && !schedule.archived);

export function saveMedicine(source: DoseSource, input: MedicineInput, now: Instant): Edit[] {
  const { id = newId(), timing, supplyCount, ...details } = input;
  const subject = {
    id: derivedId('schedule', id, onlyMedicine(source, id).schedules.length),
    subjectType: 'medicine',
    medicineId: id,
    title: details.name,
    readingType: null,
  } as const;
  const regimen = { ...timing, ...dosageOf(details) };
  const existing = scheduleOfMedicine(source.schedules, id);
  const schedule = scheduleWith(existing, subject, regimen, now, source);
  // Saving it again unchanged would undo what another device has done to it meanwhile.
  const isSame = existing?.title === schedule.title && existing.revisions === schedule.revisions;
  return [
    { entity: 'medicine', record: { ...details, id, active: true } },
    ...(isSame ? [] : [{ entity: 'schedule', record: schedule } as const]),
    ...(supplyCount === undefined ? [] : countSupply(id, supplyCount, now)),
  ];
}

/** Ends a medicine's doses and reminders. Its history stays. */
export const deleteMedicine = (source: DoseSource, medicine: Medicine, now: Instant): Edit[] => [
  ...onlyMedicine(source, medicine.id).schedules.flatMap(schedule =>
    deleteSchedule(source, schedule, now),
  ),
  { entity: 'medicine', record: { ...medicine, active: false } },
];

/** "Metformin 500 mg" and " metformin" both give "metformin"; "Vitamin B12" keeps its number. */
const nameStem = (name: string) =>
  name
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ \d.*$/, '');

/** A current medicine, other than this one, that looks like the same drug. */
export function findDuplicateMedicine(
  medicines: readonly Medicine[],
  { id, name, rxcui }: Pick<MedicineInput, 'id' | 'name' | 'rxcui'>,
): Medicine | undefined {
  return medicines.find(
    other =>
      other.active &&
      other.id !== id &&
      ((rxcui && other.rxcui === rxcui) || nameStem(other.name) === nameStem(name)),
  );
}
