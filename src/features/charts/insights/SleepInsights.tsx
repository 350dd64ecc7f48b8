import type { ChartOf } from '@daykeel/domain';
import { Grid } from '../../../components/Grid';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { clockSpanText } from '../words/stop-text';
import { useChartWords } from '../words/use-chart-words';
import { FigureTile } from './FigureTile';
import { GoalPanel } from './GoalPanel';

const EDGES = ['bed', 'wake'] as const;

export function SleepInsights({ chart }: { chart: ChartOf<'sleep'> }) {
  const words = useChartWords();
  const { t, format } = words;
  const { usual, days, period } = chart;
  const oneDay = period.length === 'day';
  const sleeps = oneDay ? days.flatMap(day => day.sleeps) : [];
  return (
    <>
      {usual && (
        <Grid>
          {EDGES.map(edge => (
            <FigureTile
              key={edge}
              label={oneDay ? t(`sleep.${edge}`) : t(`sleep.usual.${edge}`)}
              figure={format.time(usual[edge])}
            />
          ))}
        </Grid>
      )}
      {sleeps.some(sleep => sleep.nap) && (
        <RowGroup>
          {sleeps.map(sleep => (
            <ListRow
              key={sleep.from}
              title={t(sleep.nap ? 'sleep.nap' : 'sleep.night')}
              detail={clockSpanText(words, sleep)}
              value={format.duration(sleep.minutes)}
            />
          ))}
        </RowGroup>
      )}
      <GoalPanel chart={chart} />
    </>
  );
}
