import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../../components/FailureBanner';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useWearableTypes } from '../hooks/use-wearables';
import type { WearableSheetProps } from './WearableRow';
import { WearableTypes } from './WearableTypes';

export function ManageSheet({ account, onClose }: WearableSheetProps) {
  const { t } = useTranslation('connections');
  const change = useWearableTypes(account.provider);
  return (
    <Sheet title={account.name} onClose={onClose}>
      <Text color="quiet">{t('wearables.manageMessage')}</Text>
      <FailureBanner error={change.error} />
      <WearableTypes
        types={change.isPending ? change.variables : account.types}
        onChange={change.mutate}
      />
    </Sheet>
  );
}
