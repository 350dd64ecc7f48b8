import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dosesOnDates,
  EVERY_WEEKDAY,
  matchOccurrence,
  medicineSchema,
  namedZone,
  newId,
  occurrenceSchema,
  scheduleAfterWrite,
  scheduleSchema,
  schedulesAfterMedicineWrite,
  toIso,
} from '@daykeel/domain';
import { newPatient } from './patient';

const zone = namedZone('UTC');
const january = moment => `2027-01-${moment.replace(' ', 'T')}:00.000Z`;
const updatedAt = january('04 07:00');
const medicine = medicineSchema.parse({
  id: newId(),
  updatedAt,
  name: 'Ramipril',
  strength: '5 mg',
  doseAmount: 1,
  doseUnit: 'tablet',
  active: true,
});
const schedule = scheduleSchema.parse({
  id: newId(),
  updatedAt,
  subjectType: 'medicine',
  medicineId: medicine.id,
  title: 'Ramipril',
  times: ['08:00'],
  weekdays: EVERY_WEEKDAY,
  startDate: '2026-12-01',
});
const occurrence = (moment, status) =>
  occurrenceSchema.parse({
    id: newId(),
    updatedAt,
    scheduleId: schedule.id,
    scheduledAt: january(moment),
    status,
    lateRecorded: false,
  });

function week(schedules, answers = []) {
  const source = { medicines: [medicine], schedules, zone, answers: () => answers };
  return dosesOnDates(source, '2027-01-01', '2027-01-07', Date.parse(january('07 23:00')));
}
const brief = doses => doses.map(dose => `${toIso(dose.dueAt).slice(8, 16)} ${dose.status}`);

test('a plain schedule counts from its first write, and keeps its history when edited', () => {
  const moved = scheduleAfterWrite(
    schedule,
    { ...schedule, times: ['09:00'], updatedAt: january('05 12:00') },
    zone,
  );
  const renamed = scheduleAfterWrite(
    moved,
    { ...schedule, times: ['09:00'], title: 'Tritace', updatedAt: january('07 12:00') },
    zone,
  );
  assert.deepEqual(
    brief(week([scheduleSchema.parse(renamed)], [occurrence('05 08:00', 'taken')])),
    ['04T08:00 missed', '05T08:00 taken', '06T09:00 missed', '07T09:00 missed'],
  );
});

test('a client that sends revisions back unchanged can still move a time', () => {
  const stored = scheduleAfterWrite(schedule, schedule, zone);
  const moved = scheduleAfterWrite(
    stored,
    { ...stored, times: ['09:00'], updatedAt: january('06 12:00') },
    zone,
  );
  assert.deepEqual(brief(week([moved])).slice(2), ['06T08:00 missed', '07T09:00 missed']);
});

test("the app's own schedules are stored as they come", () => {
  const patient = newPatient();
  const id = patient.add({ times: [{ time: '08:00', amount: 2 }], everyHours: 8 });
  const before = patient.schedule(id);
  patient.setPaused(before, true);
  assert.equal(scheduleAfterWrite(before, patient.schedule(id), zone), patient.schedule(id));
});

test('an answer with its own id is matched to its dose, and stored "missed" records say nothing', () => {
  const answers = [
    occurrence('04 08:00', 'taken'),
    occurrence('04 08:00', 'missed'),
    occurrence('05 08:00', 'pending'),
  ];
  assert.deepEqual(brief(week([schedule], answers)).slice(0, 2), [
    '04T08:00 taken',
    '05T08:00 missed',
  ]);
  assert.equal(matchOccurrence(answers[0], schedule, zone).position, '2027-01-04/0');
});

test('an answer from before the schedule was first sent is kept', () => {
  assert.equal(brief(week([schedule], [occurrence('02 08:00', 'taken')]))[0], '02T08:00 taken');
});

test('nothing is missed while a medicine is switched off, or after it is deleted', () => {
  const off = { ...medicine, active: false, updatedAt: january('04 12:00') };
  const paused = schedulesAfterMedicineWrite(medicine, off, [schedule], zone);
  const resumed = schedulesAfterMedicineWrite(
    off,
    { ...medicine, updatedAt: january('06 12:00') },
    paused,
    zone,
  );
  assert.deepEqual(brief(week(resumed)), ['04T08:00 missed', '07T08:00 missed']);

  const deleted = schedulesAfterMedicineWrite(
    medicine,
    { deleted: true, updatedAt: january('05 12:00') },
    [schedule],
    zone,
  );
  assert.equal(week(deleted).length, 2);
});

test('a new dose on the medicine applies from then on, and a new name changes no schedule', () => {
  const later = { ...medicine, updatedAt: january('05 12:00') };
  const doubled = schedulesAfterMedicineWrite(
    medicine,
    { ...later, doseAmount: 2 },
    [schedule],
    zone,
  );
  assert.deepEqual(
    week(doubled).map(dose => dose.amount),
    [1, 1, 2, 2],
  );
  assert.deepEqual(
    schedulesAfterMedicineWrite(medicine, { ...later, name: 'Tritace' }, [schedule], zone),
    [],
  );
});
