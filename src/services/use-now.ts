import { MINUTE, type Instant } from '@daykeel/domain';
import { useEffect, useReducer } from 'react';
import { usePorts } from './services-context';

/**
 * The current minute's last moment, so that whatever was saved just now lies before it.
 * The component renders again as each minute starts. To stamp a record, use `clock.now()`.
 */
export function useNow(): Instant {
  const { clock, device } = usePorts();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const minuteEnd = (Math.floor(clock.now() / MINUTE) + 1) * MINUTE;

  useEffect(() => {
    const timer = setTimeout(tick, minuteEnd - clock.now());
    const stops = [clock.onJump(tick), device.onForeground(tick), () => clearTimeout(timer)];
    return () => stops.forEach(stop => stop());
  }, [clock, device, minuteEnd, ticks]);

  return minuteEnd - 1;
}
