import { recordSchemas, type WritableEntity } from '@daykeel/domain';
import { useStore } from 'zustand';
import { useRecords } from '../records/use-records';
import { useAccount } from '../session/use-session';
import type { SyncStatus, WaitingChange } from './sync';

export const useSyncStatus = (): SyncStatus => useStore(useAccount().sync.status);

/** False while a new device still waits for its medicines and last days. */
export const useHasRecentRecords = (): boolean =>
  useStore(useAccount().sync.status, status => status.hasRecent);

export function useWaitingChanges(): WaitingChange[] {
  useSyncStatus();
  useRecords(...(Object.keys(recordSchemas) as WritableEntity[]));
  return useAccount().sync.waiting();
}
