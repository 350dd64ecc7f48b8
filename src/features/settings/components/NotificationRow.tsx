import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useStack } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';

export function NotificationRow() {
  const { t } = useTranslation('settings');
  const { navigate } = useStack();
  const { reminders, device } = usePorts();
  const { role } = useUser();
  const { data, refetch } = useQuery({
    queryKey: ['notification-access'],
    queryFn: reminders.readiness,
    networkMode: 'always',
    subscribed: useIsFocused(),
  });

  async function fix() {
    if (role === 'patient') return navigate('ReminderCheck');
    await (data?.notifications === 'unasked'
      ? reminders.requestPermission()
      : device.openSettings());
    await refetch();
  }

  const status =
    data && t(data.notifications === 'allowed' ? 'notifications.allowed' : 'notifications.blocked');
  return <ListRow icon={Bell} title={t('notifications.title')} value={status} onPress={fix} />;
}
