import { newId, unitsFor, type Role } from '@daykeel/domain';
import assert from 'node:assert/strict';
import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { UserEntity } from '../../../server/src/account/user.entity';
import { Sessions } from '../../../server/src/auth/sessions';
import { apiClient } from '../../support/api';
import { aNote, link } from '../../support/care-team';
import { aMedicine, aReading, aSchedule } from '../../support/changes';
import type { TestServer } from '../../support/server';
import { syncDevice } from '../../support/sync-device';

/** In the patient's name, address, medicine, reading and notes. No outsider may ever be sent it. */
export const SECRET = 'quillfeather';

/** Skips the sign-in mail, since every route gets people of its own. */
async function aPerson(server: TestServer, role: Role, displayName: string) {
  const { manager } = server.app.get(DataSource);
  const id = newId();
  const email = `${displayName}.${id}@example.com`;
  const createdAt = new Date(server.clock.now());
  await manager.insert(UserEntity, {
    id,
    role,
    displayName,
    email,
    language: 'en',
    ...unitsFor('DE'),
    createdAt,
  });
  const token = await server.app
    .get(Sessions)
    .start(manager, { userId: id, deviceName: null, mayResetPassword: true });
  return { ...apiClient(server.url, token), id, email, token };
}

/** A patient with some of everything, their caregiver, and the four who must be kept out. */
export async function setScene(server: TestServer) {
  const [patient, member, otherPatient, unlinkedMember, formerMember] = await Promise.all([
    aPerson(server, 'patient', SECRET),
    aPerson(server, 'caregiver', 'linked'),
    aPerson(server, 'patient', 'other'),
    aPerson(server, 'doctor', 'unlinked'),
    aPerson(server, 'caregiver', 'former'),
  ]);
  const now = server.clock.now();
  const photoId = newId();
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const medicine = aMedicine(now, { name: SECRET, photoUri: `photo:${photoId}` });
  const schedule = aSchedule(now, { medicineId: medicine.record.id, title: SECRET });
  const reading = aReading(now, { value1: 250, note: SECRET });
  await syncDevice(patient).store([medicine, schedule, reading]);

  const [{ id: linkId }, ended] = [await link(patient, member), await link(patient, formerMember)];
  const note = aNote(patient, { body: SECRET });
  const replies = [
    await patient.put(`/patients/${patient.id}/photos/${photoId}`, jpeg, 'image/jpeg'),
    await member.put(`/patients/${patient.id}/ranges/glucose`, { low: 80, high: 160 }),
    await member.post('/notes', note),
    await formerMember.post('/notes', aNote(patient, { body: SECRET })),
    await patient.delete(`/links/${ended.id}`),
    await patient.post('/links/code'),
    await patient.post(
      '/imports?timeZone=UTC',
      `Date,Pulse,Note\n2020-01-01,64,${SECRET}`,
      'text/csv',
    ),
  ];
  assert.deepEqual(
    replies.filter(({ status }) => status >= 300),
    [],
  );

  return {
    now,
    patient,
    member,
    outsiders: { nobody: { token: undefined }, otherPatient, unlinkedMember, formerMember },
    records: { medicine, schedule, reading },
    sessionId: (await patient.get('/account/sessions')).body.items[0].id,
    messageId: (await patient.get('/push/messages')).body.items[0].id,
    importId: (await patient.get('/imports')).body.items[0].id,
    noteId: note.id,
    linkId,
    photoId,
    jpeg,
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;

/** Every row, in any table but a cache, that mentions the patient. */
export async function rowsOf(server: TestServer, patientId: string): Promise<string[]> {
  const tables = await server.sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'triage_digests'`,
  );
  const each = tables.map(
    ({ tablename }) =>
      `SELECT whole::text FROM "${tablename}" whole WHERE strpos(whole::text, $1) > 0`,
  );
  const rows = await server.sql(`${each.join(' UNION ALL ')} ORDER BY 1`, [patientId]);
  return rows.map(({ whole }) => whole);
}
