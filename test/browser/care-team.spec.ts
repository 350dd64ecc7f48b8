import { aNote, link, linkedPair } from '../support/care-team';
import { aReading } from '../support/changes';
import { syncDevice } from '../support/sync-device';
import { at, expect, test } from './support/fixtures';
import { storedText } from './support/stored-text';

const SHOWN_CODE = /^\w{4} \w{4}$/;
const heading = (phone, name) => phone.page.getByRole('heading', { name, exact: true });
const notifications = phone => phone.page.getByRole('region', { name: 'Notifications' });

async function twoPhones(world) {
  const pair = await linkedPair(world.server);
  return {
    ...pair,
    maria: await world.phone(pair.patient),
    doctor: await world.phone(pair.member),
  };
}

async function strangers(world) {
  const maria = await world.phone(await world.server.signUp());
  const member = await world.server.signUp({ role: 'doctor', displayName: 'Dr. Amara Osei' });
  await maria.openTab('Care team');
  await maria.button('Share').click();
  const code = maria.page.getByRole('group', { name: /^Your code/ }).getByText(SHOWN_CODE);
  return { maria, code, doctor: await world.phone(member) };
}

async function enterCode(phone, code) {
  await phone.button('Enter code').click();
  await phone.field("Patient's code").fill(code);
  await phone.button('Link patient').click();
}

test('acceptance 8: the doctor enters the patient’s code and sees them in the roster, and the code works only once', async ({
  world,
}) => {
  const { maria, doctor, code } = await strangers(world);
  const typed = await code.innerText();
  await enterCode(doctor, typed);
  await expect(heading(doctor, 'Maria Lopez')).toBeVisible();
  await expect(notifications(maria)).toContainText('Dr. Amara Osei joined your care team');
  await expect(maria.text('Doctor (self-declared)')).toBeVisible();
  await expect(maria.text('Dr. Amara Osei is now linked')).toBeVisible();

  await doctor.button('Back').click();
  await expect(doctor.button(/Maria Lopez/)).toBeVisible();
  await enterCode(doctor, typed);
  await expect(doctor.text('Code invalid or expired')).toBeVisible();
});

test('acceptance 9: a patient with no activity for 73 hours shows as Gone quiet', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server);
  await syncDevice(patient).store([aReading(at('07:00'))]);
  const doctor = await world.phone(member);
  await expect(heading(doctor, 'Stable')).toBeVisible();
  await doctor.flip({ foreground: false });
  await world.setTime('08:00', '2027-01-10');
  await doctor.flip({ foreground: true });
  await expect(heading(doctor, 'Gone quiet')).toBeVisible();
  await expect(doctor.button(/Maria Lopez/)).toContainText('Nothing for 3 days');
});

test('acceptance 10: an instruction reaches the patient as a push and an unread note, and opening marks it read', async ({
  world,
}) => {
  const { maria, doctor } = await twoPhones(world);
  await doctor.button(/Maria Lopez/).click();
  await doctor.button('Send note').click();
  await doctor.page.getByRole('radio', { name: 'Instruction' }).click();
  await doctor.field('Title').fill('Halve the evening insulin');
  await doctor.field('Message').fill('Start tonight & <b>call</b> on Monday.');
  await doctor.button('Send instruction').click();
  await expect(doctor.text('Sent to Maria Lopez')).toBeVisible();
  await doctor.button('Back').click();
  await doctor.openTab('Notes');
  await expect(doctor.text('Not read yet')).toBeVisible();

  await expect(maria.button('Notes, 1 unread')).toBeVisible();
  await expect(notifications(maria)).toContainText('New note from Dr. Amara Osei');
  await expect(notifications(maria)).not.toContainText('insulin');
  await notifications(maria).getByText('New note from Dr. Amara Osei').click();
  await expect(maria.text('Start tonight & <b>call</b> on Monday.')).toBeVisible();
  await expect(doctor.text('Read')).toBeVisible();
  await maria.restart();
  await expect(maria.button('Notes')).toBeVisible();
});

