import { leadingTrace, typedTypeOf, type Chart } from '@daykeel/domain';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { useChartContext } from '../hooks/chart-context';
import { TableSheet } from './TableSheet';

export function ChartLinks({ chart, everMeasured }: { chart: Chart; everMeasured: boolean }) {
  const { t } = useTranslation('charts');
  const { own } = useChartContext();
  const [tableOpen, setTableOpen] = useState(false);
  const typed = typedTypeOf(chart.type);
  if (!chart.figures && !(own && everMeasured)) return null;
  return (
    <>
      <RowGroup>
        {chart.figures && (
          <ListRow icon={Table} title={t('links.table')} onPress={() => setTableOpen(true)} />
        )}
        {own && (
          <ListRow
            icon={List}
            title={t('links.history')}
            onPress={() => own.openHistory(leadingTrace(chart)?.type ?? typed)}
          />
        )}
        {own && chart.figures && (
          <ListRow icon={Plus} title={t('links.log')} onPress={() => own.logReading(typed)} />
        )}
      </RowGroup>
      {tableOpen && <TableSheet chart={chart} onClose={() => setTableOpen(false)} />}
    </>
  );
}
