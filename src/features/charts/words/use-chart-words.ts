import { useChartContext, type ChartWords } from '../hooks/chart-context';

export type { ChartWords };

export const useChartWords = (): ChartWords => useChartContext().words;
