import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/ListRow';
import { useStack } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';
import { useReminderFixes } from '../../reminders/hooks/use-reminder-fixes';
import { reminderHealth } from '../../reminders/store/reminder-health';

export function NotificationRow() {
  const { t } = useTranslation('settings');
  const { navigate } = useStack();
  const { reminders, device } = usePorts();
  const { role } = useUser();
  const { readiness } = useStore(reminderHealth(reminders));
  const { allowNotifications } = useReminderFixes();
  const allowed = readiness?.notifications === 'allowed';

  function open() {
    if (role === 'patient') navigate('ReminderCheck');
    else if (allowed) void device.openSettings();
    else allowNotifications();
  }

  const status = t(allowed ? 'notifications.allowed' : 'notifications.blocked');
  return (
    <ListRow
      icon={Bell}
      title={t('notifications.title')}
      value={readiness ? status : undefined}
      onPress={open}
    />
  );
}
