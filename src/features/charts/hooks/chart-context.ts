import type { LocalDate, Zone } from '@daykeel/domain';
import { createContext, useContext } from 'react';
import type { OwnActions } from '../source/chart-source';

/** What every part of a chart or a report knows about where it is shown. */
interface ChartSetting {
  zone: Zone;
  today: LocalDate;
  own: OwnActions | undefined;
  showDay(date: LocalDate): void;
  turn(periods: number): void;
}

export const ChartContext = createContext<ChartSetting | null>(null);

export function useChartContext(): ChartSetting {
  const setting = useContext(ChartContext);
  if (!setting) throw new Error('No ChartContext above this component');
  return setting;
}
