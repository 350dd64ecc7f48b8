import {
  ribbonPath,
  timeOfMinute,
  typicalDayPlot,
  type RangeLimits,
  type TypicalDay,
} from '@daykeel/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { Panel } from '../../../components/Panel';
import { useLook } from '../../../theme';
import { Legend } from '../plot/Legend';
import { PLOT_HEIGHTS } from '../plot/plot-layout';
import { PlotPicture } from '../plot/PlotPicture';
import { usePlotLayout } from '../plot/use-plot-layout';
import { datesText } from '../words/period-text';
import { useChartWords, type ChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';

const SHADES = { outer: 0.18, inner: 0.3, both: 0.43 };

function summaryOf({ t, format, measure }: ChartWords, { hours }: TypicalDay): string {
  const byMedian = [...hours].sort((a, b) => a.median - b.median);
  const [lowest, highest] = [byMedian[0]!, byMedian.at(-1)!];
  return t('glucose.typicalDay.spoken', {
    lowest: measure.full({ type: 'glucose', value1: lowest.median }),
    lowestAt: format.time(timeOfMinute(lowest.hour * 60)),
    highest: measure.full({ type: 'glucose', value1: highest.median }),
    highestAt: format.time(timeOfMinute(highest.hour * 60)),
  });
}

export function TypicalDayPanel({ day, limits }: { day: TypicalDay; limits?: RangeLimits }) {
  const words = useChartWords();
  const { t, units } = words;
  const ink = useLook().colors.glucose;
  const { plot, outer, inner } = useMemo(
    () => typicalDayPlot(day, limits, units),
    [day, limits, units],
  );
  const { layout, holder } = usePlotLayout(plot, {
    type: 'glucose',
    length: 'day',
    plotHeight: PLOT_HEIGHTS.small,
    hasDoseRow: false,
  });
  return (
    <Panel gap="sm">
      <Captioned
        heading
        title={t('glucose.typicalDay.title')}
        detail={t('glucose.typicalDay.basis', { dates: datesText(words, day) })}
      />
      <View {...holder}>
        <PlotPicture smooth plot={plot} layout={layout} ink={ink} summary={summaryOf(words, day)}>
          <Path d={ribbonPath(outer, layout.frame)} fill={ink} opacity={SHADES.outer} />
          <Path d={ribbonPath(inner, layout.frame)} fill={ink} opacity={SHADES.inner} />
        </PlotPicture>
      </View>
      <Legend
        ink={ink}
        entries={[
          { swatch: 'line', label: t('glucose.typicalDay.median') },
          { swatch: { shade: SHADES.both }, label: t('glucose.typicalDay.inner') },
          { swatch: { shade: SHADES.outer }, label: t('glucose.typicalDay.outer') },
        ]}
      />
    </Panel>
  );
}
