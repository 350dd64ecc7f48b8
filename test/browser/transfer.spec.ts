import { linkedPair } from '../support/care-team';
import { importFile, readingsOf } from '../transfer/requests';
import { expect, test } from './support/fixtures';
import { chooseFile, openExport, openImport, previewDiary, sharedFile } from './support/transfer';

const SENSOR_FILE = [
  'Timestamp,Event Type,Glucose Value (mg/dL)',
  '1961-04-12 08:00:00,EGV,140',
  '1961-04-12 08:05:00,EGV,Low',
].join('\n');

test('a diary is asked about, previewed, imported once and undone', async ({ world }) => {
  const patient = await world.server.signUp();
  const phone = await world.phone(patient);
  await openImport(phone);
  await previewDiary(phone);
  for (const text of ['4 Jan 2027 – 5 Jan 2027', 'Read as kg', 'Systolic must exceed diastolic']) {
    await expect(phone.text(text)).toBeVisible();
  }
  expect(await readingsOf(patient)).toEqual([]);

  await phone.button('Add 6 readings').click();
  await expect(phone.text('6 readings added')).toBeVisible();
  await phone.button('Close').click();
  await previewDiary(phone);
  await expect(phone.text('There is nothing new in this file')).toBeVisible();

  await phone.button('Close').click();
  await phone.button(/^Undo the import of/).click();
  await phone.button('Remove the readings').click();
  await expect(phone.text('The import was undone')).toBeVisible();
  expect(await readingsOf(patient)).toEqual([]);
});

test('imported readings show on the chart of their own week, however long ago', async ({
  world,
}) => {
  const phone = await world.phone(await world.server.signUp());
  await openImport(phone);
  await chooseFile(phone, SENSOR_FILE);
  await phone.button('Add 2 readings').click();
  await phone.button('See the chart').click();
  await expect(phone.text('Average of 2 readings')).toBeVisible();
  await expect(phone.text('10 Apr – 16 Apr 1961')).toBeVisible();
});

test('readings, doses and the whole record are shared as files', async ({ world }) => {
  const patient = await world.server.signUp();
  await importFile(patient, SENSOR_FILE);
  const phone = await world.phone(patient);
  await openExport(phone);
  expect((await sharedFile(phone, 'Share readings')).text).toContain('1961-04-12,08:05:00');
  expect((await sharedFile(phone, 'Share doses')).name).toBe('Daykeel_doses_2027-01-07.csv');
  expect(JSON.parse((await sharedFile(phone, 'Share whole record')).text).entry).toHaveLength(3);
  await phone.page.getByRole('radio', { name: 'Past year' }).click();
  expect((await sharedFile(phone, 'Share readings')).text).not.toContain('1961');
});

test('both sides share a report as a PDF, and are told when they are offline', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server);
  const [own, doctors] = [await world.phone(patient), await world.phone(member)];
  await own.openTab('Charts');
  // The notice that a doctor has joined lies over the button.
  await own.button('Reports').press('Enter');
  await doctors.button(/Maria Lopez/).click();
  await doctors.text('Reports').click();
  for (const phone of [own, doctors]) {
    const { name, text } = await sharedFile(phone, 'Share as PDF');
    expect(name).toBe('Daykeel_2027-01-04_2027-01-10.pdf');
    expect(text.slice(0, 5)).toBe('%PDF-');
  }
  await own.flip({ offline: true });
  await own.button('Share as PDF').click();
  await expect(own.text('You are offline. Connect to the internet for this.')).toBeVisible();
});
