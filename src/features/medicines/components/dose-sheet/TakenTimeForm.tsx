import {
  instantOf,
  isMedicineDose,
  localDateOf,
  localTimeOf,
  takenTimeLimits,
  takenTimeProblem,
  type Dose,
} from '@daykeel/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { Banner } from '../../../../components/Banner';
import { useDateTimePrompt } from '../../../../components/DateTimePrompt';
import { FieldError } from '../../../../components/Field';
import { Grid } from '../../../../components/Grid';
import { PickerField } from '../../../../components/PickerField';
import { useProblemText } from '../../../../i18n/use-problem-text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { usePatientZone } from '../../../../services/records/use-records';
import { usePorts } from '../../../../services/services-context';
import { useToday } from '../../../../services/use-today';
import { useAnswers } from '../../hooks/use-answers';
import { useNextDoseText } from '../../hooks/use-next-dose-text';

/** Keeps the next dose in view, so that a missed one is not made up for on top of it. */
function NextDoseNotice({ medicineId }: { medicineId: string }) {
  const { t } = useTranslation('medicines');
  const next = useNextDoseText(medicineId);
  if (!next) return null;
  return <Banner icon={BellRing} title={next} detail={t('dose.nextHint')} />;
}

/** Asks when a dose was taken: to record it afterwards, or to correct its time. */
export function TakenTimeForm({ dose, onDone }: { dose: Dose; onDone(): void }) {
  const { t } = useTranslation(['medicines', 'common']);
  const { clock } = usePorts();
  const { ask, dialog } = useDateTimePrompt();
  const format = useFormat();
  const problemText = useProblemText();
  const answers = useAnswers();
  const zone = usePatientZone();
  const today = useToday();
  const [takenAt, setTakenAt] = useState(
    () => (dose.status === 'taken' && dose.actedAt) || Math.min(dose.dueAt, clock.now()),
  );
  const [date, time] = [localDateOf(takenAt, zone), localTimeOf(takenAt, zone)];
  const problem = takenTimeProblem(dose, takenAt, clock.now());
  const recordLabel = t(isMedicineDose(dose) ? 'dose.recordTaken' : 'dose.recordDone');

  async function pickDate() {
    const min = localDateOf(takenTimeLimits(dose, clock.now()).earliest, zone);
    const picked = await ask({ mode: 'date', value: date, min, max: today, title: t('dose.day') });
    if (picked) setTakenAt(instantOf(picked, time, zone));
  }

  async function pickTime() {
    const picked = await ask({ mode: 'time', value: time, title: t('timing.time') });
    if (picked) setTakenAt(instantOf(date, picked, zone));
  }

  return (
    <>
      <Grid>
        <PickerField
          label={t('dose.day')}
          value={format.day(date, today)}
          onPress={() => void pickDate()}
        />
        <PickerField
          label={t('timing.time')}
          value={format.time(time)}
          onPress={() => void pickTime()}
        />
      </Grid>
      <FieldError message={problemText(problem)} />
      {dose.status === 'missed' && dose.medicine && (
        <NextDoseNotice medicineId={dose.medicine.id} />
      )}
      <ActionButton
        height="main"
        label={dose.status === 'taken' ? t('common:save') : recordLabel}
        disabled={problem !== undefined}
        onPress={() => answers.takeAt(dose, takenAt) && onDone()}
      />
      {dialog}
    </>
  );
}
