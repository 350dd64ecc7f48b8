import assert from 'node:assert/strict';
import { test } from 'node:test';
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

  test('a photo is answered with the values that the reader saw', async () => {
    const patient = await server.signUp();
    const { body } = await patient.post('/readings/scan', Buffer.from('photo'), 'image/jpeg');
    assert.deepEqual([body.type, body.value1, body.value2, body.pulse], ['bp', 128, 82, 70]);
  });
}
