import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIVE_CHANNEL } from '../../server/src/push/live-events';
import { createOutboxGateway } from '../../src/platform/native/outbox-gateway';
import { startCluster } from '../faults/cluster';
import { apiClient } from '../support/api';
import { aNote, linkedPair, openStream } from '../support/care-team';
import { aReading } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const server = useTestServer();
const changed = (topic, { id }) => ({ kind: 'changed', topic, patientId: id });

function gatewayOf({ token }) {
  const gateway = createOutboxGateway(server.url, () => assert.fail('No stream is opened here'));
  const kinds: string[] = [];
  gateway.register(token);
  gateway.onMessage(message => void kinds.push(message.kind));
  return { ...gateway, kinds };
}

test('each of a person’s devices collects a message once', async () => {
  const { patient, member } = await linkedPair(server);
  const [phone, tablet] = [patient, await server.signUp({ email: patient.email })].map(gatewayOf);
  await member.post('/notes', aNote(patient));
  await Promise.all([phone.collect(), phone.collect(), tablet.collect()]);
  assert.deepEqual([phone.kinds, tablet.kinds], [['linked', 'note'], ['note']]);
});

test('a message that a handler fails on comes again', async () => {
  const patient = await server.signUp();
  const phone = gatewayOf(patient);
  const stopFailing = phone.onMessage(() => Promise.reject(new Error('The disk is full')));
  await phone.send(patient.id, { kind: 'test' });
  await phone.collect();
  stopFailing();
  await Promise.all([phone.collect(), phone.collect()]);
  assert.deepEqual(phone.kinds, ['test', 'test']);
});

test('a new reading signals the care team and the patient’s other device, but no former member', async () => {
  const { patient, member, linkId } = await linkedPair(server);
  const people = [patient, await server.signUp({ email: patient.email }), member];
  const [sender, tablet, doctor] = await Promise.all(
    people.map(one => openStream(server.url, one)),
  );
  const logReading = () => syncDevice(patient).store([aReading(server.clock.now())]);

  await logReading();
  for (const stream of [tablet, doctor])
    assert.deepEqual(await stream.next(), changed('records', patient));
  await patient.delete(`/links/${linkId}`);
  for (const stream of [sender, tablet, doctor])
    assert.deepEqual(await stream.next(), changed('links', patient));

  await logReading();
  assert.deepEqual(await tablet.next(), changed('records', patient));
  await gatewayOf(member).send(member.id, { kind: 'test' });
  assert.deepEqual(await doctor.next(), { kind: 'waiting' });
  await Promise.all([sender, tablet, doctor].map(stream => stream.close()));
});

test('a push sent through one server process reaches a stream held by another', async context => {
  const cluster = await startCluster();
  context.after(cluster.stop);
  const person = await cluster.signUp();
  const { url: secondUrl } = cluster.servers[1];
  const stream = await openStream(secondUrl, person);
  await person.post('/push/messages', { userId: person.id, payload: { kind: 'test' } });
  assert.deepEqual(await stream.next(), { kind: 'waiting' });
  const { body } = await apiClient(secondUrl, person.token).get('/push/messages');
  assert.equal(body.items[0].kind, 'test');
  await stream.close();
});

test('after the database drops the listener, open apps are told to catch up and delivery resumes', async () => {
  const { patient, member } = await linkedPair(server);
  const stream = await openStream(server.url, patient);
  await server.sql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [LIVE_CHANNEL],
  );
  assert.deepEqual(await stream.next(), { kind: 'connected' });
  await member.post('/notes', aNote(patient));
  assert.deepEqual(await stream.next(), { kind: 'waiting' });
  await stream.close();
});
