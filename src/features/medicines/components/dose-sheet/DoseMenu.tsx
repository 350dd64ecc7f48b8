import { isEarly, isMedicineDose, type Dose } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/Panel';
import { useStack } from '../../../../navigation/screen-types';
import { useNow } from '../../../../services/use-now';
import { useAnswers } from '../../hooks/use-answers';

export type DoseStep = 'time' | 'reason';

interface DoseMenuProps {
  dose: Dose;
  linksToMedicine: boolean;
  onStep(step: DoseStep): void;
  onDone(): void;
}

export function DoseMenu({ dose, linksToMedicine, onStep, onDone }: DoseMenuProps) {
  const { t } = useTranslation(['medicines', 'common']);
  const navigation = useStack();
  const answers = useAnswers();
  const now = useNow();
  const { status, answer, medicine, schedule } = dose;
  const reasonTitle = t(answer?.skipReason ? 'dose.changeReason' : 'dose.addReason');
  const closing = (act: () => void) => () => {
    onDone();
    act();
  };
  return (
    <RowGroup>
      {status === 'taken' && (
        <ListRow icon={Clock} title={t('dose.changeTime')} onPress={() => onStep('time')} />
      )}
      {status !== 'taken' && !isEarly(dose, now) && (
        <ListRow
          icon={Check}
          title={t(isMedicineDose(dose) ? 'dose.recordTaken' : 'dose.recordDone')}
          onPress={() => onStep('time')}
        />
      )}
      {status !== 'taken' && (
        <ListRow
          icon={MessageSquare}
          title={status === 'skipped' ? reasonTitle : t('dose.skipWithReason')}
          onPress={() => onStep('reason')}
        />
      )}
      {answer && (
        <ListRow
          icon={Undo}
          title={t('common:undo')}
          trailing={false}
          onPress={closing(() => answers.undo(dose))}
        />
      )}
      {medicine && linksToMedicine && (
        <ListRow
          icon={Info}
          title={t('dose.about')}
          onPress={closing(() =>
            navigation.navigate('MedicineDetail', { medicineId: medicine.id }),
          )}
        />
      )}
      {!isMedicineDose(dose) && !schedule.archived && (
        <ListRow
          icon={Pencil}
          title={t('task.editTitle')}
          onPress={closing(() => navigation.navigate('TaskEditor', { scheduleId: schedule.id }))}
        />
      )}
    </RowGroup>
  );
}
