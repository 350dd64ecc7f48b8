import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@daykeel/domain';
import { aNote, linkedPair } from '../support/care-team';
import { aReading } from '../support/changes';
import { syncDevice } from '../support/sync-device';
import type { ContractServer } from './contract-server';

const itemsOf = async (person, path) => (await person.get(path)).body.items;

export function careContract(server: ContractServer) {
  test('a link code links one member, once, within a day', async () => {
    const { patient, member: linked } = await linkedPair(server);
    const other = await server.signUp({ role: 'caregiver' });
    const newCode = async () => (await patient.post('/links/code')).body.code;
    const redeem = async (person, code) => (await person.post('/links/redeem', { code })).status;

    const old = await newCode();
    server.clock.advance(DAY);
    assert.equal(await redeem(other, old), 410);
    const code = await newCode();
    assert.equal(await redeem(other, old), 404);
    assert.equal(await redeem(patient, code), 403);
    assert.equal(await redeem(linked, code), 409);
    assert.equal(await redeem(other, code.toLowerCase()), 201);
    assert.equal(await redeem(other, code), 410);
  });

  test('the roster follows readings, ranges and silence', async () => {
    const { patient, member } = await linkedPair(server);
    const phone = syncDevice(patient);
    const status = async () => (await itemsOf(member, '/roster'))[0].status;

    await phone.store([aReading(server.clock.now(), { value1: 150 })]);
    assert.equal(await status(), 'stable');
    server.clock.advance(73 * HOUR);
    assert.equal(await status(), 'gone_quiet');

    await member.put(`/patients/${patient.id}/ranges/glucose`, { low: 80, high: 140 });
    assert.equal(await status(), 'needs_attention');
    assert.equal((await itemsOf(member, `/patients/${patient.id}/readings`))[0].flag, 'high');
    const [{ entity, record }] = await phone.pull();
    assert.deepEqual([entity, record.high, record.setBy], ['safe_range', 140, member.id]);
  });

  test('a note that is sent twice arrives once, and its author sees when it is read', async () => {
    const { patient, member } = await linkedPair(server);
    const note = aNote(patient);
    await member.post('/notes', note);
    await member.post('/notes', note);
    const inbox = await itemsOf(patient, '/notes');
    assert.deepEqual(
      inbox.map(({ id, readAt }) => [id, readAt]),
      [[note.id, null]],
    );

    await patient.put(`/notes/${note.id}/read`, {});
    assert.notEqual((await itemsOf(member, '/notes'))[0].readAt, null);
  });

  test("unlinking, or deleting the patient's account, ends the member's access at once", async () => {
    for (const pathOf of [linkId => `/links/${linkId}`, () => '/account']) {
      const { patient, member, linkId } = await linkedPair(server);
      assert.equal((await patient.delete(pathOf(linkId))).status, 204);
      assert.deepEqual(await itemsOf(member, '/roster'), []);
      assert.equal((await member.get(`/patients/${patient.id}/readings`)).status, 404);
    }
  });
}
