import { SECOND } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import type { SystemPage } from '../../../platform/reminders';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { adoptOwnZone } from '../../../services/sync/zone-keeper';
import { refreshReadiness } from '../store/reminder-health';

/** Long enough to lock the phone. */
const TEST_DELAY = 5 * SECOND;

/** What the reminder check can ask of the phone. */
export function useReminderFixes() {
  const { t } = useTranslation('reminders');
  const { reminders, device, clock } = usePorts();
  const { records } = useAccount();
  const [snack, attempt] = [useSnack(), useAttempt()];
  const ask = (request: Promise<void>) =>
    void request.catch(() => snack({ message: t('check.didNotWork') }));

  /** The system asks only so often; after that, only its settings can allow them. */
  async function allowNotifications() {
    await reminders.requestPermission();
    const { notifications } = await refreshReadiness(reminders);
    if (notifications !== 'allowed') await device.openSettings();
  }

  async function sendTest() {
    await reminders.add({
      id: 'test',
      at: clock.now() + TEST_DELAY,
      title: t('notification.testTitle'),
      body: t('notification.testBody'),
      link: 'daykeel://reminder-check',
    });
    snack({ message: t('check.testSent') });
  }

  return {
    allowNotifications: () => ask(allowNotifications()),
    open: (page: SystemPage) => ask(reminders.openSystemPage(page)),
    adoptZone: () => attempt(() => adoptOwnZone(records, clock)),
    sendTest: () => ask(sendTest()),
  };
}
