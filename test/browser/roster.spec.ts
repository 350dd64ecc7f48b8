import { PushGateway } from '../../server/src/push/push-gateway';
import { DoseAlerts } from '../../server/src/roster/dose-alerts';
import { aNote, link, linkedPair } from '../support/care-team';
import { aMedicine, aReading, aSchedule } from '../support/changes';
import { syncDevice } from '../support/sync-device';
import { at, expect, test } from './support/fixtures';
import { press } from './support/press';
import { storedText } from './support/stored-text';

test('a doctor reviews the flagged patients with one tap each, and a new flag brings one back', async ({
  world,
}) => {
  const member = await world.server.signUp({ role: 'doctor' });
  const phones = {};
  for (const [displayName, value1] of [
    ['Tomás Rivera', 200],
    ['Ingrid Larsen', 52],
  ] as const) {
    const patient = await world.server.signUp({ displayName });
    await link(patient, member);
    phones[displayName] = syncDevice(patient);
    await phones[displayName].store([aReading(at('06:00'), { value1 })]);
  }
  const doctor = await world.phone(member);
  await doctor.button('Next unreviewed').click();
  await expect(doctor.text('1 low, at 52 mg/dL')).toBeVisible();
  await doctor.button('Reviewed, next').click();
  await expect(doctor.text('1 high, at 200 mg/dL')).toBeVisible();
  await doctor.button('Mark reviewed').click();
  await doctor.button('Back').click();
  await expect(doctor.text('Reviewed')).toHaveCount(2);

  await phones['Tomás Rivera'].store([aReading(at('06:30'), { value1: 230 })]);
  await expect(doctor.button(/Tomás/)).toContainText('2 highs, highest 230 mg/dL');
  await expect(doctor.text('Reviewed')).toHaveCount(1);
  await doctor.field('Search patients').fill('rivera tomas');
  await expect(doctor.button(/mg\/dL/)).toHaveText([/Tomás Rivera/]);
});

test('reviewing from one group stays in that group', async ({ world }) => {
  const { patient, member } = await linkedPair(world.server);
  await syncDevice(patient).store([aReading(at('07:00'), { value1: 250 })]);
  for (const displayName of ['Quiet Ann', 'Quiet Ben']) {
    await link(await world.server.signUp({ displayName }), member);
  }
  const doctor = await world.phone(member);
  await doctor.page.getByRole('checkbox', { name: /Gone quiet/ }).click();
  await press('Next unreviewed', 'Reviewed, next')(doctor);
  await expect(doctor.page.getByRole('heading', { name: 'Quiet Ben' })).toBeVisible();
  await expect(doctor.button('Mark reviewed')).toBeVisible();
});

test('the next patient cannot be marked within the time of a double tap', async ({ world }) => {
  const { member } = await linkedPair(world.server);
  await link(await world.server.signUp({ displayName: 'Quiet Ben' }), member);
  const { button, page } = await world.phone(member);
  await button('Next unreviewed').click();
  await button('Reviewed, next').click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await button('Reviewed, next').click();
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(button('Mark reviewed')).toBeDisabled({ timeout: 200 });
  }).toPass();
  await page.clock.resume();
  await expect(button('Mark reviewed')).toBeEnabled();
});

test('on a Monday, a finding opens the chart of the week that holds it', async ({ world }) => {
  const { patient, member } = await linkedPair(world.server);
  await syncDevice(patient, 'Europe/Berlin').store([aReading(at('07:00'), { value1: 52 })]);
  await world.setTime('08:30', '2027-01-11');
  const doctor = await world.phone(member);
  await doctor.button(/Maria Lopez/).click();
  await doctor.button(/^1 low, at 52/).click();
  await expect(doctor.text(/^4\sJan\s–\s10\sJan$/)).toBeVisible();
});

test('a sent note leads to its patient, and a note to one who has unlinked says why it fails', async ({
  world,
}) => {
  const { patient, member, linkId } = await linkedPair(world.server);
  await member.post('/notes', aNote(patient));
  const doctor = await world.phone(member);
  await doctor.openTab('Notes');
  await press(/^Measure twice a day/, /^Patient.*Maria Lopez/, 'Send note')(doctor);
  await doctor.field('Title').fill('Your pressure');
  await doctor.field('Message').fill('Please call me.');
  await patient.delete(`/links/${linkId}`);
  await doctor.button('Send note').click();
  await expect(doctor.text('You are not linked with this patient')).toBeVisible();
  await expect(doctor.field('Message')).toHaveValue('Please call me.');
});

