import { DAY } from '@daykeel/domain';
import { aReading } from '../support/changes';
import { syncDevice } from '../support/sync-device';
import { at, expect, test } from './support/fixtures';

async function start(world, { profile = {}, stored = [] } = {}) {
  const me = await world.server.signUp();
  const user = (await me.patch('/account', profile)).body;
  await syncDevice(me, 'Europe/Berlin').store(stored);
  const phone = await world.phone({ ...me, user });
  const choose = name => phone.page.getByRole('radio', { name, exact: true }).click();
  return {
    phone,
    choose,
    async log(measure, typed = '') {
      await phone.button('Log a reading').click();
      await choose(measure);
      await phone.page.keyboard.type(typed);
    },
    save: () => phone.button('Save reading').click(),
    async onServer(type) {
      await phone.sync();
      return (await me.get(`/patients/${me.id}/readings?type=${type}`)).body.items;
    },
  };
}

test('a blood pressure takes two taps from Today, and a double tap saves it once', async ({
  world,
}) => {
  const { phone, onServer } = await start(world);
  await expect(phone.text('No readings yet')).toBeVisible();

  await phone.button('Log a reading').click();
  await expect(phone.field('Systolic')).toBeFocused();
  await phone.page.keyboard.type('1288270');
  await expect(phone.text('Within your safe range')).toBeVisible();
  await phone.button('Save reading').evaluate(button => [button.click(), button.click()]);

  await expect(phone.button(/128\/82 mmHg/)).toBeVisible();
  expect(await onServer('bp')).toMatchObject([{ value1: 128, value2: 82, source: 'manual' }]);
  expect(await onServer('pulse')).toMatchObject([{ value1: 70 }]);
});

test('acceptance 4: a blood pressure of 120/130 is blocked', async ({ world }) => {
  const { phone, save, onServer } = await start(world);
  await phone.button('Log a reading').click();
  await phone.field('Systolic').fill('120');
  await phone.field('Diastolic').fill('130');
  await save();
  await expect(phone.text('Systolic must exceed diastolic')).toBeVisible();
  expect(await onServer('bp')).toEqual([]);

  await phone.field('Diastolic').fill('80');
  await expect(phone.text('Systolic must exceed diastolic')).toBeHidden();
});

test('every other measure is typed in the patient’s units', async ({ world }) => {
  const profile = { glucoseUnit: 'mmol/L', weightUnit: 'lb', temperatureUnit: '°F' };
  const { phone, log, save, onServer } = await start(world, { profile });
  const entries = [
    ['Glucose', '12,8', /High.*12.8 mmol/, 'glucose', 231],
    ['Weight', '180.4', /180.4 lb/, 'weight', 81.83],
    ['Pulse', '145', /High.*145 bpm/, 'pulse', 145],
    ['Heart rate', '146', /^146 bpm/, 'heart_rate', 146],
    ['Steps', '8,500', /8,500 steps/, 'steps', 8500],
    ['Oxygen', '97', /97 %/, 'spo2', 97],
    ['Temperature', '98.6', /98.6 °F/, 'temperature', 37],
  ];
  for (const [measure, typed, tile, type, value1] of entries) {
    await log(measure, typed);
    await save();
    await expect(phone.button(tile)).toBeVisible();
    expect(await onServer(type)).toMatchObject([{ value1 }]);
  }

  await log('Sleep');
  await phone.button(/^Woke up/).click();
  await phone.pick('06:05');
  await save();
  await expect(phone.button(/7 h 05 min/)).toBeVisible();
});

test('a reading takes a meal tag, a note and any time but a future one', async ({ world }) => {
  const { phone, log, choose, save, onServer } = await start(world);
  await log('Glucose', '104');
  await phone.button(/^Meal/).click();
  await choose('Fasting');
  await phone.button(/^Note/).click();
  await phone.field('Note').fill('Before the walk');
  await phone.button('Done').click();
  for (const date of ['2027-01-07', '2027-01-06']) {
    await phone.button(/^Time/).click();
    await phone.pick(date);
    await phone.pick('09:30');
    await expect(phone.text('This time is in the future')).toHaveCount(date.endsWith('7') ? 1 : 0);
    await save();
  }
  await expect(phone.button(/104 mg\/dL.*Yesterday/)).toBeVisible();
  expect(await onServer('glucose')).toMatchObject([
    { mealTag: 'fasting', note: 'Before the walk', takenAt: '2027-01-06T08:30:00.000Z' },
  ]);
});

