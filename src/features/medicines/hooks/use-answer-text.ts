import { isMedicineDose, localDateOf, type Dose, type Zone } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../i18n/medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';

/** When a dose was taken or why it was skipped; empty while it is unanswered. */
export function useAnswerText(dose: Dose, zone: Zone): string {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  if (dose.status !== 'taken' || dose.actedAt === null) return dose.answer?.skipReason ?? '';
  const date = localDateOf(dose.actedAt, zone);
  const clock = format.timeAt(dose.actedAt, zone);
  const time =
    date === dose.date ? clock : t('dose.otherDay', { time: clock, day: format.date(date) });
  return dotted(
    t(isMedicineDose(dose) ? 'dose.takenAt' : 'dose.doneAt', { time }),
    dose.answer?.lateRecorded && t('dose.late'),
  );
}
