import type { DoseSource, Entity } from '@daykeel/domain';
import type { PatientRecords } from '../records/patient-records';

/** Doses and supplies change only when one of these does. */
export const DOSE_ENTITIES: Entity[] = [
  'medicine',
  'schedule',
  'occurrence',
  'stock_change',
  'zone_change',
];

export const doseSourceOf = (records: PatientRecords): DoseSource => ({
  medicines: records.list('medicine'),
  schedules: records.list('schedule'),
  zone: records.zone(),
  answers: records.occurrences,
});
