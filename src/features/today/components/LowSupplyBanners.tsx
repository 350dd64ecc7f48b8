import type { Medicine } from '@daykeel/domain';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { dotted } from '../../../i18n/medicine-text';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { useSupplyText } from '../../medicines/hooks/use-supply-text';

function LowSupplyBanner({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation('today');
  const navigation = useStack();
  const supply = useSupplyText(medicine);
  if (!supply?.low) return null;
  return (
    <Banner
      icon={Package}
      tone="caution"
      title={t('lowSupply.title', { name: medicine.name })}
      detail={dotted(supply.left, supply.runsOut)}
      action={{
        label: t('lowSupply.action'),
        onPress: () => navigation.navigate('MedicineDetail', { medicineId: medicine.id }),
      }}
    />
  );
}

/** A Take can bring one of these up, so they belong below the doses. */
export function LowSupplyBanners() {
  return useRecords('medicine')
    .list('medicine')
    .filter(({ active, supply }) => active && supply)
    .map(medicine => <LowSupplyBanner key={medicine.id} medicine={medicine} />);
}
