import { pressing } from '../support/treatment';

/** A stop that opens the Medicines tab, presses buttons, and then does what else it needs. */
const stop = (name, as, buttons, then?) => ({
  name,
  as,
  async go(phone) {
    await phone.openTab('Medicines');
    await pressing(...buttons)(phone);
    await then?.(phone);
  },
});

const choosing =
  (...names) =>
  async ({ page }) => {
    for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
  };

export const stops = [
  stop('list', 'patient', []),
  stop('empty', 'freshPatient', []),
  stop('detail', 'patient', [/^Metformin/]),
  stop('history', 'patient', [/^Metformin/], ({ button }) =>
    button('Show more').scrollIntoViewIfNeeded(),
  ),
  stop('editor', 'freshPatient', ['Add'], choosing('Twice')),
  stop('editor-errors', 'freshPatient', ['Add'], async ({ page, button }) => {
    await page.getByRole('switch', { name: 'Track supply' }).click();
    await button('Save medicine').click();
    await page.getByText('One refill adds').scrollIntoViewIfNeeded();
  }),
  stop('suggestions', 'patient', ['Add'], async ({ field, button }) => {
    await field('Name').fill('Metformin');
    await button('Metformin 850 mg').waitFor();
  }),
  stop('interval', 'freshPatient', ['Add'], choosing('Other', 'Every few hours', 'On and off')),
  stop('month-days', 'freshPatient', ['Add'], choosing('Other', 'Days of the month', 'By time')),
  stop('taper', 'freshPatient', ['Add'], async phone => {
    await choosing('Other', 'Tapering')(phone);
    await phone.button('Add a step').click();
  }),
  stop('dates', 'freshPatient', ['Add', /^Starts today/]),
  stop('instruction', 'freshPatient', ['Add', /^Instruction/]),
  stop('photo', 'freshPatient', ['Add', 'Photo']),
  stop('unit', 'freshPatient', ['Add', /^Unit/]),
  stop('task', 'freshPatient', [/^Add a reminder/]),
];
