import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIXED_REPLY } from '../fakes/assistant-model';
import { plainImage } from '../support/full-account';
import type { ContractServer } from './contract-server';

export function lookUpsContract(server: ContractServer) {
  test('health needs no session, and an unknown path gets an error body', async () => {
    assert.equal((await server.nobody.get('/health')).status, 200);
    const { status, body } = await server.nobody.get('/nowhere');
    assert.deepEqual([status, body.code], [404, 'not_found']);
  });

  test('drug suggestions carry an rxcui', async () => {
    const { body } = await (await server.signUp()).get('/drugs?q=metformin%20500');
    assert.match(body.find(({ rxcui }) => rxcui === '861007').name, /^Metformin/);
  });

  test('the assistant frames its answer, and sends urgent symptoms to emergency care', async () => {
    const patient = await server.signUp();
    const ask = async text =>
      (await patient.post('/assistant', { language: 'en', messages: [{ role: 'user', text }] }))
        .body;

    const [calm, urgent] = [
      await ask('How can I remember my pills?'),
      await ask('I have chest pain'),
    ];
    assert.ok(calm.text.startsWith(FIXED_REPLY) && calm.text.includes('not a diagnosis'));
    assert.match(urgent.text, /seek emergency care/);
    assert.deepEqual([calm.urgent, urgent.urgent], [false, true]);
  });

  test('a photo is answered with the values that the reader saw', async () => {
    const patient = await server.signUp();
    const photo = await plainImage(64, 64).jpeg().toBuffer();
    const { body } = await patient.post('/readings/scan', photo, 'image/jpeg');
    assert.deepEqual([body.type, body.value1, body.value2, body.pulse], ['bp', 128, 82, 70]);
  });
}
