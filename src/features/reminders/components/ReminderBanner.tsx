import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useStack } from '../../../navigation/screen-types';
import { useReminderStatus } from '../hooks/use-reminder-status';

/** Shows only while something keeps reminders from ringing on time. */
export function ReminderBanner() {
  const { t } = useTranslation('reminders');
  const navigation = useStack();
  const { problem } = useReminderStatus();
  if (!problem) return null;
  return (
    <Banner
      icon={BellOff}
      tone="caution"
      title={t(`problem.${problem}`)}
      action={{ label: t('fix'), onPress: () => navigation.navigate('ReminderCheck') }}
    />
  );
}
