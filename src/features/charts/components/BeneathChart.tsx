import type { Chart } from '@daykeel/domain';
import { memo } from 'react';
import { AfterPaint } from '../../../components/AfterPaint';
import { ChartInsights } from '../insights/ChartInsights';
import { ChartLinks } from './ChartLinks';

interface BeneathChartProps {
  chart: Chart;
  everMeasured: boolean;
}

export const BeneathChart = memo(function BeneathChart({ chart, everMeasured }: BeneathChartProps) {
  return (
    <AfterPaint>
      <ChartInsights chart={chart} />
      <ChartLinks chart={chart} everMeasured={everMeasured} />
    </AfterPaint>
  );
});
