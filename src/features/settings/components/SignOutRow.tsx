import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../services/services-context';
import { useSignedIn } from '../../../services/session/use-session';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { session } = useServices();
  const { account, user } = useSignedIn();
  const unsent = useStore(account.sync.status, status => status.unsent + status.rejected);
  const signOut = useMutation({ mutationFn: session.signOut });
  const [asking, setAsking] = useState(false);

  function ask() {
    setAsking(true);
    void account.sync.run();
  }

  return (
    <>
      <ListRow icon={LogOut} title={t('signOut.action')} onPress={ask} />
      {asking && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={
            unsent > 0
              ? t('signOut.unsent', { count: unsent })
              : t(user.role === 'patient' ? 'signOut.patient' : 'signOut.member')
          }
          confirmLabel={t(unsent > 0 ? 'signOut.anyway' : 'signOut.action')}
          danger={unsent > 0}
          busy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
