import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { ConfirmSheet } from './ConfirmSheet';

/** The way out for someone whose records are on this phone but who cannot get to them. */
export function EraseCopySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const erase = useMutation({ mutationFn: useServices().session.signOut, onSuccess: onClose });
  return (
    <ConfirmSheet
      danger
      title={t('eraseCopy.title')}
      message={t('eraseCopy.message')}
      confirmLabel={t('eraseCopy.confirm')}
      busy={erase.isPending}
      onConfirm={() => erase.mutate()}
      onClose={onClose}
    />
  );
}
