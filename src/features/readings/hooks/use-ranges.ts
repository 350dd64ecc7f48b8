import { effectiveRanges, type RangeTable } from '@daykeel/domain';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/use-records';

/** The signed-in patient's safe ranges. */
export function useRanges(): RangeTable {
  const set = useRecords('safe_range').list('safe_range');
  return useMemo(() => effectiveRanges(set), [set]);
}
