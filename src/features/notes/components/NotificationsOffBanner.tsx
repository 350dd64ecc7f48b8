import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { usePorts } from '../../../services/services-context';
import { useReminderFixes } from '../../reminders/hooks/use-reminder-fixes';
import { reminderHealth } from '../../reminders/store/reminder-health';

/** Asks for permission where pushes matter. Someone who has no reminders has never been asked. */
export function NotificationsOffBanner() {
  const { t } = useTranslation('notes');
  const { readiness } = useStore(reminderHealth(usePorts().reminders));
  const { allowNotifications } = useReminderFixes();
  if (!readiness || readiness.notifications === 'allowed') return null;
  return (
    <Banner
      icon={BellOff}
      tone="caution"
      title={t('delivery.off')}
      action={{ label: t('delivery.allow'), onPress: allowNotifications }}
    />
  );
}
