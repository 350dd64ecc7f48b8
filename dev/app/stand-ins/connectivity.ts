import { createStore } from 'zustand';
import type { Connectivity } from '../../../src/platform/connectivity';
import { devApi } from '../dev-api';
import { onSwitch, type Switches } from '../switches';

/** Going offline also cuts this tab's `line` to the server, so its requests really fail. */
export async function createConnectivity(line: string, switches: Switches): Promise<Connectivity> {
  const online = createStore(() => true);
  const report = () => online.setState(navigator.onLine && !switches.getState().offline);
  const cut = async (offline: boolean) => {
    await devApi.put(`/lines/${line}`, { offline });
    report();
  };
  await cut(switches.getState().offline);
  onSwitch(switches, 'offline', offline => void cut(offline));
  addEventListener('online', report);
  addEventListener('offline', report);
  return {
    isOnline: online.getState,
    onChange: listener => online.subscribe(now => listener(now)),
  };
}
