import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function ChartsScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.Charts')}>{null}</Page>;
}
