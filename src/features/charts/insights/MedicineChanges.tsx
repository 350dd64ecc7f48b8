import { localDateOf, type MedicineChange } from '@daykeel/domain';
import { Fragment } from 'react';
import { Panel, Rule } from '../../../components/Panel';
import { useMedicineText } from '../../../components/use-medicine-text';
import { dotted } from '../../../i18n/medicine-text';
import { medicineChangeText } from '../words/stop-text';
import { useChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';

export function MedicineChanges({ changes }: { changes: MedicineChange[] }) {
  const words = useChartWords();
  const { t, format, zone, today } = words;
  const { dosage } = useMedicineText();
  if (changes.length === 0) return null;
  return (
    <Panel>
      <Captioned heading title={t('medicine.changes')} />
      {changes.map((change, index) => (
        <Fragment key={index}>
          <Rule />
          <Captioned
            title={medicineChangeText(words, change)}
            detail={dotted(
              format.day(localDateOf(change.at, zone), today),
              change.kind !== 'stopped' && dosage(change),
            )}
          />
        </Fragment>
      ))}
    </Panel>
  );
}
