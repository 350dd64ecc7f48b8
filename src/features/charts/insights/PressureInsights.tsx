import { HOME_AVERAGE, type ChartOf } from '@daykeel/domain';
import { FIGURE_CELL_WIDTH, Grid } from '../../../components/Grid';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { Meter } from '../../../components/Meter';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { dotted } from '../../../i18n/medicine-text';
import { readingsCountText } from '../words/figure-text';
import { datesText } from '../words/period-text';
import { useChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';
import { FigureTile, NO_FIGURE } from './FigureTile';

const PARTS_OF_DAY = ['morning', 'evening'] as const;

export function PressureInsights({ chart }: { chart: ChartOf<'bp'> }) {
  const words = useChartWords();
  if (!chart.morning && !chart.evening) return null;
  return (
    <Grid cellWidth={FIGURE_CELL_WIDTH}>
      {PARTS_OF_DAY.map(part => (
        <FigureTile
          key={part}
          label={words.t(`pressure.${part}`)}
          figure={chart[part] ? { type: chart.type, ...chart[part] } : NO_FIGURE}
          detail={readingsCountText(words, chart[part]?.count ?? 0)}
        />
      ))}
    </Grid>
  );
}

export function HomeAverage({ home }: Pick<ChartOf<'bp'>, 'home'>) {
  const words = useChartWords();
  const { t, format } = words;
  const { average, fullDays } = home;
  const progress = t('pressure.home.progress', {
    done: format.number(fullDays),
    needed: format.number(HOME_AVERAGE.leastDays),
  });
  const basis = average ? readingsCountText(words, average.count) : progress;
  return (
    <Panel gap="sm">
      <Captioned
        heading
        title={t('pressure.home.title')}
        detail={dotted(datesText(words, home), basis)}
      />
      {average ? (
        <MeasureFigure variant="heading" measurement={{ type: 'bp', ...average }} />
      ) : (
        <Meter label={progress} share={fullDays / HOME_AVERAGE.leastDays} color="pressure" />
      )}
      <Text variant="caption" color="quiet">
        {t(average ? 'pressure.home.method' : 'pressure.home.needs')}
      </Text>
    </Panel>
  );
}
