import { DAY, HOUR, MINUTE, toIso } from '@daykeel/domain';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link, linkedPair } from '../support/care-team';
import { useTestServer } from '../support/server';

const server = useTestServer();
const aDoctor = () => server.signUp({ role: 'doctor' });
const codeOf = async patient => (await patient.post('/links/code')).body.code;
const redeem = (member, code) => member.post('/links/redeem', { code });
const linksOf = async person => (await person.get('/links')).body.items;

test('a code typed in lower case with a hyphen links the two, and only once', async () => {
  const [patient, doctor] = [await server.signUp(), await aDoctor()];
  const code = await codeOf(patient);
  const { body } = await redeem(doctor, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  assert.deepEqual(
    [body.patientId, body.memberId, body.memberRole, body.active],
    [patient.id, doctor.id, 'doctor', true],
  );
  assert.deepEqual(await linksOf(patient), [body]);

  for (const member of [doctor, await aDoctor()]) {
    const again = await redeem(member, code);
    assert.deepEqual([again.status, again.body.message], [410, 'Code invalid or expired']);
  }
});

test('the patient is told who linked', async () => {
  const { patient, linkId } = await linkedPair(server);
  const [{ id, ...message }] = (await patient.get('/push/messages')).body.items;
  assert.deepEqual(message, { kind: 'linked', linkId });
  assert.equal((await linksOf(patient))[0].memberName, 'Dr. Amara Osei');
});

test('a code lasts 24 hours', async () => {
  const [patient, doctor] = [await server.signUp(), await aDoctor()];
  const madeAt = server.clock.now();
  const made = (await patient.post('/links/code')).body;
  server.clock.set(madeAt + DAY - MINUTE);
  assert.deepEqual((await patient.get('/links/code')).body, { live: made });
  server.clock.set(madeAt + DAY + MINUTE);
  assert.deepEqual((await patient.get('/links/code')).body, { live: null });
  assert.equal((await redeem(doctor, made.code)).status, 410);
});

test('regenerating ends the old code', async () => {
  const [patient, doctor] = [await server.signUp(), await aDoctor()];
  const [old, current] = [await codeOf(patient), await codeOf(patient)];
  const refused = await redeem(doctor, old);
  assert.deepEqual([refused.status, refused.body.message], [404, 'Code invalid or expired']);
  assert.equal((await redeem(doctor, current)).status, 201);
});

test('a duplicate link is refused without using the code up', async () => {
  const { patient, member } = await linkedPair(server);
  const code = await codeOf(patient);
  assert.equal((await redeem(member, code)).status, 409);
  assert.equal((await redeem(await aDoctor(), code)).status, 201);
});

test('a patient who redeems a code, their own included, is refused without using it up', async () => {
  const patient = await server.signUp();
  const code = await codeOf(patient);
  for (const redeemer of [patient, await server.signUp()]) {
    assert.equal((await redeem(redeemer, code)).status, 403);
  }
  assert.equal((await redeem(await aDoctor(), code)).status, 201);
});

test('twenty simultaneous redeems make one link, by twenty members or by one', async () => {
  const doctors = await Promise.all(Array.from({ length: 20 }, aDoctor));
  for (const members of [doctors, doctors.map(() => doctors[0])]) {
    const patient = await server.signUp();
    const code = await codeOf(patient);
    const replies = await Promise.all(members.map(member => redeem(member, code)));
    assert.deepEqual(replies.map(reply => reply.status).sort(), [201, ...Array(19).fill(410)]);
    assert.equal((await linksOf(patient)).length, 1);
  }
});

test('after twenty wrong guesses even the right code waits a quarter of an hour', async () => {
  const [patient, doctor] = [await server.signUp(), await aDoctor()];
  const code = await codeOf(patient);
  const guesses = await Promise.all(Array.from({ length: 25 }, () => redeem(doctor, 'AAAAAAAA')));
  assert.equal(guesses.filter(({ status }) => status === 404).length, 20);
  assert.equal((await redeem(doctor, code)).status, 429);
  server.clock.set(server.clock.now() + 15 * MINUTE);
  assert.equal((await redeem(doctor, code)).status, 201);
});

for (const side of ['patient', 'member'] as const) {
  test(`unlinking by the ${side} ends access at once, and a new code links again`, async () => {
    const pair = await linkedPair(server);
    const readings = () => pair.member.get(`/patients/${pair.patient.id}/readings`);
    assert.equal((await readings()).status, 200);
    assert.equal((await pair[side].delete(`/links/${pair.linkId}`)).status, 204);
    assert.equal((await readings()).status, 404);
    assert.deepEqual((await pair.member.get('/roster')).body.items, []);
    assert.deepEqual(await linksOf(pair.patient), []);
    await link(pair.patient, pair.member);
    assert.equal((await readings()).status, 200);
  });
}

test('the patient sees when a member last opened their records', async () => {
  const { patient, member } = await linkedPair(server);
  await member.get('/roster');
  assert.equal((await linksOf(patient))[0].lastViewedAt, null);
  const later = server.clock.now() + HOUR;
  server.clock.set(later);
  await member.get(`/patients/${patient.id}/overview`);
  assert.ok((await linksOf(patient))[0].lastViewedAt >= toIso(later));
});
