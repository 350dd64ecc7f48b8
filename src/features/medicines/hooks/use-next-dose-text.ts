import { MISSED_AFTER, nextDose, onlyMedicine } from '@daykeel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/WordingProvider';
import { useDoseSource } from '../../../services/doses/use-doses';
import { useNow } from '../../../services/use-now';

/** "Next dose: Today 20:00", counting one that is due and not yet missed. */
export function useNextDoseText(medicineId: string): string | undefined {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const source = useDoseSource();
  const now = useNow();
  const next = useMemo(
    () => nextDose(onlyMedicine(source, medicineId), now - MISSED_AFTER),
    [source, medicineId, now],
  );
  return next && t('dose.next', { moment: format.moment(next.dueAt, source.zone, now) });
}
