import type { HealthType } from '@daykeel/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { usePorts } from '../../../services/services-context';
import { barredTypes } from '../health/health-state';
import { useHealthConnection } from '../hooks/use-health-connection';

/** The one thing that most stands in the way of Health Connect's readings, if anything does. */
export function HealthBanners({ refused, onFix }: { refused: HealthType[]; onFix(): void }) {
  const { t } = useTranslation('connections');
  const [format, measure, { health }] = [useFormat(), useMeasureText(), usePorts()];
  const { connection, settings } = useHealthConnection();
  const trouble = useStore(connection.activity, activity => activity.trouble);
  const barred = barredTypes(settings);
  const named = (types: HealthType[]) => ({ types: format.list(types.map(measure.name)) });
  const openSettings = { label: t('health.settings'), onPress: health.openSettings };

  if (barred.length > 0) {
    return (
      <Banner
        tone="danger"
        icon={ShieldOff}
        title={t('health.removed')}
        detail={t('health.removedDetail', named(barred))}
        action={{ label: t('health.fix'), onPress: onFix }}
      />
    );
  }
  if (trouble)
    return (
      <Banner urgent tone="caution" icon={CircleAlert} title={t(`health.trouble.${trouble}`)} />
    );
  if (refused.length > 0) {
    return (
      <Banner
        tone="caution"
        icon={ShieldOff}
        title={t('health.refused')}
        detail={t('health.refusedDetail', named(refused))}
        action={openSettings}
      />
    );
  }
  if (settings.removing) return <Banner icon={Info} title={t('health.removing')} />;
  if (!settings.on || settings.background) return null;
  return (
    <Banner
      icon={Info}
      title={t('health.foregroundOnly')}
      detail={t('health.foregroundOnlyDetail')}
      action={openSettings}
    />
  );
}
