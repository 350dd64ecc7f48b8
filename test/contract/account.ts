import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, newId } from '@daykeel/domain';
import { apiClient } from '../support/api';
import type { ContractServer } from './contract-server';

const profile = { role: 'patient', displayName: 'Maria', language: 'es' };

export function accountContract(server: ContractServer) {
  async function mailedCode() {
    const email = `${newId()}@example.com`;
    await server.nobody.post('/auth/code', { email });
    const code = server.mailbox.codeFor(email);
    const wrong = code === '000000' ? '000001' : '000000';
    const verify = (fields = {}) =>
      server.nobody.post('/auth/verify', { email, code, profile, ...fields });
    return { email, wrong, verify };
  }

  test('a new address is asked for a profile and keeps its code, which then works once', async () => {
    const { email, verify } = await mailedCode();
    const asked = await verify({ profile: undefined });
    assert.deepEqual([asked.status, asked.body.code], [422, 'profile_required']);

    const { body } = await verify({ profile: { ...profile, weightUnit: 'lb' } });
    const { id, createdAt, ...user } = body.user;
    const units = { glucoseUnit: 'mg/dL', weightUnit: 'lb', temperatureUnit: '°C' };
    assert.deepEqual(user, { ...profile, ...units, email, hasPassword: false });
    assert.deepEqual((await apiClient(server.url, body.token).get('/account')).body, body.user);
    assert.equal((await verify()).status, 410);
  });

  test('a code allows five tries', async () => {
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 410],
    ]) {
      const { wrong, verify } = await mailedCode();
      await Promise.all(Array.from({ length: wrongTries }, () => verify({ code: wrong })));
      assert.equal((await verify()).status, status);
    }
  });

  test('a code lasts ten minutes', async () => {
    for (const [minutes, status] of [
      [9, 200],
      [10, 410],
    ]) {
      const { verify } = await mailedCode();
      server.clock.advance(minutes * MINUTE);
      assert.equal((await verify()).status, status);
    }
  });

  test('letter case and stray spaces in an address make no difference', async () => {
    const password = 'correct horse';
    const maria = await server.signUp({ email: ' Maria.Lopez@Example.com', password });
    const email = 'MARIA.lopez@example.COM  ';
    const { body } = await server.nobody.post('/auth/login', { email, password });
    assert.deepEqual([body.user.id, body.user.email], [maria.id, 'maria.lopez@example.com']);
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const { email } = await server.signUp({ password: 'correct horse' });
    const attempt = address =>
      server.nobody.post('/auth/login', { email: address, password: 'wrong horse' });
    const [known, unknown] = [await attempt(email), await attempt('nobody@example.com')];
    assert.deepEqual([known.status, known.body], [401, unknown.body]);
  });

  test('the profile can change, but neither it nor a later sign-in changes the role', async () => {
    const maria = await server.signUp();
    const change = { displayName: ' Mar ', language: 'de', role: 'doctor', email: 'a@example.com' };
    const { body } = await maria.patch('/account', change);
    assert.deepEqual(body, { ...maria.user, displayName: 'Mar', language: 'de' });
    assert.deepEqual((await server.signUp({ email: maria.email, role: 'doctor' })).user, body);

    const refused = await maria.patch('/account', { displayName: ' ' });
    assert.deepEqual([refused.status, refused.body.fields], [422, { displayName: 'Fill this in' }]);
  });

  test('signing out ends that session only', async () => {
    const phone = await server.signUp();
    const tablet = await server.signUp({ email: phone.email });
    assert.equal((await phone.post('/auth/logout')).status, 204);
    assert.equal((await phone.get('/account')).body.code, 'unauthorized');
    assert.equal((await tablet.get('/account')).status, 200);
  });

  test('other devices learn that the account was deleted, and its address is free again', async () => {
    const phone = await server.signUp();
    const tablet = await server.signUp({ email: phone.email });
    assert.equal((await phone.delete('/account')).status, 204);

    const { status, body } = await tablet.get('/account');
    assert.deepEqual([status, body.code], [401, 'account_deleted']);
    assert.notEqual((await server.signUp({ email: phone.email })).id, phone.id);
  });
}
