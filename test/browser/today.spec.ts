import { toIso } from '@daykeel/domain';
import { at, expect, test } from './support/fixtures';
import { IBUPROFEN, METFORMIN, phoneWith, RAMIPRIL } from './support/treatment';

const TAKE_METFORMIN = 'Take Metformin, 500 mg, due 08:00';

const group = ({ page }, name) => page.getByRole('group', { name, exact: true });
const lastSpoken = ({ page }) => page.evaluate(() => daykeel.phone.standIns.device.spoken.at(-1));
const groupNames = ({ page }) =>
  page
    .getByRole('group', { name: /\d\d:\d\d$/ })
    .evaluateAll(groups => groups.map(({ ariaLabel }) => ariaLabel));

const topsOf = rows =>
  rows.evaluateAll(all => all.map(row => Math.round(row.getBoundingClientRect().top)));

/** Today's answers, as the server has them. */
async function answers(phone) {
  await phone.sync();
  const { id, get } = phone.patient;
  const { body } = await get(
    `/patients/${id}/occurrences?from=${toIso(at('00:00'))}&to=${toIso(at('23:59'))}`,
  );
  return body.items.filter(({ actedAt }) => actedAt);
}

test('acceptance 1: a new patient sees "No medicines yet" and no readings', async ({ world }) => {
  const { text } = await phoneWith(world, '07:00', []);
  await expect(text('No medicines yet')).toBeVisible();
  await expect(text('No readings yet')).toBeVisible();
});

test('acceptance 3: a dose is missed at 10:01, and counts once recorded as taken at 09:00', async ({
  world,
}) => {
  const phone = await phoneWith(world, '09:58', [METFORMIN]);
  const { button, text } = phone;
  await expect(button(TAKE_METFORMIN)).toBeVisible();

  await world.setTime('10:01');
  await expect(button(TAKE_METFORMIN)).toBeHidden();
  await expect(button(/^Last 7 days: 0%/)).toBeVisible();
  await button(/1 missed dose today/).click();
  await button(/^Record as taken: Metformin/).click();
  await expect(text('Next dose: Today 20:00')).toBeVisible();

  await button(/^Time/).click();
  await phone.pick('11:00');
  await expect(text('This time is in the future')).toBeVisible();
  await expect(button('Record as taken')).toBeDisabled();
  await button(/^Day/).click();
  await phone.pick('2027-01-06');
  await expect(text(/no more than 12 hours before/)).toBeVisible();

  await button(/^Day/).click();
  await phone.pick('2027-01-07');
  await button(/^Time/).click();
  await phone.pick('09:00');
  await button('Record as taken').click();
  await button('Done').click();

  await expect(button(/^Last 7 days: 100%/)).toBeVisible();
  expect(await answers(phone)).toMatchObject([
    { status: 'taken', actedAt: toIso(at('09:00')), lateRecorded: true },
  ]);
});

test('a double tap on Take records one dose, which is spoken and can be undone', async ({
  world,
}) => {
  const phone = await phoneWith(world, '08:05', [METFORMIN]);
  await phone.button(TAKE_METFORMIN).dblclick();
  await expect(phone.page.getByRole('img', { name: 'Doses taken: 1 of 2' })).toBeVisible();
  expect(await lastSpoken(phone)).toBe('Metformin taken');
  expect(await answers(phone)).toMatchObject([{ status: 'taken', lateRecorded: false }]);

  await phone.button(/^Undo Metformin/).click();
  await expect(phone.button(TAKE_METFORMIN)).toBeVisible();
  expect(await answers(phone)).toEqual([]);
});

for (const [look, options] of Object.entries({
  'at normal size': {},
  'on a small phone': { viewport: { width: 320, height: 1400 } },
  'in large text': { viewport: { width: 320, height: 2600 }, switches: { textScale: 2 } },
})) {
  test(`no answer moves a row, ${look}`, async ({ world }) => {
    const early = { name: 'Levothyroxine', strength: '50 mcg', times: ['06:00'] };
    const { page, button, text } = await phoneWith(
      world,
      '08:05',
      [METFORMIN, RAMIPRIL, early],
      options,
    );
    const places = () => topsOf(button(/^(Metformin|Ramipril|Levothyroxine)/));
    await text('Due now').waitFor();
    await page.evaluate(() => document.fonts.ready);
    const before = await places();
    expect(before).toHaveLength(4);

    for (const name of [
      /^Snooze/,
      TAKE_METFORMIN,
      /^Undo Metformin/,
      TAKE_METFORMIN,
      /^Skip Levo/,
      /^Skip Ramipril/,
    ]) {
      await button(name).click();
      await expect(button(name)).toBeHidden();
      expect(await places(), `after ${name}`).toEqual(before);
    }
  });
}

const TALL = { viewport: { width: 320, height: 1800 } };

