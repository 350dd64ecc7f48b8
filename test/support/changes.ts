import { newId, toIso, type Instant } from '@daykeel/domain';

/** Makes changes for POST /sync with only the fields that every client knows, as of `at`. */
const changeOf =
  <Defaults extends object>(entity: string, defaults: (at: string) => Defaults) =>
  (at: Instant, fields: object = {}) => ({
    changeId: newId(),
    entity,
    record: { id: newId(), updatedAt: toIso(at), ...defaults(toIso(at)), ...fields },
  });

export const aMedicine = changeOf('medicine', () => ({
  name: 'Metformin',
  strength: '500 mg',
  doseAmount: 1,
  doseUnit: 'tablet',
  active: true,
}));

export const aSchedule = changeOf('schedule', at => ({
  subjectType: 'medicine',
  title: 'Metformin',
  times: ['08:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startDate: at.slice(0, 10),
}));

export const aTakenDose = changeOf('occurrence', at => ({
  scheduledAt: at,
  status: 'taken',
  actedAt: at,
  lateRecorded: false,
}));

export const aReading = changeOf('reading', at => ({
  type: 'glucose',
  value1: 110,
  unit: 'mg/dL',
  takenAt: at,
  source: 'manual',
}));

type Change = { entity: string; record: { id: string } };

export const edited = ({ entity, record }: Change, at: Instant, fields: object = {}) =>
  changeOf(entity, updatedAt => ({ ...record, updatedAt }))(at, fields);

export const deleted = ({ entity, record }: Change, at: Instant, fields: object = {}) =>
  changeOf(entity, () => ({ id: record.id, deleted: true }))(at, fields);
