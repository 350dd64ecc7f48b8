import { readFile } from 'node:fs/promises';
import type { Phone } from '../../../dev/driver/phone';

/** Its dates and its weights need asking about, and its last row is impossible. */
export const DIARY = [
  'My readings',
  'Date;Time;Systolic;Diastolic;Pulse;Weight;Mood',
  '04/01/2027;08:10;128;82;66;78,4;Good',
  '05/01/2027;08:05;134;86;70;78,1;Tired',
  '06/01/2027;08:15;80;125;68;;',
].join('\r\n');

export async function openImport(phone: Phone) {
  await phone.button('Settings').click();
  await phone.button(/^Connections/).click();
  await phone.button(/^Import a file/).click();
}

export async function openExport(phone: Phone) {
  await phone.button('Settings').click();
  await phone.button(/^Export/).click();
}

export async function chooseFile(phone: Phone, content: string) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(/^Choose (a|another) file$/).click();
  await (
    await chooser
  ).setFiles({ name: 'My readings.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function previewDiary(phone: Phone) {
  await chooseFile(phone, DIARY);
  await phone.button('Day first, as in 31/12').click();
  await phone.button('Kilograms').click();
  await phone.text('What the file holds').waitFor();
}

/** Presses a button, and returns the file that it offers for sharing. */
export async function sharedFile(phone: Phone, button: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.button(button).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
