import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  const online = createStore(() => true);
  // NetInfo's reachability test would call an outside host. Our own requests are the test.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return {
    isOnline: online.getState,
    onChange: listener => online.subscribe(now => listener(now)),
  };
}
