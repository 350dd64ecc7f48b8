import { chooseFile, DIARY, openExport, openImport, previewDiary } from '../support/transfer';

const importStop = (name: string, go) => ({
  name,
  as: 'freshPatient',
  go: phone => openImport(phone).then(() => go(phone)),
});

async function importDiary(phone) {
  await previewDiary(phone);
  await phone.button('Add 6 readings').click();
  await phone.text('6 readings added').waitFor();
}

export const stops = [
  { name: 'export', as: 'freshPatient', go: openExport },
  importStop('start', async phone => {
    await importDiary(phone);
    await phone.button('Close').click();
    await phone.text('Earlier imports').waitFor();
  }),
  importStop('question', async phone => {
    await chooseFile(phone, DIARY);
    await phone.text('04/01/2027').waitFor();
  }),
  importStop('preview', previewDiary),
  importStop('progress', async phone => {
    await previewDiary(phone);
    await phone.page.route('**/imports?*', () => undefined);
    await phone.button('Add 6 readings').click();
  }),
  importStop('done', importDiary),
  importStop('undo', async phone => {
    await importDiary(phone);
    await phone.button('Undo this import').click();
  }),
  importStop('refused', async phone => {
    await chooseFile(phone, 'Milk, bread, apples');
    await phone.text('This file was not imported').waitFor();
  }),
];
