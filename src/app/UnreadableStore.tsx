import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { EmptyState } from '../components/EmptyState';
import { EraseCopySheet } from '../components/EraseCopySheet';
import { Page } from '../components/Page';
import { useServices } from '../services/services-context';

export function UnreadableStore() {
  const { t } = useTranslation();
  const { session } = useServices();
  const [asking, setAsking] = useState(false);
  return (
    <Page
      footer={
        <ActionButton
          kind="plain"
          tone="quiet"
          label={t('unreadable.stillLocked')}
          onPress={() => setAsking(true)}
        />
      }
    >
      <EmptyState
        icon={LockKeyhole}
        color="caution"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
        action={{ label: t('retry'), onPress: () => void session.ready() }}
      />
      {asking && <EraseCopySheet onClose={() => setAsking(false)} />}
    </Page>
  );
}
