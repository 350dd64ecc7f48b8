import { shiftDays } from '@daykeel/domain';
import { link } from '../support/care-team';
import { expect, test, TODAY } from './support/fixtures';

const TWICE = ['Metformin', 'Apixaban', 'Gliclazide'];
const ONCE = ['Ramipril', 'Amlodipine', 'Levothyroxine', 'Empagliflozin', 'Bisoprolol'];
const FORGOTTEN_EVENING = 11;

test('a fortnight with eight medicines and mmol/L adds up for the patient and the caregiver', async ({
  world,
}) => {
  test.slow();
  const patient = await world.server.signUp({ glucoseUnit: 'mmol/L' });
  const phone = await world.phone(patient);
  await phone.page.addStyleTag({ content: '.system-overlays .notifications { display: none }' });
  await phone.openTab('Medicines');
  for (const name of [...TWICE, ...ONCE]) {
    await phone
      .button(/^Add( medicine)?$/)
      .first()
      .click();
    await phone.field('Name').fill(name);
    await phone.field('Strength').fill('5 mg');
    await phone.page.getByRole('radio', { name: TWICE.includes(name) ? 'Twice' : 'Once' }).click();
    await phone.button('Save medicine').click();
  }
  await phone.openTab('Today');

  for (let day = 0; day < 14; day++) {
    const date = shiftDays(TODAY, day);
    await world.setTime('08:05', date);
    await phone.flip({ offline: day % 3 === 0 });
    await phone.button(/^Take all.*08:00/).click();
    await phone.button(/^Log/).first().click();
    await phone.page.getByRole('radio', { name: 'Glucose' }).click();
    await phone.field(/^Glucose/).fill(day === 10 ? '3,6' : `6,${day % 10}`);
    await phone.button('Save reading').click();
    await expect(phone.text('8 of 11')).toBeVisible();

    if (day === FORGOTTEN_EVENING) continue;
    await world.setTime('20:10', date);
    await phone.button(/^Take all.*20:00/).click();
    await expect(phone.text('11 of 11')).toBeVisible();
  }
  await expect(phone.text('96%')).toBeVisible();
  await phone.sync();

  const caregiver = await world.server.signUp({ role: 'caregiver' });
  await link(patient, caregiver);
  const theirs = await world.phone(caregiver);
  await expect(theirs.button(/1 low.*65 mg\/dL.*Adherence 96%/)).toBeVisible();
});
