import type { UrgentValue } from '@daykeel/domain';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

/** Fixed advice after an urgent value is saved. It needs no network. */
export function UrgentAdviceSheet({ kind, onClose }: { kind: UrgentValue; onClose(): void }) {
  const { t } = useTranslation('readings');
  return (
    <Sheet title={t(`urgent.${kind}.title`)} onClose={onClose}>
      <RowGroup>
        <ListRow icon={RotateCcw} title={t(`urgent.${kind}.recheck`)} />
        <ListRow icon={Stethoscope} title={t('urgent.seekCare')} />
      </RowGroup>
      <Banner urgent tone="danger" icon={PhoneCall} title={t(`urgent.${kind}.emergency`)} />
      <Text variant="detail" color="quiet">
        {t('urgent.notWatched')}
      </Text>
      <ActionButton label={t('urgent.understood')} height="main" onPress={onClose} />
    </Sheet>
  );
}
