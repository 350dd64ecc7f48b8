import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { ReportsView } from '../components/ReportsView';
import { useLocalChartSource } from '../source/local-source';

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const source = useLocalChartSource();
  return (
    <Page title={t('title')}>
      <ReportsView source={source} />
    </Page>
  );
}
