import type { PeriodLength } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import type { StopText } from '../words/stop-text';
import { useChartContext } from './chart-context';

/** Where a stop leads from a chart of this length, if anywhere. */
export function useStopLink(length: PeriodLength) {
  const { t } = useTranslation('charts');
  const { own, showDay } = useChartContext();
  return ({ leadsTo = {} }: StopText) => {
    const { day, reading } = leadsTo;
    if (day && length !== 'day') return { label: t('links.day'), open: () => showDay(day) };
    return reading && own && { label: t('links.reading'), open: () => own.openReading(reading) };
  };
}
