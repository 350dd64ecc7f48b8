import { isMedicineDose, type Dose, type Instant } from '@daykeel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../components/Snackbar';
import { useFormat } from '../../../i18n/WordingProvider';
import { useDoseActions } from '../../../services/doses/use-doses';
import { usePorts } from '../../../services/services-context';

/**
 * Answers doses and has a screen reader say the result. Each returns whether it was saved.
 * The row shows the result itself: a toast would cover the next dose's button with its Undo.
 */
export function useAnswers() {
  const { t } = useTranslation('medicines');
  const { device } = usePorts();
  const format = useFormat();
  const actions = useDoseActions();
  const attempt = useAttempt();

  return useMemo(() => {
    const answer = (
      doses: Dose[],
      outcome: 'taken' | 'done' | 'skipped' | 'undone',
      save: () => void,
    ) =>
      attempt(() => {
        save();
        device.announce(
          t(`dose.${outcome}Now`, { name: format.list(doses.map(({ name }) => name)) }),
        );
      });
    const takenOrDone = (doses: Dose[]) => (doses.every(isMedicineDose) ? 'taken' : 'done');
    return {
      take: (doses: Dose[]) => answer(doses, takenOrDone(doses), () => actions.take(doses)),
      takeAt: (dose: Dose, at: Instant) =>
        answer([dose], takenOrDone([dose]), () => actions.takeAt(dose, at)),
      skip: (dose: Dose, reason?: string) =>
        answer([dose], 'skipped', () => actions.skip([dose], reason)),
      undo: (dose: Dose) => answer([dose], 'undone', () => actions.undo([dose])),
    };
  }, [t, device, format, actions, attempt]);
}
