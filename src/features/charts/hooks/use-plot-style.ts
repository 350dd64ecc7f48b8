import type { ChartType, PlotStyle } from '@daykeel/domain';
import { useStore } from 'zustand';
import { useAttempt } from '../../../components/Snackbar';
import { useServices } from '../../../services/services-context';
import { storedValue } from '../../../services/stored-value';

const plotStyles = storedValue<Partial<Record<ChartType, PlotStyle>>>('plot-styles', {});

/** A line until the person picks bars; this phone remembers it for each chart. */
export function usePlotStyle(type: ChartType): [PlotStyle, (style: PlotStyle) => void] {
  const stored = plotStyles(useServices().deviceStore);
  const styles = useStore(stored);
  const attempt = useAttempt();
  return [styles[type] ?? 'line', style => attempt(() => stored.set({ ...styles, [type]: style }))];
}