test('acceptance 11: once the patient unlinks, the doctor’s roster and phone no longer hold them', async ({
  world,
}) => {
  const { patient, member, maria, doctor } = await twoPhones(world);
  await member.post('/notes', aNote(patient));
  await doctor.openTab('Notes');
  await expect(doctor.text('To Maria Lopez')).toBeVisible();
  await doctor.openTab('Patients');
  await doctor.button(/Maria Lopez/).click();
  await expect(doctor.text('Recent readings')).toBeVisible();
  const stored = () => storedText(doctor);
  expect(await stored()).toContain(patient.id);

  await maria.openTab('Care team');
  await maria.button('Unlink Dr. Amara Osei').click();
  await maria.button('Unlink').click();
  await expect(maria.text('Nobody else can see your records')).toBeVisible();
  await doctor.button('Back to patients').click();
  await expect(doctor.text('No linked patients.')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Maria|${patient.id}`));
});

test('acceptance 12: a weight logged in airplane mode is saved, and reaches the care side on reconnecting', async ({
  world,
}) => {
  const { maria, doctor } = await twoPhones(world);
  await doctor.button(/Maria Lopez/).click();
  await maria.flip({ offline: true });
  await maria.page.addStyleTag({ content: '.system-overlays { display: none }' });
  await maria.button(/^Log/).first().click();
  await maria.page.getByRole('radio', { name: 'Weight' }).click();
  await maria.field(/^Weight/).fill('71.4');
  await maria.button('Save reading').click();
  await expect(maria.text(/71\.4/).first()).toBeVisible();
  await expect(doctor.text('No readings yet.')).toBeVisible();

  await maria.flip({ offline: false });
  await expect(doctor.text(/71\.4/)).toBeVisible();
  await doctor.button('Back').click();
  await expect(heading(doctor, 'Stable')).toBeVisible();
});

test('scanning the patient’s QR opens the patient, and a QR from before Regenerate does not', async ({
  world,
}) => {
  const { maria, doctor, code } = await strangers(world);
  const qr = () => maria.page.getByRole('img', { name: 'QR code for linking' }).screenshot();
  async function show(buffer) {
    const chooser = doctor.page.waitForEvent('filechooser');
    await doctor.button('Show a QR image…').click();
    await (await chooser).setFiles({ name: 'qr.png', mimeType: 'image/png', buffer });
  }
  const [oldCode, oldQr] = [await code.innerText(), await qr()];
  await maria.button('Regenerate').click();
  await expect(code).not.toHaveText(oldCode);

  await doctor.button('Scan QR').click();
  await show(oldQr);
  await expect(doctor.text('Code invalid or expired')).toBeVisible();
  await show(await qr());
  await expect(heading(doctor, 'Maria Lopez')).toBeVisible();
});

test('a denied camera offers settings, and typing remains', async ({ world }) => {
  const member = await world.server.signUp({ role: 'caregiver' });
  const phone = await world.phone(member, { switches: { cameraAllowed: false } });
  await phone.button('Scan QR').click();
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.button('Enter code instead').click();
  await expect(phone.button('Link patient')).toBeVisible();
});

test('a note fetched in the background can be read offline, and the doctor learns so later', async ({
  world,
}) => {
  const { patient, member } = await linkedPair(world.server);
  const maria = await world.phone(patient, { switches: { foreground: false } });
  const note = aNote(patient);
  await member.post('/notes', note);
  await maria.page.evaluate(() => daykeel.phone.standIns.background.wake());
  await maria.flip({ offline: true });
  await maria.flip({ foreground: true });
  await notifications(maria).getByText('New note from Dr. Amara Osei').click();
  await expect(maria.text(note.body)).toBeVisible();

  const readAt = async () => (await member.get('/notes')).body.items[0].readAt;
  await maria.restart();
  expect(await readAt()).toBeNull();
  await maria.flip({ offline: false });
  await expect.poll(readAt).not.toBeNull();
});

test('a link that a restored server has brought back is ended again by the patient’s phone', async ({
  world,
}) => {
  const { patient, member, linkId } = await linkedPair(world.server);
  const maria = await world.phone(patient);
  await maria.openTab('Care team');
  await maria.button('Unlink Dr. Amara Osei').click();
  await maria.button('Unlink').click();
  await expect(maria.text('Nobody else can see your records')).toBeVisible();
  const patientCount = async () => (await member.get('/roster')).body.items.length;

  await world.server.sql('UPDATE care_links SET active = true WHERE id = $1', [linkId]);
  await maria.restart();
  await expect.poll(patientCount).toBe(0);

  await link(patient, member);
  await expect(notifications(maria)).toContainText('Dr. Amara Osei joined your care team');
  await maria.openTab('Care team');
  await expect(maria.button('Unlink Dr. Amara Osei')).toBeVisible();
  expect(await patientCount()).toBe(1);
});

test('the patient is told of those who linked and left again before the phone heard of it', async ({
  world,
}) => {
  const { patient, member, linkId } = await linkedPair(world.server);
  await member.delete(`/links/${linkId}`);
  const stranger = await world.server.signUp({ role: 'caregiver' });
  await link(patient, stranger);
  await stranger.delete('/account');

  const maria = await world.phone(patient);
  await expect(notifications(maria)).toContainText('Dr. Amara Osei used your code');
  await expect(notifications(maria)).toContainText('Someone used your code');
});
