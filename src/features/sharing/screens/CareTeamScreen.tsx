import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function CareTeamScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.CareTeam')}>{null}</Page>;
}
