import Download from 'lucide-react-native/icons/download';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Explanation } from '../../../components/Explanation';
import { Panel } from '../../../components/Panel';
import type { HealthAvailability } from '../../../platform/health-sync';
import { usePorts } from '../../../services/services-context';

const STORE_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function HealthUnavailable({
  availability,
}: {
  availability: Exclude<HealthAvailability, 'available'>;
}) {
  const { t } = useTranslation('connections');
  const { device } = usePorts();
  if (availability === 'unsupported') {
    return (
      <Explanation
        icon={Watch}
        title={t('health.name')}
        paragraphs={[t(`health.unsupported.${device.os}`)]}
      />
    );
  }
  return (
    <Panel>
      <EmptyState
        icon={Watch}
        title={t('health.install.title')}
        message={t('health.install.message')}
        action={{
          label: t('health.install.action'),
          icon: Download,
          onPress: () => void device.openUrl(STORE_PAGE),
        }}
      />
    </Panel>
  );
}
