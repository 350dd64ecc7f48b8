import { isEarly, isMedicineDose, MINUTE, type Dose } from '@daykeel/domain';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useSnack } from '../../../components/Snackbar';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { usePatientZone } from '../../../services/records/use-records';
import { usePorts } from '../../../services/services-context';
import { useNow } from '../../../services/use-now';
import { DoseSheet, type DoseSheetProps } from '../../medicines/components/dose-sheet/DoseSheet';
import { useAnswers } from '../../medicines/hooks/use-answers';
import type { MainAction } from '../main-action';

type MarkingActions = Record<MainAction | 'skip' | 'undo' | 'open', (dose: Dose) => void> & {
  takeAll(doses: Dose[]): void;
};

const MarkingContext = createContext<MarkingActions | null>(null);

export function useMarking(): MarkingActions {
  const marking = useContext(MarkingContext);
  if (!marking) throw new Error('No Marking above this component');
  return marking;
}

function EarlyQuestion({ doses, onClose }: { doses: Dose[]; onClose(): void }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const answers = useAnswers();
  const zone = usePatientZone();
  const now = useNow();
  const dueAt = doses[0]?.dueAt ?? now;
  return (
    <ConfirmSheet
      title={t('early.title')}
      message={t('early.message', {
        count: doses.length,
        names: format.list(doses.map(({ name }) => name)),
        time: format.timeAt(dueAt, zone),
        duration: format.duration(Math.ceil((dueAt - now) / MINUTE)),
      })}
      confirmLabel={t('early.confirm')}
      onConfirm={() => {
        onClose();
        answers.take(doses);
      }}
      onClose={onClose}
    />
  );
}

/** Gives the dose rows inside it their actions, and shows the sheets that those lead to. */
export function Marking({ children }: { children: ReactNode }) {
  const { t } = useTranslation('medicines');
  const { clock } = usePorts();
  const navigation = useStack();
  const answers = useAnswers();
  const snack = useSnack();
  const [sheet, setSheet] = useState<Omit<DoseSheetProps, 'onClose'> | null>(null);
  const [early, setEarly] = useState<Dose[] | null>(null);

  const actions = useMemo((): MarkingActions => {
    function takeAll(doses: Dose[]) {
      if (doses.some(dose => isMedicineDose(dose) && isEarly(dose, clock.now()))) setEarly(doses);
      else answers.take(doses);
    }
    function skip(dose: Dose) {
      if (!answers.skip(dose)) return;
      const askReason = () => setSheet({ dose, step: 'reason' });
      snack({
        message: t('dose.skippedNow', { name: dose.name }),
        action: { label: t('dose.addReason'), onPress: askReason },
      });
    }
    const askTime = (dose: Dose) => setSheet({ dose, step: 'time' });
    return {
      takeAll,
      skip,
      take: dose => takeAll([dose]),
      done: dose => answers.take([dose]),
      yes: dose => answers.takeAt(dose, dose.dueAt),
      log: ({ schedule }) =>
        navigation.navigate('LogReading', { type: schedule.readingType ?? undefined }),
      recordTaken: askTime,
      recordDone: askTime,
      open: dose => setSheet({ dose }),
      undo: answers.undo,
    };
  }, [t, clock, navigation, answers, snack]);

  return (
    <MarkingContext value={actions}>
      {children}
      {sheet && <DoseSheet {...sheet} onClose={() => setSheet(null)} />}
      {early && <EarlyQuestion doses={early} onClose={() => setEarly(null)} />}
    </MarkingContext>
  );
}
