import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ASSISTANT_LIMITS } from '@daykeel/domain';
import { ModelFailure } from '../../server/src/assistant/model-failure';
import { fakeAssistantModel, FIXED_REPLY } from '../fakes/assistant-model';
import { aMedicine } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const FRAMING = /not a diagnosis.*Contact your clinician before any change/;

const ask = (person, text, more = {}) =>
  person.post('/assistant', { language: 'en', messages: [{ role: 'user', text }], ...more });

describe('with a model', () => {
  const model = fakeAssistantModel();
  const server = useTestServer({ ports: { assistantModel: model } });
  const instructions = () => model.prompts.at(-1)[0].content;

  test('every reply ends with the framing, which the model is not shown again', async () => {
    const maria = await server.signUp();
    const { status, body } = await ask(maria, 'How do I remember my tablets?');
    assert.deepEqual([status, body.urgent], [200, false]);
    assert.ok(body.text.startsWith(FIXED_REPLY));
    assert.match(body.text, FRAMING);

    const messages = [
      { role: 'assistant', text: 'Hello' },
      { role: 'user', text: 'First' },
      { role: 'assistant', text: body.text },
      { role: 'user', text: 'Second' },
    ];
    await ask(maria, '', { messages });
    const turns = model.prompts.at(-1).map(({ content }) => content);
    assert.deepEqual(turns.slice(1), ['First', FIXED_REPLY, 'Second']);
  });

  test('the model gets its rules and the language, and records only when they are sent', async () => {
    const maria = await server.signUp();
    await syncDevice(maria).store([aMedicine(server.clock.now())]);
    await ask(maria, 'Hola', { language: 'es' });
    assert.match(instructions(), /Never diagnose[^]*Never advise a dose[^]*Answer in Spanish/);
    assert.doesNotMatch(instructions(), /Metformin|Maria|example\.com/);
    await ask(maria, 'Hello', { records: 'Metformin 500 mg' });
    assert.match(instructions(), /Metformin 500 mg/);
  });

  test('an urgent message is answered without the model', async () => {
    const maria = await server.signUp();
    const asked = model.prompts.length;
    const { body: emergency } = await ask(maria, 'Me duele el pecho');
    const { body: crisis } = await ask(maria, 'I want to end my life');
    assert.deepEqual([emergency.urgent, crisis.urgent, model.prompts.length], [true, true, asked]);
    assert.match(emergency.text, /seek emergency care/);
    assert.match(crisis.text, /crisis line/);
  });

  test('a bare glucose number is read in the account’s unit', async () => {
    const maria = await server.signUp();
    assert.equal((await ask(maria, 'My sugar is 12')).body.urgent, true);
    await maria.patch('/account', { glucoseUnit: 'mmol/L' });
    assert.equal((await ask(maria, 'My sugar is 12')).body.urgent, false);
  });

  test('a cut-off reply says so, and a failed one is refused with its reason', async () => {
    const maria = await server.signUp();
    model.next = async () => ({ text: 'You can', cutOff: true });
    assert.match((await ask(maria, 'Hello')).body.text, /^You can\n\nThis answer was cut off/);
    model.next = () => Promise.reject(new ModelFailure('assistant_slow', 'no reply in time'));
    const { status, body } = await ask(maria, 'Hello');
    assert.deepEqual([status, body.code], [504, 'assistant_slow']);
  });

  test('past the hourly limit, questions are refused and emergencies still answered', async () => {
    const maria = await server.signUp();
    const { limit } = ASSISTANT_LIMITS.questions;
    const answers = await Promise.all(Array.from({ length: limit + 1 }, () => ask(maria, 'Hi')));
    assert.equal(answers.filter(({ status }) => status === 429).length, 1);
    assert.equal((await ask(maria, 'I cannot breathe')).body.urgent, true);
  });

  test('an empty or overlong question is refused, and so is anyone but a patient', async () => {
    const maria = await server.signUp();
    const tooLong = 'a'.repeat(ASSISTANT_LIMITS.questionLength + 1);
    assert.equal((await ask(maria, '  ')).status, 422);
    assert.equal((await ask(maria, tooLong)).status, 422);
    assert.equal((await ask(maria, '', { messages: [] })).status, 422);
    assert.equal((await ask(server.nobody, 'Hello')).status, 401);
    assert.equal((await ask(await server.signUp({ role: 'doctor' }), 'Hello')).status, 403);
  });
});

describe('with no model', () => {
  const server = useTestServer();

  test('a question gets an honest notice, and an emergency its reply', async () => {
    const maria = await server.signUp();
    const { body } = await ask(maria, 'What is metformin for?');
    assert.match(body.text, /no AI model is set up/);
    assert.equal((await ask(maria, 'My wife has collapsed')).body.urgent, true);
  });
});
