import { HOUR, toIso } from '@daykeel/domain';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakePushGateway } from '../../dev/fake-push-gateway';
import { aNote, link, linkedPair } from '../support/care-team';
import { useTestServer } from '../support/server';

const push = createFakePushGateway();
const server = useTestServer({ ports: { push } });
const notesOf = async person => (await person.get('/notes')).body.items;

test('a note sent three times at once is stored and pushed once, and the push holds only its id', async () => {
  const { patient, member } = await linkedPair(server);
  const note = aNote(patient);
  const replies = await Promise.all([1, 2, 3].map(() => member.post('/notes', note)));
  for (const reply of replies) assert.deepEqual(await notesOf(patient), [reply.body]);
  assert.deepEqual(
    push.sends.filter(({ userId, payload }) => userId === patient.id && payload.kind === 'note'),
    [{ userId: patient.id, payload: { kind: 'note', noteId: note.id } }],
  );
});

test('a title may have 80 characters and a body 2,000, and both stay plain text', async () => {
  const { patient, member } = await linkedPair(server);
  const send = fields => member.post('/notes', aNote(patient, fields));
  const longest = {
    title: `<b>'; --`.padEnd(80, 'x'),
    body: 'one\n\n{{two}} :id $1'.padEnd(2000, 'é'),
  };
  const { title, body } = (await send(longest)).body;
  assert.deepEqual({ title, body }, longest);
  const wrong = [
    { title: 'x'.repeat(81) },
    { body: 'x'.repeat(2001) },
    { title: ' ' },
    { kind: 'order' },
    { body: 'a\0' },
  ];
  for (const fields of wrong) {
    const reply = await send(fields);
    assert.deepEqual([reply.status, Object.keys(reply.body.fields)], [422, Object.keys(fields)]);
  }
});

test('a member sees only their own notes, even by reusing another’s id', async () => {
  const { patient, member } = await linkedPair(server);
  const caregiver = await server.signUp({ role: 'caregiver' });
  await link(patient, caregiver);
  const note = aNote(patient);
  await member.post('/notes', note);
  assert.deepEqual(await notesOf(caregiver), []);
  assert.equal((await caregiver.post('/notes', { ...note, title: 'Changed' })).status, 404);
  assert.equal((await notesOf(patient))[0].title, note.title);
});

test('the author sees when a note was first read, which may have been offline', async () => {
  const { patient, member } = await linkedPair(server);
  const { id, readAt: atFirst } = (await member.post('/notes', aNote(patient))).body;
  assert.equal(atFirst, null);
  const readAt = toIso(server.clock.now() + HOUR);
  server.clock.set(server.clock.now() + 2 * HOUR);
  await patient.put(`/notes/${id}/read`, { readAt });
  assert.equal((await patient.put(`/notes/${id}/read`)).status, 200);
  assert.equal((await notesOf(member))[0].readAt, readAt);
});

test('after unlinking the patient keeps the notes and the member sees none', async () => {
  const { patient, member, linkId } = await linkedPair(server);
  await member.post('/notes', aNote(patient));
  await patient.delete(`/links/${linkId}`);
  assert.equal((await notesOf(patient)).length, 1);
  assert.deepEqual(await notesOf(member), []);
});

test('notes come newest first, a page at a time', async () => {
  const { patient, member } = await linkedPair(server);
  for (const title of ['first', 'second', 'third']) {
    server.clock.set(server.clock.now() + HOUR);
    await member.post('/notes', aNote(patient, { title }));
  }
  const one = (await patient.get('/notes?limit=2')).body;
  const two = (await patient.get(`/notes?limit=2&cursor=${one.nextCursor}`)).body;
  assert.deepEqual(
    [...one.items, ...two.items].map(note => note.title),
    ['third', 'second', 'first'],
  );
  assert.equal(two.nextCursor, null);
});
