import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { healthConnectionOf } from '../health/health-connection';

export function useHealthConnection() {
  const connection = healthConnectionOf(usePorts(), useAccount());
  // The bookmarks move with every page, and no screen shows them.
  const settings = useStore(
    connection.settings,
    useShallow(({ bookmarks, ...shown }) => shown),
  );
  return { connection, settings };
}
