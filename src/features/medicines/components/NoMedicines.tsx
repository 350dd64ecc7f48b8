import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Panel } from '../../../components/Panel';
import { useStack } from '../../../navigation/screen-types';

export function NoMedicines() {
  const { t } = useTranslation('medicines');
  const navigation = useStack();
  return (
    <Panel>
      <EmptyState
        icon={Pill}
        title={t('list.empty')}
        message={t('list.emptyHint')}
        action={{
          label: t('list.addMedicine'),
          icon: Plus,
          onPress: () => navigation.navigate('MedicineEditor'),
        }}
      />
    </Panel>
  );
}
