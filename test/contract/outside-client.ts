import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { ContractServer } from './contract-server';

/** A time in Delhi in March 2027, with its offset. The 1st is a Monday. */
export const march = (day: number, time: string) =>
  `2027-03-${String(day).padStart(2, '0')}T${time}:00+05:30`;

/**
 * A linked patient and doctor on a client that shares no code with the app. It sends only the basic
 * fields, nulls included, makes its own occurrence ids, and numbers each batch's changes from 0.
 */
export async function outsideClient(server: ContractServer, start = march(1, '07:00')) {
  let now = start;
  const goTo = (time: string) => server.clock.set(Date.parse((now = time)));
  goTo(start);
  const [patient, doctor] = [await server.signUp(), await server.signUp({ role: 'doctor' })];
  const { code } = (await patient.post('/links/code')).body;
  const link = (await doctor.post('/links/redeem', { code })).body;

  const change = (entity: string, fields: object) => ({
    entity,
    record: { id: randomUUID(), patientId: patient.id, updatedAt: now, ...fields },
  });

  function device(deviceId: string) {
    let cursor = null;
    return async (...sent) => {
      const changes = sent.map((one, index) => ({ changeId: String(index), ...one }));
      const request = { deviceId, timeZone: 'Asia/Calcutta', cursor, changes };
      const { status, body } = await patient.post('/sync', request);
      assert.equal(status, 200, body.message);
      cursor = body.cursor;
      return { ...body, refused: body.results.filter(result => result.status !== 'applied') };
    };
  }

  function plan(times: string[], updatedAt = now) {
    const medicine = change('medicine', {
      name: 'Metformin',
      rxcui: null,
      strength: '',
      doseAmount: 0.5,
      doseUnit: 'tab',
      photoUri: null,
      active: true,
      updatedAt,
    });
    const schedule = change('schedule', {
      subjectType: 'medicine',
      medicineId: medicine.record.id,
      title: '',
      readingType: null,
      times,
      weekdays: [7, 1, 2, 3, 4, 5, 6],
      startDate: '2027-03-01',
      endDate: null,
      updatedAt,
    });
    const pending = (scheduledAt: string) =>
      change('occurrence', {
        scheduleId: schedule.record.id,
        scheduledAt,
        status: 'pending',
        actedAt: null,
        lateRecorded: false,
      });
    return { medicine, schedule, pending };
  }

  const reading = (type: string, value1: number, unit: string, fields = {}) =>
    change('reading', {
      type,
      value1,
      value2: null,
      unit,
      takenAt: now,
      source: 'manual',
      externalId: null,
      photoUri: null,
      note: null,
      flag: 'normal',
      ...fields,
    });

  const items = async (path: string) => (await doctor.get(path)).body.items;
  return {
    patient,
    doctor,
    code,
    link,
    goTo,
    change,
    plan,
    reading,
    phone: device("Asha's phone #1"),
    tablet: device('टैबलेट'),
    edit: ({ entity, record }, fields) => change(entity, { ...record, updatedAt: now, ...fields }),
    roster: async () => (await items('/roster')).map(({ status }) => status),
    readings: () => items(`/patients/${patient.id}/readings`),
    doses: (to = '2027-03-01') =>
      items(`/patients/${patient.id}/occurrences?from=2027-03-01&to=${to}`),
  };
}
