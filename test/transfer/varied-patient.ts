import { DAY, goalRecord, HOUR, MINUTE, newId, toIso } from '@daykeel/domain';
import { aNote, linkedPair } from '../support/care-team';
import { aMedicine, aReading, aSchedule, aTakenDose } from '../support/changes';
import type { TestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';
import { NOW } from './sheets';

export const READINGS = [
  { type: 'bp', unit: 'mmHg', value1: 152, value2: 94, note: '=HYPERLINK("x")' },
  { type: 'pulse', unit: 'bpm', value1: 71, note: "'=already quoted" },
  { value1: 100, mealTag: 'before_meal', note: 'Two lines,\nwith "quotes"; and मीठा' },
  { value1: 101, mealTag: 'after_meal', note: 'null' },
  { value1: 20, mealTag: 'fasting', note: '-' },
  { value1: 600, mealTag: 'bedtime' },
  { value1: 40, sensor: true, beyondLimit: true },
  { type: 'weight', unit: 'kg', value1: 20 },
  { type: 'weight', unit: 'kg', value1: 78.43 },
  { type: 'heart_rate', unit: 'bpm', value1: 145 },
  { type: 'steps', unit: 'steps', value1: 8500 },
  { type: 'steps', unit: 'steps', value1: 0, spanMinutes: 60 },
  { type: 'sleep', unit: 'min', value1: 425, spanMinutes: 450 },
  { type: 'spo2', unit: '%', value1: 97 },
  { type: 'temperature', unit: '°C', value1: 36.83 },
];

/** Has every kind of reading, a medicine with one dose taken and two missed, a task, a goal and a note. */
export async function variedPatient(server: TestServer) {
  server.clock.set(NOW);
  const { patient, member: doctor } = await linkedPair(server);
  const start = NOW - 3 * DAY;
  const medicine = aMedicine(start, { name: '@Metformin', rxcui: '861007' });
  const schedule = aSchedule(start, { medicineId: medicine.record.id, startDate: '2027-01-05' });
  const dueAt = Date.parse('2027-01-06T07:00:00Z');
  await syncDevice(patient, 'Europe/Berlin').store([
    medicine,
    schedule,
    aTakenDose(dueAt, { scheduleId: schedule.record.id, actedAt: toIso(dueAt + 9 * MINUTE) }),
    aSchedule(start, { subjectType: 'activity', title: 'Walk' }),
    {
      changeId: newId(),
      entity: 'goal',
      record: { ...goalRecord(patient.id, 'steps', 7000), updatedAt: toIso(start) },
    },
    ...READINGS.map((fields, index) => aReading(NOW - (index + 1) * (HOUR + 1007), fields)),
  ]);
  await doctor.post('/notes', aNote(patient));
  return { patient, doctor };
}
