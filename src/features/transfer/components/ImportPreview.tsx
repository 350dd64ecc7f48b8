import type { ImportResult } from '@daykeel/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Grid } from '../../../components/Grid';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ColorName } from '../../../theme';
import { FoundMeasures } from './FoundMeasures';
import { RefusedRows } from './RefusedRows';

function Count({ label, count, color }: { label: string; count: number; color?: ColorName }) {
  return (
    <Panel gap="xxs" style={{ flexGrow: 1 }}>
      <Text variant="detail" color="quiet">
        {label}
      </Text>
      <Text variant="heading" color={count > 0 ? color : 'quiet'}>
        {useFormat().number(count)}
      </Text>
    </Panel>
  );
}

export function ImportPreview({ result }: { result: ImportResult }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { added, duplicates, found, unusedColumns } = result;
  return (
    <>
      {found.length === 0 ? (
        <Banner urgent tone="caution" icon={CircleAlert} title={t('import.preview.nothingFound')} />
      ) : (
        <Grid>
          <Count label={t('import.preview.new')} count={added} color="good" />
          <Count label={t('import.preview.duplicates')} count={duplicates} />
        </Grid>
      )}
      {added === 0 && duplicates > 0 && (
        <Banner
          icon={CircleCheck}
          title={t('import.preview.nothingNew')}
          detail={t('import.preview.nothingNewDetail')}
        />
      )}
      <FoundMeasures result={result} />
      <RefusedRows result={result} />
      {unusedColumns.length > 0 && (
        <Text variant="caption" color="quiet">
          {t('import.preview.unused', { columns: format.list(unusedColumns) })}
        </Text>
      )}
    </>
  );
}
