import {
  medicineStops,
  nearestStop,
  plotOf,
  valueStops,
  type Chart,
  type ChartStop,
  type Figures,
} from '@daykeel/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { MEASURES } from '../../../components/measures';
import { Panel } from '../../../components/Panel';
import { SpokenChange } from '../../../components/SpokenChange';
import { dotted } from '../../../i18n/medicine-text';
import { useLook } from '../../../theme';
import { usePlotStyle } from '../hooks/use-plot-style';
import { PlotTouches } from '../plot/gestures';
import { Legend } from '../plot/Legend';
import { legendEntries } from '../plot/legend-entries';
import { PLOT_HEIGHTS } from '../plot/plot-layout';
import { PlotCursor } from '../plot/PlotCursor';
import { PlotPicture } from '../plot/PlotPicture';
import { usePlotLayout } from '../plot/use-plot-layout';
import { spokenSummary } from '../words/figure-text';
import { describeFlags } from '../words/flag-text';
import { describeStop } from '../words/stop-text';
import { useChartWords } from '../words/use-chart-words';
import { ChartHeadline } from './ChartHeadline';
import { StopDetail } from './StopDetail';

/** The same for a stop when its chart is built again, and for none on another chart. */
const nameOf = ({ type, period }: Chart, stop?: ChartStop) =>
  stop && [type, period.length, period.first, stop.kind, stop.at, stop.levels].join();

export function ChartCard({ chart, figures }: { chart: Chart; figures: Figures }) {
  const words = useChartWords();
  const { units, zone } = words;
  const ink = useLook().colors[MEASURES[chart.type].color];
  const [style] = usePlotStyle(chart.type);
  const plot = useMemo(() => plotOf(chart, units, zone, style), [chart, units, zone, style]);
  const stops = useMemo(
    () => [...valueStops(chart, zone, style), ...medicineStops(chart)],
    [chart, zone, style],
  );
  const { layout, holder } = usePlotLayout(plot, {
    type: chart.type,
    length: chart.period.length,
    plotHeight: plot.values.ticks.length > 0 ? PLOT_HEIGHTS.full : PLOT_HEIGHTS.timeline,
    hasDoseRow: chart.doses.length > 0,
  });

  const [touchedName, setTouchedName] = useState<string>();
  const touched = touchedName ? stops.find(stop => nameOf(chart, stop) === touchedName) : undefined;
  const text = touched && describeStop(words, touched);
  const flags = text && describeFlags(words, text.judged, chart.ranges);
  const bubble = text && {
    title: dotted(text.value, flags?.flagged && flags.text),
    lines: text.extent ? [text.extent, text.when] : [text.when],
  };
  const nameAt = (place: { x: number; y?: number }) =>
    nameOf(chart, nearestStop(stops, layout.frame, place));

  return (
    <Panel gap="sm">
      <ChartHeadline chart={chart} figures={figures} />
      <PlotTouches
        onTap={place =>
          setTouchedName(before => (before === nameAt(place) ? undefined : nameAt(place)))
        }
        onDrag={x => setTouchedName(nameAt({ x }))}
      >
        <View testID="plot" collapsable={false} {...holder}>
          <PlotPicture
            plot={plot}
            layout={layout}
            ink={ink}
            medicines={chart}
            summary={spokenSummary(words, chart, figures)}
          />
          {touched && bubble && <PlotCursor stop={touched} layout={layout} {...bubble} />}
        </View>
      </PlotTouches>
      <SpokenChange text={bubble && [bubble.title, ...bubble.lines].join('\n')} />
      {text?.about ? (
        <StopDetail text={text} flag={flags?.text} length={chart.period.length} />
      ) : null}
      <Legend entries={legendEntries(words, chart, plot)} ink={ink} />
    </Panel>
  );
}