test('a range typed in the doctor’s units shows in the patient’s, with who set it, until it is reset', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server);
  member.user = (await member.patch('/account', { glucoseUnit: 'mmol/L' })).body;
  const [maria, doctor] = [await world.phone(patient), await world.phone(member)];
  await maria.openTab('Care team');
  await doctor.button(/Maria Lopez/).click();
  await doctor.page.getByRole('radio', { name: 'Care' }).click();
  await doctor.button(/^Glucose/).click();
  await doctor.field('Upper limit').fill('7,8');
  await doctor.button('Save range').click();
  await expect(maria.text('70–141 mg/dL')).toBeVisible();
  await expect(maria.text('Set by Dr. Amara Osei on 7 Jan 2027')).toBeVisible();

  await doctor.button(/^Glucose/).click();
  await doctor.button('Reset to 3.9–10.0 mmol/L').click();
  await expect(maria.text('70–180 mg/dL')).toBeVisible();
});

test('offline, the care side shows its saved copy with its age, for seven days', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server);
  await syncDevice(patient).store([aReading(at('06:00'), { value1: 250 })]);
  const doctor = await world.phone(member);
  await doctor.button(/Maria Lopez/).click();
  await expect(doctor.text('Recent readings')).toBeVisible();
  await doctor.flip({ offline: true });

  await world.setTime('08:00', '2027-01-09');
  await doctor.restart();
  await expect(doctor.text('Saved copy, updated 2 days ago')).toBeVisible();
  await doctor.button(/Maria Lopez/).click();
  await expect(doctor.text('Recent readings')).toBeVisible();

  await world.setTime('08:00', '2027-01-14');
  await expect(doctor.text('This could not be loaded')).toBeVisible();
  await doctor.restart();
  await expect(doctor.text('This could not be loaded')).toBeVisible();
});

test('a note whose reply was lost keeps its text, and sending again delivers it once', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server);
  const doctor = await world.phone(member);
  await doctor.button(/Maria Lopez/).click();
  await doctor.button('Send note').click();
  await doctor.field('Title').fill('Well done');
  await doctor.field('Message').fill('A steady week.');
  await doctor.page.route('**/notes', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await doctor.button('Send note').click();
  await expect(doctor.text(/^No connection/)).toBeVisible();
  await doctor.button('Send note').click();
  await expect(doctor.text('Sent to Maria Lopez')).toBeVisible();
  expect((await patient.get('/notes')).body.items).toHaveLength(1);
});

test('a caregiver who asked is notified of a dose not marked, opens the patient from it, and can leave', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server, 'caregiver');
  const medicine = aMedicine(at('07:00'));
  await syncDevice(patient, 'Europe/Berlin').store([
    medicine,
    aSchedule(at('07:00'), { medicineId: medicine.record.id }),
  ]);
  const phone = await world.phone(member);
  const openCare = () => phone.page.getByRole('radio', { name: 'Care' }).click();
  await phone.button(/Maria Lopez/).click();
  await openCare();
  await Promise.all([
    phone.page.waitForResponse('**/dose-alerts'),
    phone.page.getByRole('switch').click(),
  ]);
  await phone.button('Back').click();

  await world.setTime('10:01');
  await world.server.app.get(DoseAlerts).run();
  await phone.button(/^Maria Lopez has not marked a reminder/).click();
  await expect(phone.text('08:00 · Metformin')).toBeVisible();

  await openCare();
  await phone.button(/^Leave care team/).click();
  await phone.button('Leave care team').click();
  await expect(phone.text('No linked patients.')).toBeVisible();
});

test('an alert leaves no name on the caregiver’s phone once the patient has unlinked', async ({
  world,
}) => {
  const { patient, member, linkId } = await linkedPair(world.server, 'caregiver');
  const phone = await world.phone(member);
  await world.server.app
    .get(PushGateway)
    .send(member.id, { kind: 'check_in', patientId: patient.id });
  await phone.button(/^Maria Lopez has not marked a reminder/).waitFor();

  await patient.delete(`/links/${linkId}`);
  await expect(phone.text('No linked patients.')).toBeVisible();
  await expect.poll(() => storedText(phone)).not.toContain('Maria Lopez');
});

test('a roster of 4,000 mounts a screenful of rows, also after a visit to a patient', async ({
  world,
}) => {
  const { member } = await linkedPair(world.server);
  const { asOf, items } = (await member.get('/roster')).body;
  const others = Array.from({ length: 3999 }, (_, i) => ({
    ...items[0],
    patientId: `${i}`,
    displayName: `Patient ${i}`,
  }));
  const doctor = await world.phone();
  await doctor.page.route('**/roster', route =>
    route.fulfill({ json: { asOf, items: [...items, ...others] } }),
  );
  await doctor.signIn(member);
  await doctor.button(/Maria Lopez/).click();
  await expect(doctor.text('Recent readings')).toBeVisible();
  await doctor.button('Back').click();
  await doctor.text('Patient 1').hover();
  // The list regains its far rows a moment after the return.
  await expect(async () => {
    await doctor.page.mouse.wheel(0, 20_000);
    await expect(doctor.text(/^Patient \d{3}$/).first()).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 15_000 });
  expect(await doctor.text(/^Patient \d+$/).count()).toBeLessThan(60);
});
