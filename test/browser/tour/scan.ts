import { answerScansWith, openScanner, photographDevice } from '../scan-steps';

const stop = (name: string, go) => ({ name, as: 'freshPatient', go });

async function scanned(phone, measure: string, device: string, answer?) {
  await openScanner(phone);
  if (answer) await answerScansWith(phone, answer);
  await photographDevice(phone, measure, device);
  await phone.button(/^(Confirm and save|Save reading)$/).waitFor();
}

export const stops = [
  stop('camera', openScanner),
  stop('denied', async phone => {
    await phone.flip({ cameraAllowed: false });
    await openScanner(phone);
  }),
  stop('offline', async phone => {
    await phone.flip({ offline: true });
    await openScanner(phone);
  }),
  stop('reading', async phone => {
    await openScanner(phone);
    await phone.page.route('**/readings/scan?*', () => undefined);
    await phone.button('Take photo').click();
    await phone.button('Retake').waitFor();
  }),
  stop('result', phone => scanned(phone, 'Blood pressure', 'Pressure monitor')),
  stop('doubtful', phone =>
    scanned(phone, 'Weight', 'Scale', {
      type: 'weight',
      value1: 78.4,
      unit: 'kg',
      fieldConfidence: { value1: 0.6, unit: 0.6 },
    }),
  ),
  stop('unreadable', phone => scanned(phone, 'Glucose', 'Glucose meter showing HI')),
  stop('whole-photo', async phone => {
    await scanned(phone, 'Oxygen', 'Oximeter');
    await phone.button('Whole photo').click();
  }),
];
