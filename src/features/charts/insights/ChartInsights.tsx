import { hasDailyTotals, localDateOf, type Chart, type Figures } from '@daykeel/domain';
import { FIGURE_CELL_WIDTH, Grid } from '../../../components/Grid';
import { Panel } from '../../../components/Panel';
import { describeChange } from '../words/figure-text';
import { momentText } from '../words/stop-text';
import { useChartWords } from '../words/use-chart-words';
import { ActivityInsights } from './ActivityInsights';
import { ChangeLine } from './ChangeLine';
import { FigureTile } from './FigureTile';
import { GlucoseInsights } from './GlucoseInsights';
import { MedicineChanges } from './MedicineChanges';
import { HomeAverage, PressureInsights } from './PressureInsights';
import { SleepInsights } from './SleepInsights';
import { TraceTiles } from './TraceTiles';
import { TypicalDayPanel } from './TypicalDayPanel';

const EXTREMES = ['lowest', 'highest'] as const;

function OwnInsights({ chart }: { chart: Chart }) {
  switch (chart.type) {
    case 'bp':
      return <PressureInsights chart={chart} />;
    case 'glucose':
      return <GlucoseInsights chart={chart} />;
    case 'sleep':
      return <SleepInsights chart={chart} />;
    case 'steps':
      return <ActivityInsights chart={chart} />;
    default:
      return chart.traces.length > 1 && <TraceTiles traces={chart.traces} />;
  }
}

function CommonFigures({ chart, figures }: { chart: Chart; figures: Figures }) {
  const words = useChartWords();
  const { t, format, zone, today } = words;
  const { type, previous, period } = chart;
  const whenOf = (at: number) =>
    hasDailyTotals(chart) ? format.day(localDateOf(at, zone), today) : momentText(words, at);
  return (
    <>
      {figures.average.count > 1 && (
        <Grid cellWidth={FIGURE_CELL_WIDTH}>
          {EXTREMES.map(extreme => (
            <FigureTile
              key={extreme}
              label={t(extreme)}
              figure={{ type, ...figures[extreme] }}
              detail={whenOf(figures[extreme].at)}
            />
          ))}
        </Grid>
      )}
      {previous && (
        <Panel>
          <ChangeLine
            {...describeChange(words, {
              type,
              before: previous,
              after: figures.average,
              length: period.length,
            })}
          />
        </Panel>
      )}
    </>
  );
}

/** The figures beneath a chart: the measure's own, those that all have, and the longer view. */
export function ChartInsights({ chart }: { chart: Chart }) {
  return (
    <>
      <OwnInsights chart={chart} />
      {chart.figures && <CommonFigures chart={chart} figures={chart.figures} />}
      {chart.type === 'bp' && chart.figures && <HomeAverage home={chart.home} />}
      {chart.type === 'glucose' && chart.typicalDay && (
        <TypicalDayPanel day={chart.typicalDay} limits={chart.ranges.glucose} />
      )}
      <MedicineChanges changes={chart.changes} />
    </>
  );
}
