import { useStore } from 'zustand';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { healthConnectionOf } from '../health/health-connection';

export function useHealthConnection() {
  const connection = healthConnectionOf(usePorts(), useAccount());
  return { connection, settings: useStore(connection.settings) };
}
