import { lastTakenWarning, type Dose, type DoseSource, type Instant } from '@daykeel/domain';
import { useHeld } from './use-held';

/**
 * The "Last taken" time of each row, by dose key. One that a Take further down brings up waits for
 * the next minute or visit, since its line would push that button from under the finger.
 */
export function useLastTaken(source: DoseSource, topToBottom: Dose[], visit: number, now: Instant) {
  const rows = topToBottom.map(dose => ({ dose, at: lastTakenWarning(source, dose, now) }));
  const earlier = useHeld(new Map(rows.map(row => [row.dose.key, row])), `${visit}/${now}`);
  const isJustTaken = ({ key, status }: Dose) =>
    status === 'taken' && earlier.get(key)?.dose.status !== 'taken';

  return new Map(
    rows.map(({ dose: { key, medicine }, at }, index) => {
      const cause = topToBottom.findIndex(dose => dose.medicine === medicine && isJustTaken(dose));
      return [key, cause > index && earlier.get(key)?.at === null ? null : at];
    }),
  );
}
