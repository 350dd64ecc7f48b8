import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { Column, Row } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useAccount } from '../../../services/session/use-session';
import { useNow } from '../../../services/use-now';
import { space } from '../../../theme';
import { hasWholeHistory } from '../health/health-syncer';
import { useHealthConnection } from '../hooks/use-health-connection';

/** When Health Connect was last read and what that brought, with Sync now. */
export function HealthStatus() {
  const { t } = useTranslation('connections');
  const [format, now] = [useFormat(), useNow()];
  const { connection, settings } = useHealthConnection();
  const { syncing, tally } = useStore(connection.activity);
  const ready = useStore(useAccount().sync.status, hasWholeHistory);
  const counted = (count: number) => ({ count, number: format.number(count) });

  function headline() {
    if (syncing) return t('health.syncing');
    if (settings.lastSyncAt === null) return t('notSyncedYet');
    return t('lastSync', { ago: format.ago(settings.lastSyncAt, now) });
  }

  function outcome() {
    if (!ready) return t('health.waiting');
    if (settings.types.length === 0) return t('chooseOne');
    if (tally?.added) return t('health.added', counted(tally.added));
    return t(syncing ? 'health.looking' : 'health.nothingNew');
  }

  return (
    <Column gap="sm" style={{ paddingVertical: space.md }}>
      <Row wrap gap="md">
        <Column gap="xxs" style={{ flexGrow: 1, flexBasis: '45%' }}>
          <Text variant="label" weight="SemiBold" role="status">
            {headline()}
          </Text>
          <Text variant="caption" color="quiet" tabular>
            {outcome()}
          </Text>
        </Column>
        <ActionButton
          label={t('health.syncNow')}
          icon={RefreshCw}
          kind="tinted"
          height="compact"
          busy={syncing}
          onPress={() => void connection.sync()}
        />
      </Row>
      {syncing && <Meter label={t('health.syncing')} share={tally?.progress ?? 0} />}
      {tally !== null && tally.invalid > 0 && (
        <Text variant="caption" color="caution">
          {t('invalid', counted(tally.invalid))}
        </Text>
      )}
    </Column>
  );
}
