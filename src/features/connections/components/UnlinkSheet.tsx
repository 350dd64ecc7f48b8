import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { useSnack } from '../../../components/Snackbar';
import { useUnlinkWearable } from '../hooks/use-wearables';
import { KeepOrRemove } from './KeepOrRemove';
import type { WearableSheetProps } from './WearableRow';

export function UnlinkSheet({ account: { name, provider }, onClose }: WearableSheetProps) {
  const { t } = useTranslation('connections');
  const snack = useSnack();
  const unlink = useUnlinkWearable(provider, () => {
    onClose();
    snack({ message: t('wearables.unlinked', { name }) });
  });
  return (
    <Sheet title={t('wearables.unlinkTitle', { name })} onClose={onClose}>
      <KeepOrRemove
        confirmLabel={t('wearables.unlink')}
        busy={unlink.isPending}
        error={unlink.error}
        onConfirm={unlink.mutate}
      />
    </Sheet>
  );
}