test('an urgent value gets advice offline, and so does one beyond the bounds', async ({
  world,
}) => {
  const { phone, log, save } = await start(world);
  await phone.flip({ offline: true });
  await log('Glucose', '650');
  await save();
  await expect(phone.text('Glucose must be between 20 and 600 mg/dL')).toBeVisible();
  await expect(phone.text('If that is what the device shows')).toBeVisible();

  await phone.field('Glucose').fill('48');
  await save();
  await expect(phone.text('This glucose is very low')).toBeVisible();
  await expect(phone.text(/not watching it live/)).toBeVisible();
  await phone.button('I understand').click();
  await expect(phone.button(/Low.*48 mg\/dL/)).toBeVisible();

  await phone.button('Undo').click();
  await expect(phone.text('No readings yet')).toBeVisible();
});

test('a pressure may be typed as it is written, with a stroke and a space', async ({ world }) => {
  const { phone, save, onServer } = await start(world);
  await phone.button('Log a reading').click();
  await expect(phone.field('Systolic')).toBeFocused();
  await phone.page.keyboard.type('120/80 65');
  await save();
  await expect(phone.button(/^In range.*120\/80 mmHg/)).toBeVisible();
  expect(await onServer('pulse')).toMatchObject([{ value1: 65 }]);
});

test('a number in the other unit leads to Settings, and is kept meanwhile', async ({ world }) => {
  const { phone, log, choose, save, onServer } = await start(world);
  await log('Glucose', '5,6');
  await save();
  await phone.button(/^Does your device show mmol\/L/).click();
  await phone.button(/^Glucose/).click();
  await choose('mmol/L');
  await phone.button('Back').click();
  await expect(phone.text('Within your safe range')).toBeVisible();
  await save();
  await expect(phone.text('Reading saved')).toBeVisible();
  expect(await onServer('glucose')).toMatchObject([{ value1: 101 }]);
});

test('a tile on Today opens the chart at its reading, however old', async ({ world }) => {
  const stored = [aReading(at('06:30', '2026-11-03'), { type: 'weight', unit: 'kg', value1: 80 })];
  const { phone } = await start(world, { stored });
  await phone.button(/^80.0 kg/).click();
  await expect(phone.page.getByRole('img', { name: /^Weight chart, 2 Nov/ })).toBeVisible();
});

test('typed numbers survive a change of measure, and leaving asks first', async ({ world }) => {
  const { phone, log, choose } = await start(world);
  await log('Weight', '81.5');
  await choose('Glucose');
  await expect(phone.field('Glucose')).toHaveValue('');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await choose('Weight');
  await expect(phone.field('Weight')).toHaveValue('81.5');
});

test('the history filters, edits, deletes and undoes', async ({ world }) => {
  const weight = aReading(at('06:30'), { type: 'weight', unit: 'kg', value1: 80 });
  const stored = [aReading(at('06:00'), { value1: 100 }), weight];
  const { phone, choose, save, onServer } = await start(world, { stored });
  await phone.button('All readings').click();
  await expect(phone.button(/Typed/)).toHaveCount(2);
  await choose('Glucose');
  await expect(phone.button(/Typed/)).toHaveCount(1);

  await phone.button(/^100 mg\/dL/).click();
  await phone.button('Edit').click();
  await phone.field('Glucose').fill('250');
  await save();
  await phone.button(/^250 mg\/dL.*High/).click();
  await phone.button('Delete').click();
  await expect(phone.text('No readings yet')).toBeVisible();
  expect(await onServer('glucose')).toEqual([]);

  await phone.button('Undo').click();
  await expect(phone.button(/^250 mg\/dL/)).toBeVisible();
  expect(await onServer('glucose')).toMatchObject([{ id: stored[0].record.id, flag: 'high' }]);
});

test('the history reaches old days by scrolling and by date', async ({ world }) => {
  const stored = Array.from({ length: 60 }, (_, day) =>
    aReading(at('06:00') - day * DAY, { value1: 100 + day }),
  );
  const { phone } = await start(world, { stored });
  await phone.button('All readings').click();
  await phone.button(/^100 mg\/dL/).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.button(/^159 mg\/dL/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await phone.button('Go to a date').click();
  await phone.pick('2026-12-08');
  await expect(phone.button(/^130 mg\/dL/)).toBeInViewport();
  await expect(phone.button(/^129 mg\/dL/)).toHaveCount(0);
});
