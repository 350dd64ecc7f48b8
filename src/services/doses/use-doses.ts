import { supplyOf, type DoseSource, type Medicine, type Supply } from '@daykeel/domain';
import { useDeferredValue, useMemo } from 'react';
import { useRecords } from '../records/use-records';
import { usePorts } from '../services-context';
import { useAccount } from '../session/use-session';
import { useNow } from '../use-now';
import { createDoseActions, type DoseActions } from './dose-actions';
import { DOSE_ENTITIES, doseSourceOf } from './dose-source';

/** What the domain's dose functions read: a new object whenever their results may differ. */
export function useDoseSource(): DoseSource {
  const records = useRecords(...DOSE_ENTITIES);
  return useMemo(() => doseSourceOf(records), [records]);
}

export function useDoseActions(): DoseActions {
  const { records } = useAccount();
  const { clock } = usePorts();
  return useMemo(() => createDoseActions(records, clock), [records, clock]);
}

/**
 * Undefined unless the medicine's supply is tracked. Working it out reads every dose since the last
 * count, so it follows a moment after a tap has painted.
 */
export function useSupply(medicine: Medicine | undefined): Supply | undefined {
  const records = useDeferredValue(useRecords(...DOSE_ENTITIES));
  const now = useNow();
  return useMemo(
    () => medicine && supplyOf(doseSourceOf(records), medicine, records.list('stock_change'), now),
    [records, medicine, now],
  );
}
