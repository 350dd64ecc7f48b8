import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { METFORMIN, phoneWith, pressing } from './support/treatment';

const choose = ({ page }, name) => page.getByRole('radio', { name, exact: true }).click();
const stored = ({ page }, entity) =>
  page.evaluate(
    name => daykeel.services.session.state.getState().account.records.list(name),
    entity,
  );

async function openEditor(world, time = '07:00') {
  const phone = await phoneWith(world, time, []);
  await phone.button('Add medicine').click();
  return phone;
}

async function openMedicine(phone, name) {
  await phone.openTab('Medicines');
  await phone.button(new RegExp(`^${name}`)).click();
}

test('a twice-daily medicine takes five taps from Today, a suggestion included', async ({
  world,
}) => {
  const phone = await phoneWith(world, '07:00', [
    { name: 'Ramipril', strength: '', times: ['12:00'] },
  ]);
  const { page, button, text } = phone;
  await page.evaluate(() => addEventListener('pointerup', () => performance.mark('tap'), true));

  await phone.openTab('Medicines');
  await button('Add').click();
  await expect(phone.field('Name')).toBeFocused();
  await page.keyboard.type('metfromin');
  await button('Metformin 500 mg').click();
  await choose(phone, 'Twice');
  await expect(text('1 tablet every day at 08:00 and 20:00')).toBeInViewport();
  await expect(text('Next reminder today at 08:00')).toBeInViewport();
  await button('Save medicine').click();

  expect(await page.evaluate(() => performance.getEntriesByName('tap').length)).toBe(5);
  await phone.openTab('Today');
  await expect(button(/^Take Metformin, 500 mg, due (08|20):00$/)).toHaveCount(2);
  expect(await stored(phone, 'medicine')).toContainEqual(
    expect.objectContaining({ name: 'Metformin', strength: '500 mg', rxcui: '861007' }),
  );
});

test('a time already past asks whether it was taken, and Yes records it at that time', async ({
  world,
}) => {
  const phone = await openEditor(world, '15:00');
  await phone.field('Name').fill('Metformin');
  await phone.button('Metformin 500 mg').waitFor();
  await choose(phone, 'Twice');
  await expect(phone.button('Metformin 500 mg')).toBeHidden();
  await phone.button('Save medicine').click();

  await expect(phone.text('Already taken today?')).toBeVisible();
  await expect(phone.button(/missed/)).toBeHidden();
  await phone.button('Yes, I took Metformin, due 08:00').click();
  await expect(phone.page.getByRole('group', { name: '08:00' })).toContainText('Taken08:00');
});

test('offline, recent suggestions are still offered and any name can be saved', async ({
  world,
}) => {
  const phone = await openEditor(world);
  await phone.field('Name').fill('lisinopril');
  await phone.button('Lisinopril 5 mg').waitFor();
  await phone.flip({ offline: true });
  await phone.field('Name').fill('lisin 40');
  await expect(phone.button(/^Lisinopril/)).toHaveText(['Lisinopril 40 mg']);

  await phone.field('Name').fill('Herbal drops');
  await phone.button('Save medicine').click();
  await expect(phone.button('Take Herbal drops, due 08:00')).toBeVisible();
});

