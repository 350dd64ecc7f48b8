import type { Entity, Zone } from '@daykeel/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../session/use-session';
import type { PatientRecords } from './patient-records';

/**
 * The patient's records, as an object that is new whenever one of `entities` changes.
 * List it as a dependency of the `useMemo` that reads from it.
 */
export function useRecords(...entities: Entity[]): PatientRecords {
  const { records } = useAccount();
  const version = useSyncExternalStore(records.subscribe, () => records.version(entities));
  return useMemo(() => ({ ...records, seenVersion: version }), [records, version]);
}

export const usePatientZone = (): Zone => useRecords('zone_change').zone();
