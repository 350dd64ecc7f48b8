import type { TaskTally } from '@daykeel/domain';
import { Column } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';

export function TasksPanel({ tasks }: { tasks: TaskTally[] }) {
  const { t, format } = useChartWords();
  if (tasks.length === 0) return null;
  return (
    <Panel>
      <Captioned heading title={t('activity.tasks')} />
      {tasks.map(({ title, done, due }, index) => (
        <Column key={index} gap="sm">
          <Captioned title={title}>
            <Text variant="label" color="quiet" tabular>
              {t('activity.tasksDone', { done: format.number(done), due: format.number(due) })}
            </Text>
          </Captioned>
          <Meter label={title} share={done / due} color="activity" />
        </Column>
      ))}
    </Panel>
  );
}
