import { scale } from '../../dev/displays/drawn-devices';
import { photograph } from '../../dev/displays/photograph';
import { answerScansWith, openScanner, photographDevice } from './scan-steps';
import { expect, test } from './support/fixtures';

const FAILURE = "Couldn't read the numbers, enter them manually.";

async function atScanner(world, options?) {
  const patient = await world.server.signUp();
  const phone = await world.phone(patient, options);
  await openScanner(phone);
  async function saved(type: string) {
    await phone.sync();
    return (await patient.get(`/patients/${patient.id}/readings?type=${type}`)).body.items;
  }
  return { patient, phone, saved };
}

test('acceptance 6: a photo of 128/82 pulse 70 fills the fields, and is saved only on Confirm', async ({
  world,
}) => {
  const { patient, phone, saved } = await atScanner(world);
  await phone.button('Take photo').click();

  await expect(phone.field('Systolic')).toHaveValue('128');
  await expect(phone.field('Diastolic')).toHaveValue('82');
  await expect(phone.field('Pulse')).toHaveValue('70');
  expect(await saved('bp')).toEqual([]);

  await phone.button('Confirm and save').click();
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  const pressures = await saved('bp');
  expect(pressures).toMatchObject([{ value1: 128, value2: 82, source: 'photo' }]);
  expect(await saved('pulse')).toMatchObject([{ value1: 70, source: 'photo' }]);
  const photo = `/patients/${patient.id}/photos/${pressures[0].photoUri.replace('photo:', '')}`;
  await expect.poll(async () => (await patient.get(photo)).status).toBe(200);
});

test('a meter in mmol/L is saved rightly for someone who uses mg/dL', async ({ world }) => {
  const { phone, saved } = await atScanner(world);
  await photographDevice(phone, 'Glucose', 'Glucose meter, mmol/L');

  await expect(phone.field('Glucose')).toHaveValue('6.4');
  await expect(phone.page.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
  await phone.button('Confirm and save').click();
  await expect(phone.text('Reading saved')).toBeVisible();
  expect(await saved('glucose')).toMatchObject([{ value1: 115, unit: 'mg/dL' }]);
});

test("a gallery photo's number and unit can both be corrected", async ({ world }) => {
  const { phone, saved } = await atScanner(world);
  await phone.page.getByRole('radio', { name: 'Weight' }).click();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Gallery').click();
  const buffer = await photograph(scale('104.5', 'kg'));
  await (await chooser).setFiles({ name: 'scale.jpg', mimeType: 'image/jpeg', buffer });

  await expect(phone.field('Weight')).toHaveValue('104.5');
  await phone.field('Weight').fill('110');
  await phone.page.getByRole('radio', { name: 'lb' }).click();
  await phone.button('Confirm and save').click();
  await expect(phone.text('Reading saved')).toBeVisible();
  expect(await saved('weight')).toMatchObject([{ value1: 49.9, source: 'photo' }]);
});

test('a doubtful field is marked until it is changed', async ({ world }) => {
  const { phone } = await atScanner(world);
  await answerScansWith(phone, { fieldConfidence: { value1: 1, value2: 1, pulse: 0.6 } });
  await phone.button('Take photo').click();

  await expect(phone.text('This photo was hard to read')).toBeVisible();
  await expect(phone.text('Check this')).toHaveCount(1);
  await phone.field('Pulse').fill('78');
  await expect(phone.text('Check this')).toHaveCount(0);
});

test('a meter showing HI fills nothing in, and Retake reads the next photo', async ({ world }) => {
  const { phone } = await atScanner(world);
  await photographDevice(phone, 'Glucose', 'Glucose meter showing HI');
  await expect(phone.text(FAILURE)).toBeVisible();
  await expect(phone.text('If your meter shows HI or LO')).toBeVisible();
  await expect(phone.field('Glucose')).toHaveValue('');

  await phone.button('Retake').click();
  await photographDevice(phone, 'Glucose', 'Glucose meter, mg/dL');
  await expect(phone.field('Glucose')).toHaveValue('112');
});

test('when no answer comes, the numbers can be typed beside the photo', async ({ world }) => {
  const { phone, saved } = await atScanner(world);
  await phone.page.route('**/readings/scan?*', () => undefined);
  await phone.page.evaluate(() =>
    daykeel.services.api.interceptors.request.use(request =>
      request.url === '/readings/scan' ? { ...request, timeout: 100 } : request,
    ),
  );
  await photographDevice(phone, 'Weight', 'Scale');

  await expect(phone.text(FAILURE)).toBeVisible();
  await expect(phone.text(/took too long/)).toBeVisible();
  await phone.field('Weight').fill('78.4');
  await phone.button('Save reading').click();
  await expect(phone.text('Reading saved')).toBeVisible();
  expect(await saved('weight')).toMatchObject([{ value1: 78.4, source: 'manual' }]);
});

test('offline, scanning says that it needs a connection and leads to typing', async ({ world }) => {
  const { phone } = await atScanner(world);
  await phone.flip({ offline: true });
  await expect(phone.text('Scanning needs a connection')).toBeVisible();
  await phone.button('Enter manually').click();
  await expect(phone.field('Systolic')).toBeVisible();
});

test('a denied camera offers settings and typing, and starts once allowed', async ({ world }) => {
  const { phone } = await atScanner(world, { switches: { cameraAllowed: false } });
  await expect(phone.text('Camera access is off')).toBeVisible();
  await expect(phone.button('Enter manually')).toBeVisible();

  await phone.button('Open settings').click();
  await phone.flip({ foreground: false, cameraAllowed: true });
  await phone.flip({ foreground: true });
  await expect(phone.button('Take photo')).toBeVisible();
});
