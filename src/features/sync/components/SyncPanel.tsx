import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { Column } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useSyncStatus } from '../../../services/sync/use-sync-status';
import { useNow } from '../../../services/use-now';
import { size } from '../../../theme';
import { useSyncSummary } from '../hooks/use-sync-summary';

export function SyncPanel() {
  const { t } = useTranslation('sync');
  const [format, now] = [useFormat(), useNow()];
  const { lastSyncAt, rejected } = useSyncStatus();
  const { icon, tone, title, detail, progress } = useSyncSummary();
  return (
    <Panel>
      <Column align="center" gap="sm">
        <GlyphTile icon={icon} color={tone} size={size.mainButton} />
        <Text variant="section" centered role="status">
          {title}
        </Text>
        <Text color="quiet" centered>
          {detail ?? t(rejected > 0 ? 'onlyOnPhone' : 'howItWorks')}
        </Text>
        {lastSyncAt !== null && (
          <Text variant="caption" color="quiet" centered>
            {t('lastSync', { ago: format.ago(lastSyncAt, now) })}
          </Text>
        )}
      </Column>
      {progress !== undefined && <Meter label={title} share={progress} />}
    </Panel>
  );
}
