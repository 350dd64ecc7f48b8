import type { WearableAccounts } from '@daykeel/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { LinkSheet } from './LinkSheet';
import { ManageSheet } from './ManageSheet';
import { UnlinkSheet } from './UnlinkSheet';
import { WearableRow, type WearableAction } from './WearableRow';

const SHEETS = { link: LinkSheet, manage: ManageSheet, unlink: UnlinkSheet };

export function WearableList({ gateway, items }: WearableAccounts) {
  const { t } = useTranslation('connections');
  const [open, setOpen] = useState<{ action: WearableAction; provider: string }>();
  const account = items.find(({ provider }) => provider === open?.provider);
  const OpenSheet = open && SHEETS[open.action];

  if (gateway !== 'unreachable' && items.length === 0) {
    return (
      <Banner
        tone="quiet"
        icon={Info}
        title={t('wearables.none')}
        detail={t('wearables.noneDetail')}
      />
    );
  }
  return (
    <>
      {gateway === 'unreachable' ? (
        <Banner
          tone="caution"
          icon={CloudOff}
          title={t('wearables.unreachable')}
          detail={t('wearables.unreachableDetail')}
        />
      ) : (
        <Text variant="detail" color="quiet">
          {t('wearables.purpose')}
        </Text>
      )}
      {items.length > 0 && (
        <RowGroup>
          {items.map(item => (
            <WearableRow
              key={item.provider}
              account={item}
              onAction={action => setOpen({ action, provider: item.provider })}
            />
          ))}
        </RowGroup>
      )}
      {OpenSheet && account && <OpenSheet account={account} onClose={() => setOpen(undefined)} />}
    </>
  );
}
