import { isEndedWearable } from '@daykeel/domain';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { barredTypes } from '../health/health-state';
import { useHealthConnection } from '../hooks/use-health-connection';

/** For Today, since readings would otherwise stop without the patient knowing. */
export function PermissionRemovedBanner() {
  const { t } = useTranslation('connections');
  const { navigate } = useStack();
  const { settings } = useHealthConnection();
  const wearableEnded = useRecords('connection').list('connection').some(isEndedWearable);
  const banner = (title: string, detail: string) => (
    <Banner
      tone="caution"
      icon={ShieldOff}
      title={title}
      detail={detail}
      action={{ label: t('health.fix'), onPress: () => navigate('Connections') }}
    />
  );
  return (
    <>
      {barredTypes(settings).length > 0 && banner(t('health.name'), t('health.removed'))}
      {wearableEnded && banner(t('wearables.title'), t('wearables.status.error'))}
    </>
  );
}
