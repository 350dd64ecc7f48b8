import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Ports } from '../../platform/ports';
import { ApiError } from './api-error';

const mayPass = (error: Error) =>
  error instanceof ApiError && (error.code === 'unreachable' || error.status >= 500);

export function createQueries({ connectivity, device }: Ports): QueryClient {
  onlineManager.setEventListener(setOnline => {
    setOnline(connectivity.isOnline());
    return connectivity.onChange(setOnline);
  });
  focusManager.setEventListener(setFocused => {
    setFocused(device.isForeground());
    return device.onForeground(setFocused);
  });
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && mayPass(error) },
      // Offline, an action fails at once. Paused, it would run when nobody expects it any more.
      mutations: { networkMode: 'always' },
    },
  });
}
