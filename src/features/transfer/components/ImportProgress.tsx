import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useLook } from '../../../theme';
import { useImportProgress } from '../hooks/use-imports';

interface ImportProgressProps {
  /** Absent for a preview. */
  importId: string | undefined;
  sentShare: number;
}

export function ImportProgress({ importId, sentShare }: ImportProgressProps) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { colors } = useLook();
  const isSent = sentShare >= 1;
  const savedShare = useImportProgress(isSent ? importId : undefined);
  const onServer = importId ? 'adding' : 'reading';
  const stage = isSent ? onServer : 'sending';
  const [title, share] = [t(`import.working.${stage}`), isSent ? savedShare : sentShare];
  return (
    <Panel>
      <Row wrap justify="space-between">
        <Text variant="section" aria-live="polite">
          {title}
        </Text>
        {stage === 'reading' ? (
          <ActivityIndicator aria-label={title} color={colors.action} />
        ) : (
          <Text variant="section" color="action" tabular>
            {format.percent(Math.floor(share * 100))}
          </Text>
        )}
      </Row>
      {stage !== 'reading' && <Meter label={title} share={share} />}
      <Text variant="detail" color="quiet">
        {t(importId ? 'import.working.allOrNone' : 'import.working.nothingYet')}
      </Text>
    </Panel>
  );
}
