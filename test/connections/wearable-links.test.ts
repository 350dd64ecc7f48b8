import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectionId, MINUTE, newId, toIso } from '@daykeel/domain';
import { at, NOW, sample } from './samples';
import { answerConsent, PATH, useWearables } from './wearables';

const world = useWearables();

const statuses = async person => (await person.get(PATH)).body.items.map(({ status }) => status);
const NONE_LINKED = Array(4).fill('disconnected');

test('the gateway’s makers are listed, and one that it lacks is refused', async () => {
  const patient = await world.server.signUp();
  const { body } = await patient.get(PATH);
  assert.deepEqual(
    [body.gateway, body.items.map(({ name }) => name)],
    ['ready', ['Garmin', 'Oura', 'Polar', 'Withings']],
  );
  for (const provider of ['pebble', '../users', ''])
    assert.equal((await patient.post(PATH, { provider })).status, 422);
});

test('a link belongs to the patient who began it, and only once they have agreed', async () => {
  const [patient, other] = [await world.server.signUp(), await world.server.signUp()];
  const denied = await other.post(PATH, { provider: 'garmin' });
  const page = await answerConsent(denied.body.authorizationUrl, 'deny');
  assert.match(await page.text(), /daykeel:\/\/connections\?provider=garmin&status=error/);
  await world.link(patient);
  assert.equal((await statuses(patient))[0], 'connected');
  assert.deepEqual(await statuses(other), NONE_LINKED);
});

test('a connection record sent through sync links nothing and switches nothing on', async () => {
  world.measured = [sample('weight', at('06:00'), 80)];
  const patient = await world.linkedPatient({ types: ['steps'] });
  const other = await world.server.signUp();
  for (const person of [patient, other]) {
    const provider = 'wearable_garmin';
    const record = {
      id: connectionId(person.id, provider),
      updatedAt: toIso(NOW + MINUTE),
      provider,
      types: ['weight'],
      status: 'connected',
    };
    const changes = [{ changeId: newId(), entity: 'connection', record }];
    const { body } = await person.post('/sync', {
      deviceId: newId(),
      timeZone: 'UTC',
      cursor: null,
      changes,
    });
    assert.equal(body.results[0].status, 'applied');
  }
  await patient.poll();
  assert.deepEqual(
    [(await patient.account()).types, await patient.values('weight')],
    [['steps'], []],
  );
  assert.deepEqual(await statuses(other), NONE_LINKED);
});

test('a revoked link shows an error, and linking it again fills the gap', async () => {
  const patient = await world.linkedPatient({ types: ['weight'] });
  await fetch(`${world.gateway.url}/revoke/${patient.gatewayId}/garmin`, { method: 'POST' });
  await world.settled();
  world.measured = [sample('weight', at('06:00'), 80)];
  await patient.poll();
  assert.deepEqual(
    [(await patient.account()).status, await patient.values('weight')],
    ['error', []],
  );

  await world.link(patient);
  const { status, types } = await patient.account();
  assert.deepEqual(
    [status, types, await patient.values('weight')],
    ['connected', ['weight'], [80]],
  );
});

test('Unlink keeps or removes one maker’s readings, and ends its access at the gateway', async () => {
  world.measured = [sample('weight', at('06:00'), 80)];
  const patient = await world.linkedPatient();
  await world.link(patient, { provider: 'withings' });
  assert.equal((await patient.delete(`${PATH}/withings`)).status, 204);
  assert.equal((await patient.delete(`${PATH}/garmin?readings=remove`)).status, 204);
  await patient.poll();
  await world.settled();
  assert.deepEqual(
    (await patient.readings('weight')).map(({ externalId }) => externalId.split(':')[1]),
    ['withings'],
  );
  assert.equal(world.gateway.users.get(patient.gatewayId).size, 0);

  await world.link(patient);
  assert.equal((await patient.readings('weight')).length, 2);
});

test('while the gateway is down, links are still listed and a new one says so', async () => {
  const patient = await world.linkedPatient();
  world.gateway.outage = { status: 502 };
  const { body } = await patient.get(PATH);
  assert.deepEqual(
    [body.gateway, body.items.map(({ status }) => status)],
    ['unreachable', ['connected']],
  );
  assert.equal((await patient.post(PATH, { provider: 'oura' })).body.code, 'gateway_unavailable');
});

test('deleting the account removes the gateway’s user with retries, by a job that does not name the patient', async () => {
  const { server, gateway } = world;
  const patient = await world.linkedPatient();
  gateway.outage = { status: 503 };
  assert.equal((await patient.delete('/account')).status, 204);
  await world.settled();
  const jobs = JSON.stringify(await server.sql('SELECT * FROM pgboss.job'));
  assert.ok(jobs.includes(patient.gatewayId) && gateway.users.has(patient.gatewayId));
  assert.ok(!jobs.includes(patient.id) && !jobs.includes(patient.email));

  gateway.outage = null;
  await server.sql(
    `UPDATE pgboss.job SET state = 'created', start_after = now() WHERE state = 'retry'`,
  );
  await world.settled();
  assert.equal(gateway.users.has(patient.gatewayId), false);
});