test('problems stand beside their fields, and leaving asks first', async ({ world }) => {
  const phone = await openEditor(world);
  const { button, field, text, page } = phone;
  await field('Dose').fill('1,000');
  await button('Make it weekly').click();
  await expect(text('Once a week, on Thursday at 08:00')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await button('Save medicine').click();

  for (const problem of ['Fill this in', /could be read two ways/, 'Choose at least one day'])
    await expect(text(problem)).toBeVisible();
  await button('Back').click();
  await button('Keep editing').click();
  await expect(field('Dose')).toHaveValue('1,000');
  expect(await stored(phone, 'medicine')).toEqual([]);

  await field('Name').fill('Methotrexate');
  await field('Dose').fill('0,5');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await expect(text(/^Next reminder on Monday,? 11 January at 08:00$/)).toBeVisible();
  await button('Save medicine').click();
  await expect(text(/^Next: Methotrexate, Mon,? 11 Jan 08:00$/)).toBeVisible();
});

test('a taper from 1 February shows 20 on the 8th and nothing on the 22nd', async ({ world }) => {
  const phone = await openEditor(world);
  const { button, field, text } = phone;
  await field('Name').fill('Prednisone');
  await field('Name').press('Enter');
  await button(/^Unit/).click();
  for (const name of ['mg', 'Other', 'Tapering']) await choose(phone, name);
  await button('Add a step').click();
  for (const [step, amount] of ['30', '20', '10'].entries())
    await field(`Step ${step + 1} dose`).fill(amount);
  await pressing(/^Starts today/, /^Start date/)(phone);
  await phone.pick('2027-02-01');
  await pressing('Done', 'Save medicine')(phone);

  await world.setTime('07:00', '2027-02-08');
  await expect(button('Prednisone 20 mg')).toBeVisible();
  await world.setTime('07:00', '2027-02-22');
  await expect(text('Nothing is scheduled for this day')).toBeVisible();
});

test('moving a time that was taken adds no dose to the day', async ({ world }) => {
  const phone = await phoneWith(world, '08:05', [METFORMIN]);
  await phone.button(/^Take Metformin.*08:00/).click();
  await openMedicine(phone, 'Metformin');
  await pressing('Edit', 'Change the time 08:00')(phone);
  await phone.pick('09:00');
  await phone.button('Save medicine').click();
  await expect(phone.text('Next dose: Today 20:00')).toBeVisible();
  await expect(phone.text('1 tablet every day at 09:00 and 20:00')).toBeVisible();
  await expect(phone.button(/^Thursday,? 7 January, 1 of 2 taken/)).toBeVisible();
});

test('the supply falls with a dose, warns when low and is refilled in one step', async ({
  world,
}) => {
  const phone = await openEditor(world);
  const { button, field, text } = phone;
  await phone.page.getByRole('switch', { name: 'Track supply' }).click();
  await field('How much you have now').fill('4');
  await field('One refill adds').fill('30');
  await field('Name').fill('Ramipril');
  await pressing(
    'Save medicine',
    /^Take Ramipril/,
    /^Ramipril is running low 3 tablets left/,
  )(phone);
  await expect(text(/^Running low · Runs out Mon,? 11 Jan$/)).toBeVisible();

  await button('Refill: add 30 tablets').click();
  await expect(text('33 tablets left')).toBeVisible();
  await pressing('Edit', 'Save medicine')(phone);
  await expect(text('33 tablets left')).toBeVisible();
  expect(await stored(phone, 'stock_change')).toHaveLength(2);
});

test('a photo is shown on the dose row of another device, and a refused camera has a fix', async ({
  world,
}) => {
  const phone = await openEditor(world);
  await phone.flip({ cameraAllowed: false });
  await pressing('Photo', 'Take a photo')(phone);
  await expect(phone.button(/Open settings/)).toBeVisible();

  const buffer = await sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Choose from the gallery').click();
  await (await chooser).setFiles({ name: 'box.jpg', mimeType: 'image/jpeg', buffer });
  await phone.button('Change the photo').waitFor();
  await phone.field('Name').fill('Ramipril');
  const uploaded = phone.page.waitForResponse(/\/photos\//);
  await phone.button('Save medicine').click();
  await uploaded;
  await phone.sync();

  const tablet = await world.phone(await world.server.signUp({ email: phone.patient.email }));
  await expect(tablet.button(/^Ramipril/).locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a medicine can be paused, resumed and deleted, and its history outlives it', async ({
  world,
}) => {
  const phone = await phoneWith(world, '08:05', [METFORMIN]);
  const { button, text } = phone;
  await button(/^Take Metformin.*08:00/).click();
  await openMedicine(phone, 'Metformin');
  await button(/^Pause/).click();
  await expect(text('Paused')).toBeVisible();
  await expect(text(/^Next dose/)).toBeHidden();
  await button('Resume').click();
  await expect(text('Next dose: Today 20:00')).toBeVisible();

  await pressing(/^Delete medicine/, 'Undo', /^Metformin/, /^Delete medicine/)(phone);
  await expect(text('No medicines yet')).toBeVisible();
  await pressing(/^Deleted medicines/, /^Metformin/)(phone);
  await expect(button(/^Today 08:00 Taken/)).toBeVisible();
});

test('an activity reminder is added, listed on Today and deleted', async ({ world }) => {
  const phone = await phoneWith(world, '07:00', []);
  await phone.openTab('Medicines');
  await phone.button(/^Add a reminder/).click();
  for (const name of ['Activity', 'Go for a walk']) await choose(phone, name);
  await phone.button('Save reminder').click();
  await phone.openTab('Today');
  await expect(phone.button('Done: Go for a walk, due 08:00')).toBeVisible();

  await openMedicine(phone, 'Go for a walk');
  await phone.button('Delete reminder').click();
  await expect(phone.text('Go for a walk deleted')).toBeVisible();
  await expect(phone.button(/^Go for a walk/)).toBeHidden();
});
