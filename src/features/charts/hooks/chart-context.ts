import type { LocalDate, UnitChoices, Zone } from '@daykeel/domain';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { AppFormats } from '../../../i18n/app-formats';
import type { MeasureText } from '../../../i18n/measure-text';
import type { OwnActions } from '../source/chart-source';

/** The reader's language and units, with the patient's days. */
export interface ChartWords {
  t: TFunction<['charts', 'readings', 'common']>;
  format: AppFormats;
  measure: MeasureText;
  units: UnitChoices;
  zone: Zone;
  today: LocalDate;
}

/** What every part of a chart or a report knows about where it is shown. */
interface ChartSetting {
  words: ChartWords;
  own: OwnActions | undefined;
  showDay(date: LocalDate): void;
}

export const ChartContext = createContext<ChartSetting | null>(null);

export function useChartContext(): ChartSetting {
  const setting = useContext(ChartContext);
  if (!setting) throw new Error('No ChartContext above this component');
  return setting;
}

/** Turns by a number of periods. It changes with the period, which the setting above does not. */
export const TurnContext = createContext<(periods: number) => void>(() => undefined);
