import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Column } from '../../../components/Layout';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { size, space, useLook } from '../../../theme';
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
  const percent = stage === 'reading' ? undefined : Math.floor(share * 100);
  return (
    <Column gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressRing share={share} diameter={2 * size.hero} thickness={space.md}>
          {percent === undefined ? (
            <ActivityIndicator aria-hidden size="large" color={colors.action} />
          ) : (
            <Text variant="title" tabular>
              {format.percent(percent)}
            </Text>
          )}
        </ProgressRing>
      </View>
      <Text variant="section" aria-live="polite" centered>
        {title}
      </Text>
      <Text color="quiet" centered>
        {t(importId ? 'import.working.allOrNone' : 'import.working.nothingYet')}
      </Text>
    </Column>
  );
}
