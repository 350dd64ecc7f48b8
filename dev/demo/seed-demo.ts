import type { Instant, Role } from '@daykeel/domain';
import { newId } from '@daykeel/domain';
import { DataSource } from 'typeorm';
import { toUser, UserEntity } from '../../server/src/account/user.entity';
import { Sessions } from '../../server/src/auth/sessions';
import type { LocalServer } from '../server/start-server';
import { CLINIC } from './clinic';
import { clientFor, enrol, type Client } from './enrol';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';
import { WELL_EQUIPPED, type Persona } from './persona';
import { seedHistory } from './seed-history';

type DemoClient = Client & { isNew: boolean };

const CLINIC_DAYS = 30;

const NOTES = [
  {
    kind: 'note',
    title: 'A good month',
    body: 'Your evening readings have settled nicely. Thank you for logging them so regularly; it makes our visits much more useful.',
  },
  {
    kind: 'instruction',
    title: 'Before your next visit',
    body: 'Please measure your blood pressure twice each morning and evening for the seven days before we meet. Sit quietly for five minutes first, and bring your monitor with you.',
  },
];

/** Signs up, or opens a session without a mail, so that restarts never use up an address's codes. */
async function demoAccount(
  server: LocalServer,
  login: { email: string; role: Role; displayName: string },
): Promise<DemoClient> {
  const { manager } = server.app.get(DataSource);
  const known = await manager.findOneBy(UserEntity, { email: login.email });
  if (!known)
    return {
      ...(await enrol(server, login.email, { ...login, language: 'en', password: DEMO_PASSWORD })),
      isNew: true,
    };
  const token = await server.app
    .get(Sessions)
    .start(manager, { userId: known.id, deviceName: null, mayResetPassword: false });
  return { ...clientFor(server.url, { token, user: toUser(known) }), isNew: false };
}

/** Notes this seeding, and returns the time of the one before. */
async function previousSeeding(database: DataSource, now: Instant): Promise<Instant> {
  await database.query(
    'CREATE SCHEMA IF NOT EXISTS demo; CREATE TABLE IF NOT EXISTS demo.seedings (at float8)',
  );
  const [{ last }] = await database.query<[{ last: Instant | null }]>(
    'WITH noted AS (INSERT INTO demo.seedings VALUES ($1)) SELECT max(at) AS last FROM demo.seedings',
    [now],
  );
  return last ?? now;
}

export async function link(patient: Client, member: Client): Promise<void> {
  const { data } = await patient.api.post<{ code: string }>('/links/code');
  await member.api.post('/links/redeem', { code: data.code });
}

/** Creates the demo accounts, or adds the days since the last start. What a person entered stays. */
export async function seedDemo(server: LocalServer, timeZone: string, days = 90) {
  const now = server.clock.now();
  const last = await previousSeeding(server.app.get(DataSource), now);
  const [patient, newPatient, doctor, caregiver] = await Promise.all([
    demoAccount(server, DEMO_LOGINS.patient),
    demoAccount(server, DEMO_LOGINS.newPatient),
    demoAccount(server, DEMO_LOGINS.doctor),
    demoAccount(server, DEMO_LOGINS.caregiver),
  ]);

  async function admit(client: DemoClient, persona: Persona, length: number) {
    const earlier = client.isNew ? undefined : { first: Date.parse(client.user.createdAt), last };
    await seedHistory(client, {
      persona,
      days: length,
      now,
      timeZone,
      seed: client.user.email,
      earlier,
    });
    if (client.isNew || doctor.isNew) await link(client, doctor);
    return client;
  }

  const admitted = await Promise.all([
    admit(patient, WELL_EQUIPPED, days),
    ...Object.entries(CLINIC).map(async ([displayName, persona], index) => {
      const login = {
        email: `patient${index + 1}@daykeel.test`,
        role: 'patient',
        displayName,
      } as const;
      return admit(await demoAccount(server, login), persona, CLINIC_DAYS);
    }),
  ]);
  if (patient.isNew || caregiver.isNew) await link(patient, caregiver);
  for (const note of patient.isNew || doctor.isNew ? NOTES : []) {
    await doctor.api.post('/notes', { id: newId(), patientId: patient.user.id, ...note });
  }
  await Promise.all(
    [...admitted, newPatient, doctor, caregiver].map(({ api }) => api.post('/auth/logout')),
  );
}