test('a Take that concerns an earlier row leaves its own in place', async ({ world }) => {
  const treatment = [{ ...METFORMIN, times: ['08:00', '09:30'] }];
  const phone = await phoneWith(world, '09:35', treatment, TALL);
  const places = () => topsOf(phone.button(/^Metformin/));
  const take = phone.button(/^Take Metformin.*09:30/);
  await take.hover();
  const before = await places();
  await take.click();
  await expect(take).toBeHidden();
  expect(await places()).toEqual(before);

  await world.setTime('09:36');
  await expect(group(phone, '08:00')).toContainText('Last taken 09:35');
  await phone.button(/^09:30 Metformin/).click();
  const warned = await places();
  await phone.button(/^Undo Metformin/).click();
  await expect(phone.text(/^Last taken/)).toBeHidden();
  expect(await places()).toEqual(warned);
});

test('an Undo that makes a dose missed brings no banner under the finger', async ({ world }) => {
  const phone = await phoneWith(world, '09:50', [METFORMIN], TALL);
  await phone.button(TAKE_METFORMIN).click();
  await world.setTime('10:05');
  await phone.button(/^08:00 Metformin/).click();
  const before = await topsOf(group(phone, '08:00'));
  await phone.button(/^Undo Metformin/).click();
  await expect(phone.button(/^Record as taken/)).toBeVisible();
  expect(await topsOf(group(phone, '08:00'))).toEqual(before);

  await world.setTime('10:06');
  await expect(phone.text('1 missed dose today')).toBeVisible();
});

test('a dose turns missed on screen only once the hand has left it', async ({ world }) => {
  const phone = await phoneWith(world, '09:50', [METFORMIN, RAMIPRIL], TALL);
  const { clock } = world.server;
  const places = () => topsOf(phone.button(/^(Metformin|Ramipril)/));
  clock.set(at('10:00') - 8000);
  await phone.page.evaluate(() => daykeel.phone.clock.follow());
  await phone.text('Due now').click();
  const before = await places();
  while (clock.now() < at('10:00') + 3000) await phone.text('Due now').click({ delay: 500 });
  await phone.button(TAKE_METFORMIN).click();
  expect(await places()).toEqual(before);

  await expect(phone.text('1 missed dose today')).toBeVisible();
  expect(await answers(phone)).toMatchObject([{ status: 'taken', lateRecorded: true }]);
});

test('Take all answers a shared time offline, and the group is folded on the next visit', async ({
  world,
}) => {
  const phone = await phoneWith(world, '08:05', [METFORMIN, RAMIPRIL]);
  await phone.flip({ offline: true });
  await phone.button('Take all due 08:00').click();
  await expect(phone.text('Taken')).toHaveCount(2);
  expect(await groupNames(phone)).toEqual(['08:00', '20:00']);

  await phone.openTab('Medicines');
  await phone.openTab('Today');
  await expect(phone.button(/^08:00 2 medicines Taken/)).toBeVisible();
  expect(await groupNames(phone)).toEqual(['20:00', '08:00']);
  await phone.flip({ offline: false });
  expect(await answers(phone)).toHaveLength(2);
});

test('Take asks first only when the dose is more than two hours away', async ({ world }) => {
  const phone = await phoneWith(world, '06:30', [METFORMIN]);
  await phone.button('Take Metformin, 500 mg, due 20:00').click();
  await expect(phone.text(/^Metformin is not due until 20:00/)).toBeVisible();
  await phone.button('Cancel').click();
  await phone.button(TAKE_METFORMIN).click();
  expect(await answers(phone)).toMatchObject([{ scheduledAt: toIso(at('08:00')) }]);
});

test('a skip can be given a reason, and a take another time', async ({ world }) => {
  const phone = await phoneWith(world, '09:30', [METFORMIN, RAMIPRIL]);
  const { page, button } = phone;
  await button(/^Skip Ramipril/).click();
  await button('Add a reason').click();
  await page.getByRole('radio', { name: 'Side effects' }).click();
  await button('Save').click();

  await button(TAKE_METFORMIN).click();
  await group(phone, '08:00')
    .getByRole('button', { name: /^Metformin/ })
    .click();
  await button('Correct the time').click();
  await button(/^Time/).click();
  await phone.pick('07:45');
  await button('Save').click();

  expect(await answers(phone)).toMatchObject([
    { status: 'taken', actedAt: toIso(at('07:45')) },
    { status: 'skipped', skipReason: 'Side effects' },
  ]);
});

test('a dose that follows a late one says when that was taken', async ({ world }) => {
  const phone = await phoneWith(world, '10:19', [{ ...METFORMIN, times: ['08:30', '12:30'] }]);
  await phone.button(/^Take Metformin.*08:30/).click();
  await expect(group(phone, '12:30')).toContainText('Last taken 10:19');
});

