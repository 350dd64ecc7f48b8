import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useStack } from '../../../navigation/screen-types';
import { barredTypes } from '../health/health-state';
import { useHealthConnection } from '../hooks/use-health-connection';

/** For Today, since readings would otherwise stop without the patient knowing. */
export function PermissionRemovedBanner() {
  const { t } = useTranslation('connections');
  const { navigate } = useStack();
  const { settings } = useHealthConnection();
  if (barredTypes(settings).length === 0) return null;
  return (
    <Banner
      tone="caution"
      icon={ShieldOff}
      title={t('health.name')}
      detail={t('health.removed')}
      action={{ label: t('health.fix'), onPress: () => navigate('Connections') }}
    />
  );
}
