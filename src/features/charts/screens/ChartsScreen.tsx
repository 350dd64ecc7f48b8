import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Page } from '../../../components/Page';
import { useStack } from '../../../navigation/screen-types';
import { useTabParams } from '../../../navigation/tab-routes';
import { ChartsView } from '../components/ChartsView';
import { useLocalChartSource } from '../source/local-source';

export function ChartsScreen() {
  const { t } = useTranslation(['common', 'reports']);
  const stack = useStack();
  const source = useLocalChartSource();
  const opening = useTabParams<'Charts'>();
  const reports = (
    <ActionButton
      kind="tinted"
      height="compact"
      icon={FileText}
      label={t('reports:title')}
      onPress={() => stack.navigate('Reports')}
    />
  );
  return (
    <Page title={t('tabs.Charts')} actions={reports}>
      <ChartsView source={source} opening={opening} />
    </Page>
  );
}
