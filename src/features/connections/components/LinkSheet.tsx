import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { FieldError } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLinkWearable } from '../hooks/use-wearables';
import type { WearableSheetProps } from './WearableRow';
import { WearableTypes } from './WearableTypes';

export function LinkSheet({ account, onClose }: WearableSheetProps) {
  const { t } = useTranslation('connections');
  const { name, provider } = account;
  const [types, setTypes] = useState(account.types);
  const link = useLinkWearable(provider, onClose);
  return (
    <Sheet title={t('wearables.linkNamed', { name })} onClose={onClose}>
      <Text color="quiet">{t('wearables.linkMessage', { name })}</Text>
      <WearableTypes types={types} onChange={setTypes} />
      <FieldError message={types.length === 0 ? t('chooseOne') : undefined} />
      <FailureBanner error={link.error} />
      <ActionButton
        label={t('wearables.continue', { name })}
        icon={ExternalLink}
        height="main"
        disabled={types.length === 0}
        busy={link.isPending}
        onPress={() => link.mutate(types)}
      />
    </Sheet>
  );
}
