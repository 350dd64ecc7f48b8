import { createStore } from 'zustand';
import type { Clock } from '../../../src/platform/clock';
import { devApi } from '../dev-api';
import { onSwitch, type Switches } from '../switches';

export interface SharedClock extends Clock {
  /** Moves the server's clock, and every tab's with it. Null returns to the real time. */
  moveTo(instant: number | null): Promise<void>;
  /** Catches up with the server's clock. */
  follow(): Promise<void>;
}

export async function createSharedClock(switches: Switches): Promise<SharedClock> {
  const offset = createStore(() => 0);
  const tabs = new BroadcastChannel('clock');
  const follow = async () =>
    offset.setState((await devApi.get<{ offset: number }>('/clock')).data.offset);
  tabs.onmessage = follow;
  await follow();
  return {
    now: () => Date.now() + offset.getState(),
    timeZone: () => switches.getState().timeZone,
    onJump(listener) {
      const stops = [
        offset.subscribe(() => listener()),
        onSwitch(switches, 'timeZone', () => listener()),
      ];
      return () => stops.forEach(stop => stop());
    },
    follow,
    async moveTo(instant) {
      await devApi.put('/clock', { instant });
      tabs.postMessage('moved');
      await follow();
    },
  };
}
