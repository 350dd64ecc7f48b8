import { ModelFailure } from '../../server/src/assistant/model-failure';
import { fakeAssistantModel, FIXED_REPLY } from '../fakes/assistant-model';
import { expect, test } from './support/fixtures';

const model = fakeAssistantModel();
test.use({ serverOptions: { ports: { assistantModel: model } } });

async function start(world, days = 0) {
  const me = await world.server.signUp();
  if (days) await world.seed(me, days);
  const phone = await world.phone(me);
  await phone.openTab('Assistant');
  const input = phone.field('Your question');
  async function ask(question) {
    await input.fill(question);
    await phone.button('Send').click();
  }
  return { phone, input, ask };
}

test('a question waits, is answered as plain text, and stays until cleared', async ({ world }) => {
  const { phone, ask } = await start(world);
  const text = '<img src="x"> ![a](x) [b](x)';
  let release;
  const held = new Promise(resolve => (release = resolve));
  model.next = () => held;
  await ask('What is a statin?');
  await expect(phone.text('Writing an answer')).toBeVisible();
  release({ text, cutOff: false });
  await expect(phone.text(text)).toBeVisible();
  await expect(phone.text(/Contact your clinician/)).toBeVisible();
  await phone.button('Copy').click();
  await expect(phone.text('Copied').first()).toBeVisible();

  await phone.restart();
  await phone.openTab('Assistant');
  await expect(phone.text(text)).toBeVisible();
  await phone.button('Clear chat').click();
  await expect(phone.text(text)).toBeHidden();
  await phone.button('Undo').click();
  await expect(phone.text(text)).toBeVisible();
});

test('a failure says why and keeps the draft for another try', async ({ world }) => {
  const { phone, input, ask } = await start(world);
  model.next = () => Promise.reject(new ModelFailure('assistant_slow', 'no reply in time'));
  await ask('What is a statin?');
  await expect(phone.text('The assistant took too long to answer.')).toBeVisible();
  await expect(input).toHaveValue('What is a statin?');
  await phone.button('Try again').click();
  await expect(phone.text(FIXED_REPLY)).toBeVisible();
  await expect(input).toHaveValue('');
});

test('offline, Send is disabled while the urgent advice and the records still work', async ({
  world,
}) => {
  const { phone, input } = await start(world, 1);
  await phone.flip({ offline: true });
  await input.fill('no chest pain');
  await expect(phone.button('Send')).toBeDisabled();
  await expect(phone.text(/^You are offline/)).toBeVisible();
  await input.fill('Mein Mann bekommt keine Luft');
  await expect(phone.text('Seek emergency care now')).toBeVisible();

  await phone.button('When is my next dose?').click();
  await expect(phone.text(/Today 08:00 · Metformin/)).toBeVisible();
});

test('records reach the model only while the patient allows it', async ({ world }) => {
  const { phone, ask } = await start(world, 1);
  async function promptAfter(question) {
    const text = `About: ${question}`;
    model.next = async () => ({ text, cutOff: false });
    await ask(question);
    await expect(phone.text(text)).toBeInViewport();
    return JSON.stringify(model.prompts.at(-1));
  }
  async function flipSharing() {
    await phone.button('What the assistant sees').click();
    await phone.page.getByRole('switch', { name: /^Use my medicines/ }).click();
    await phone.button('Close').click();
  }

  await phone.button('When is my next dose?').click();
  expect(await promptAfter('First')).not.toContain('Metformin');
  await flipSharing();
  expect(await promptAfter('Second')).toContain('Metformin');
  await flipSharing();
  expect(await promptAfter('Third')).not.toMatch(/Metformin|Second/);

  await phone.openTab('Today');
  await phone.openTab('Assistant');
  await expect(phone.text('About: Third')).toBeInViewport();
  await phone.restart();
  await phone.openTab('Assistant');
  await expect(phone.text('About: Third')).toBeInViewport();
});

test('VoiceOver speaks the urgent advice above a draft', async ({ world }) => {
  const phone = await world.phone(await world.server.signUp(), { switches: { os: 'ios' } });
  await phone.openTab('Assistant');
  await phone.field('Your question').fill('My chest hurts');
  await expect
    .poll(() => phone.page.evaluate(() => daykeel.phone.standIns.device.spoken.join()))
    .toContain('Seek emergency care now');
});
