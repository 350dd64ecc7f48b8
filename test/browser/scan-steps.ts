import { FAKE_SCAN } from '../fakes/photo-reader';

export async function openScanner(phone) {
  await phone.page.evaluate(() => daykeel.phone.standIns.device.openLink('daykeel://log'));
  await phone.button('Scan device').click();
}

export async function photographDevice(phone, measure: string, device: string) {
  await phone.page.getByRole('radio', { name: measure, exact: true }).click();
  await phone.page.getByRole('combobox').selectOption(device);
  await phone.button('Take photo').click();
}

/** Has the next scans answered as by a reader that found `changes` to the fake's reading. */
export const answerScansWith = ({ page }, changes) =>
  page.route('**/readings/scan?*', route => route.fulfill({ json: { ...FAKE_SCAN, ...changes } }));
