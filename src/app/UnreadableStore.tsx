import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { useServices } from '../services/services-context';

export function UnreadableStore() {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <Page>
      <EmptyState
        icon={LockKeyhole}
        color="caution"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
        action={{ label: t('retry'), onPress: () => void session.ready() }}
      />
    </Page>
  );
}
