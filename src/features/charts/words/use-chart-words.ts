import { useTranslation } from 'react-i18next';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useUser } from '../../../services/session/use-session';
import { useChartContext } from '../hooks/chart-context';

/** The reader's language and units, with the patient's days. */
export function useChartWords() {
  const { t } = useTranslation(['charts', 'readings', 'common']);
  const { zone, today } = useChartContext();
  return { t, format: useFormat(), measure: useMeasureText(), units: useUser(), zone, today };
}
export type ChartWords = ReturnType<typeof useChartWords>;
