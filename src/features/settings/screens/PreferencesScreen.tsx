import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function PreferencesScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.CareSettings')}>{null}</Page>;
}
