import type { ChartOf, LocalDate } from '@daykeel/domain';
import { MonthGrid, type DayMark } from '../../../components/MonthGrid';
import { Panel } from '../../../components/Panel';
import { dotted } from '../../../i18n/medicine-text';
import { useChartContext } from '../hooks/chart-context';
import { useChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';
import { GoalPanel } from './GoalPanel';
import { TasksPanel } from './TasksPanel';

function StepsCalendar({ chart: { days, goal, period } }: { chart: ChartOf<'steps'> }) {
  const { t, measure, today } = useChartWords();
  const { showDay } = useChartContext();

  function markOf(date: LocalDate): DayMark | undefined {
    const total = days.find(day => day.date === date)?.total;
    if (total === undefined) return undefined;
    const met = total >= goal.target;
    return {
      share: total / goal.target,
      color: met ? 'good' : 'activity',
      tint: met ? 'goodTint' : undefined,
      label: dotted(measure.full({ type: 'steps', value1: total }), met && t('goal.met')),
    };
  }

  return (
    <Panel>
      <Captioned heading title={t('activity.calendar')} detail={t('activity.calendarKey')} />
      <MonthGrid month={period.first} today={today} markOf={markOf} onPick={showDay} />
    </Panel>
  );
}

export function ActivityInsights({ chart }: { chart: ChartOf<'steps'> }) {
  return (
    <>
      <GoalPanel chart={chart} />
      {chart.period.length === 'month' && chart.figures && <StepsCalendar chart={chart} />}
      <TasksPanel tasks={chart.tasks} />
    </>
  );
}
