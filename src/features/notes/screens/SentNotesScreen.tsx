import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function SentNotesScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.SentNotes')}>{null}</Page>;
}
