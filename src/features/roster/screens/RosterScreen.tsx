import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function RosterScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.Roster')}>{null}</Page>;
}
