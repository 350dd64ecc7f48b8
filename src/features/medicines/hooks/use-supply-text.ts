import { localDateOf, type Medicine } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { useMedicineText } from '../../../components/use-medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useSupply } from '../../../services/doses/use-doses';
import { usePatientZone } from '../../../services/records/use-records';

/** What is left and when it runs out, in words. Undefined unless the supply is tracked. */
export function useSupplyText(medicine: Medicine) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const text = useMedicineText();
  const zone = usePatientZone();
  const supply = useSupply(medicine);
  if (!supply) return undefined;
  const { left, low, runsOutAt } = supply;
  return {
    low,
    left: t('supply.left', { amount: text.amount(left, medicine.doseUnit) }),
    runsOut:
      runsOutAt === null
        ? undefined
        : t('supply.runsOut', { date: format.date(localDateOf(runsOutAt, zone), 'medium') }),
  };
}
