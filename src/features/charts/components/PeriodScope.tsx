import type { LocalDate } from '@daykeel/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useUser } from '../../../services/session/use-session';
import { ChartContext, TurnContext } from '../hooks/chart-context';
import type { PeriodChoice } from '../hooks/use-period-choice';
import type { ChartSource } from '../source/chart-source';

interface PeriodScopeProps {
  source: ChartSource;
  choice: PeriodChoice;
  children: ReactNode;
}

/** The column that a chart or a report stands in, and what its parts know of their surroundings. */
export function PeriodScope({ source: { zone, own }, choice, children }: PeriodScopeProps) {
  const { today, turn, show } = choice;
  const { t } = useTranslation(['charts', 'readings', 'common']);
  const format = useFormat();
  const measure = useMeasureText();
  const units = useUser();
  const setting = useMemo(
    () => ({
      words: { t, format, measure, units, zone, today },
      own,
      showDay: (date: LocalDate) => show({ length: 'day', date }),
    }),
    [t, format, measure, units, zone, today, own, show],
  );
  return (
    <ChartContext value={setting}>
      <TurnContext value={turn}>
        <Column gap="md">{children}</Column>
      </TurnContext>
    </ChartContext>
  );
}
