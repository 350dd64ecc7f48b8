import type { ReactNode } from 'react';
import { Column } from '../../../components/Layout';
import { ChartContext } from '../hooks/chart-context';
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
  return (
    <ChartContext value={{ zone, own, today, turn, showDay: date => show({ length: 'day', date }) }}>
      <Column gap="md">{children}</Column>
    </ChartContext>
  );
}