test('an as-needed medicine shows its last dose, and asks before a second straight after', async ({
  world,
}) => {
  const phone = await phoneWith(world, '14:00', [IBUPROFEN]);
  await phone.button('Take Ibuprofen, 400 mg').click();
  await phone.button('Take Ibuprofen, 400 mg').click();
  await phone.button('Cancel').click();
  await world.setTime('20:05');
  await expect(phone.text('Last taken 14:00 (6 h ago)')).toBeVisible();
  await phone.button('Take Ibuprofen, 400 mg').click();
  expect(await answers(phone)).toHaveLength(2);
  await expect(phone.button(/^Last 7 days: —/)).toBeVisible();
});

test('logging a reading completes its task, and an activity is marked done', async ({ world }) => {
  const { button, text, page } = await phoneWith(world, '08:05', [
    { subjectType: 'reading', readingType: 'weight', title: 'Weigh in', times: ['08:00'] },
    { subjectType: 'activity', title: 'Walk', times: ['08:00'] },
  ]);
  await button('Done: Walk, due 08:00').click();
  await button('Log Weigh in, due 08:00').click();
  await page.getByRole('textbox', { name: /^Weight/ }).fill('78,4');
  await button('Save reading').click();
  await expect(button(/^08:00 2 items Done/)).toBeVisible();
  await expect(text('Due now')).toBeHidden();
});

test('at midnight Today rolls over by itself, and keeps the open dose of last night', async ({
  world,
}) => {
  const phone = await phoneWith(world, '23:50', [{ ...RAMIPRIL, times: ['23:00'] }]);
  world.server.clock.set(at('00:00', '2027-01-08') - 1500);
  await phone.page.evaluate(() => daykeel.phone.clock.follow());

  await expect(phone.text(/^Friday,? 8 January$/)).toBeVisible();
  expect(await groupNames(phone)).toEqual(['Yesterday 23:00', '23:00']);
  await group(phone, 'Yesterday 23:00').getByRole('button', { name: /^Take/ }).click();
  expect(await answers(phone)).toMatchObject([{ scheduledAt: toIso(at('23:00')) }]);
  await expect(phone.button(/^Take Ramipril/)).toHaveCount(1);
});

test('another day can be shown, and a later one offers no Take', async ({ world }) => {
  const { button, text } = await phoneWith(world, '07:00', [{ ...RAMIPRIL, since: '2027-01-06' }]);
  await button(/Show another day/).click();
  await button(/^Wednesday,? 6 January, 0 of 1 taken/).click();
  await expect(button(/^Record as taken: Ramipril/)).toBeVisible();
  await button('Back to today').click();

  await button(/Show another day/).click();
  await button(/^Friday,? 8 January/).click();
  await expect(text('Planned')).toBeVisible();
  await expect(button(/^Take/)).toHaveCount(0);
});

test('a Take that cannot be saved says so and leaves the dose due', async ({ world }) => {
  const phone = await phoneWith(world, '08:05', [METFORMIN]);
  await phone.flip({ diskFull: true });
  await phone.button(TAKE_METFORMIN).click();
  await expect(phone.text(/could not be saved on this phone/)).toBeVisible();
  await expect(phone.button(TAKE_METFORMIN)).toBeVisible();
});

test('a save that fails inside a sheet says so in the sheet', async ({ world }) => {
  const phone = await phoneWith(world, '08:05', [METFORMIN]);
  await phone.button(/^Skip Metformin.*08:00/).click();
  await phone.button('Add a reason').click();
  await phone.page.getByRole('radio', { name: 'Side effects' }).click();
  await phone.flip({ diskFull: true });
  await phone.button('Save').click();
  await expect(phone.page.getByRole('dialog')).toContainText('could not be saved on this phone');
});

test('in German at 200% on a small phone, Take and Skip stack and stay whole', async ({
  world,
}) => {
  const medicine = { ...RAMIPRIL, name: 'Candesartancilexetil / Hydrochlorothiazid' };
  const small = { viewport: { width: 320, height: 640 }, switches: { textScale: 2 } };
  const { page, button } = await phoneWith(world, '08:05', [medicine], small);
  const buttons = await Promise.all(
    [/^Take Cande/, /^Skip Cande/].map(name => button(name).elementHandle()),
  );
  await page.evaluate(() => daykeel.showLanguage('de'));
  await page.getByText(/Donnerstag/).waitFor();

  const [take, skip] = await Promise.all(buttons.map(each => each.boundingBox()));
  expect(skip.y).toBeGreaterThanOrEqual(take.y + take.height);
  expect(take.x + take.width).toBeLessThanOrEqual(320);
  for (const each of buttons)
    expect(await each.evaluate(node => node.scrollWidth - node.clientWidth)).toBe(0);
});
