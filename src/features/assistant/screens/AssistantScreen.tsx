import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function AssistantScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.Assistant')}>{null}</Page>;
}
