import { newId, type StreamEvent } from '@daykeel/domain';
import assert from 'node:assert/strict';
import type { ApiClient, Person } from './api';
import type { TestServer } from './server';

export async function link(patient: ApiClient, member: ApiClient) {
  const { code } = (await patient.post('/links/code')).body;
  const { status, body } = await member.post('/links/redeem', { code });
  assert.equal(status, 201, body.message);
  return body;
}

export async function linkedPair(server: TestServer, role: 'doctor' | 'caregiver' = 'doctor') {
  const patient = await server.signUp();
  const member = await server.signUp({ role, displayName: 'Dr. Amara Osei' });
  return { patient, member, linkId: (await link(patient, member)).id as string };
}

export const aNote = (patient: { id: string }, fields: object = {}) => ({
  id: newId(),
  patientId: patient.id,
  kind: 'instruction',
  title: 'Measure twice a day',
  body: 'Take your blood pressure morning and evening this week.',
  ...fields,
});

/** A bare reader of the live stream. It resolves once the server has said `connected`. */
export async function openStream(url: string, { token }: Pick<Person, 'token'>) {
  const response = await fetch(`${url}/push/stream`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const reader = response.body!.pipeThrough(new TextDecoderStream()).getReader();
  let unread = '';

  async function next(): Promise<StreamEvent> {
    let found;
    while (!(found = /^data: (.*)\n/m.exec(unread))) {
      const { done, value } = await reader.read();
      assert.ok(!done, 'The stream ended');
      unread += value;
    }
    unread = unread.slice(found.index + found[0].length);
    return JSON.parse(found[1]!);
  }

  assert.deepEqual(await next(), { kind: 'connected' });
  return { next, close: () => reader.cancel() };
}
