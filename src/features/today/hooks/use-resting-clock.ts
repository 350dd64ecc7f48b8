import { SECOND } from '@daykeel/domain';
import { useEffect, useReducer, useRef } from 'react';
import { usePorts } from '../../../services/services-context';
import { useNow } from '../../../services/use-now';
import { useHeld } from './use-held';

const HANDS_OFF = 8 * SECOND;

/**
 * The minute that Today goes by. A new one can turn a dose missed and so move rows, so it waits
 * until the screen has been left alone for a moment. Answers are stamped by the real clock.
 */
export function useRestingClock(visit: number) {
  const { clock } = usePorts();
  const touchedAt = useRef(0);
  const [turns, catchUp] = useReducer((count: number) => count + 1, 0);
  const minute = useNow();
  const now = useHeld(minute, `${visit}/${turns}`);

  useEffect(() => {
    touchedAt.current = clock.now();
  }, [clock, visit]);

  useEffect(() => {
    if (now === minute) return;
    const catchUpAtRest = () => clock.now() - touchedAt.current >= HANDS_OFF && catchUp();
    const timer = setInterval(catchUpAtRest, SECOND);
    catchUpAtRest();
    return () => clearInterval(timer);
  }, [clock, now, minute]);

  /** For `onStartShouldSetResponderCapture`, which sees every touch and here claims none. */
  function noteTouch() {
    touchedAt.current = clock.now();
    return false;
  }

  return { now, noteTouch };
}
