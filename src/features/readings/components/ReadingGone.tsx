import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { useStack } from '../../../navigation/screen-types';

export function ReadingGone() {
  const { t } = useTranslation('readings');
  const stack = useStack();
  return (
    <Page title={t('detail.title')}>
      <EmptyState
        icon={SearchX}
        color="quiet"
        title={t('detail.gone')}
        message={t('detail.goneMessage')}
        action={{
          label: t('latest.all'),
          kind: 'tinted',
          onPress: () => stack.popTo('ReadingHistory'),
        }}
      />
    </Page>
  );
}
