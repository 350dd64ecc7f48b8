import type { Chart } from '@daykeel/domain';
import { useDeferredValue, useMemo } from 'react';
import { ChartInsights } from '../insights/ChartInsights';
import { ChartLinks } from './ChartLinks';

/** Most of this is below the screen's edge, so it follows a moment after the plot has painted. */
export function BeneathChart({ chart, everMeasured }: { chart: Chart; everMeasured: boolean }) {
  const settled = useDeferredValue<Chart | null>(chart, null);
  return useMemo(
    () =>
      settled && (
        <>
          <ChartInsights chart={settled} />
          <ChartLinks chart={settled} everMeasured={everMeasured} />
        </>
      ),
    [settled, everMeasured],
  );
}
