import { DAY, newId, toIso } from '@daykeel/domain';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMedicine, aReading, aSchedule, aTakenDose, deleted, edited } from '../../support/changes';
import { useTestServer } from '../../support/server';
import { syncDevice } from '../../support/sync-device';
import { SECRET, setScene } from './scene';

const server = useTestServer();

async function viewOf(person, now: number) {
  const week = `from=${toIso(now - DAY)}&to=${toIso(now + 6 * DAY)}`;
  const doses = await person.get(`/patients/${person.id}/occurrences?${week}`);
  return { records: await syncDevice(person).pull(), doses: doses.body.items };
}

test('/sync cannot write a role, a link or a range', async () => {
  const { now, patient, outsiders } = await setScene(server);
  const { otherPatient: sender, unlinkedMember } = outsiders;
  const link = { patientId: patient.id, memberId: unlinkedMember.id, active: true };
  const forged = {
    user: { id: sender.id, role: 'doctor' },
    care_link: link,
    link,
    safe_range: { type: 'glucose', low: 20, high: 600 },
  };
  const { results } = await syncDevice(sender).send(
    ...Object.entries(forged).map(([entity, fields]) => ({
      entity,
      record: { id: newId(), updatedAt: toIso(now), ...fields },
    })),
  );
  assert.deepEqual(
    results.map(result => result.status),
    Array(4).fill('rejected'),
  );
  assert.equal((await sender.get('/account')).body.role, 'patient');
  assert.deepEqual(await syncDevice(sender).pull(), []);
  assert.deepEqual((await unlinkedMember.get('/links')).body.items, []);
});

test('/sync cannot delete the range that the care team set', async () => {
  const { now, patient } = await setScene(server);
  const before = await viewOf(patient, now);
  const range = before.records.find(({ entity }) => entity === 'safe_range');
  await syncDevice(patient).send(deleted(range, server.clock.now()));
  assert.deepEqual(await viewOf(patient, now), before);
});

test('/sync cannot change or read another patient’s record, by id or by reference', async () => {
  const { now, patient, outsiders, records, photoId } = await setScene(server);
  const { medicine, schedule, reading } = records;
  const sender = outsiders.otherPatient;
  const before = await viewOf(patient, now);
  const later = server.clock.now();
  const reply = await syncDevice(sender).send(
    aSchedule(later, { medicineId: medicine.record.id }),
    aTakenDose(later, { scheduleId: schedule.record.id }),
    aMedicine(later, { photoUri: medicine.record.photoUri }),
    aReading(later, { patientId: patient.id }),
    edited(reading, later, { value1: 100, note: null }),
    aMedicine(now - DAY, { id: medicine.record.id, doseAmount: -1 }),
  );
  const seenBySender = [reply, await viewOf(sender, now)];
  await syncDevice(sender).send(deleted(schedule, later), deleted(medicine, later));

  assert.deepEqual(await viewOf(patient, now), before);
  assert.doesNotMatch(JSON.stringify(seenBySender), new RegExp(SECRET));
  assert.equal((await sender.get(`/patients/${sender.id}/photos/${photoId}`)).status, 404);
  assert.equal((await patient.get(`/patients/${patient.id}/photos/${photoId}`)).status, 200);
});
