import { useSyncExternalStore } from 'react';
import { usePorts } from './services-context';

export function useOnline(): boolean {
  const { connectivity } = usePorts();
  return useSyncExternalStore(connectivity.onChange, connectivity.isOnline);
}
