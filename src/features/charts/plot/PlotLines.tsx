import type { Plot, PlotFrame, PlotLine } from '@daykeel/domain';
import { View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { useLook, type Colors } from '../../../theme';

/** The margin that chart-kit leaves round its plot when it draws no labels. It has no setting. */
const MARGIN = { left: 10, top: 16, right: 18, bottom: 12 };
const SEE_THROUGH = { background: 'transparent', plotBackground: 'transparent' };

const STROKES = {
  main: { strokeWidth: 2.25 },
  second: { strokeWidth: 2, strokeOpacity: 0.6 },
  dense: { strokeWidth: 1.75 },
};

type Row = Record<string, Date | number | null>;

const keyOfLine = (index: number) => `line${index}`;
const noLabel = () => '';

/** An empty row breaks the line. One at each end makes the time axis span the whole period. */
function rowsOf({ lines, axis }: Plot): Row[] {
  const nothing = Object.fromEntries(lines.map((_, index) => [keyOfLine(index), null]));
  const emptyAt = (at: number): Row => ({ ...nothing, at: new Date(at) });
  const points = lines.flatMap((line, index) =>
    line.segments.flatMap(segment => [
      ...segment.map(({ at, value }) => ({ ...emptyAt(at), [keyOfLine(index)]: value })),
      emptyAt(axis.to),
    ]),
  );
  return [emptyAt(axis.from), ...points, emptyAt(axis.to)];
}

/** A series takes one threshold, so a line with two limits is drawn twice, the second only below. */
function seriesOf(
  line: PlotLine,
  yKey: string,
  ink: string,
  colors: Colors,
): LineChartSeries<Row>[] {
  const plain = { yKey, color: ink, ...STROKES[line.weight] };
  if (line.filled)
    return [{ ...plain, area: true, areaFill: { fromOpacity: 0.24, toOpacity: 0.02 } }];
  if (!line.limits) return [plain];
  const { low, high } = line.limits;
  return [
    { ...plain, threshold: { y: high, aboveColor: colors.danger } },
    {
      ...plain,
      key: `${yKey}-low`,
      threshold: { y: low, belowColor: colors.danger, aboveOpacity: 0 },
    },
  ];
}

interface PlotLinesProps {
  plot: Plot;
  frame: PlotFrame;
  ink: string;
  smooth?: boolean;
}

export function PlotLines({ plot, frame, ink, smooth }: PlotLinesProps) {
  const { colors } = useLook();
  if (plot.lines.length === 0) return null;
  return (
    <View
      style={{ position: 'absolute', start: frame.left - MARGIN.left, top: frame.top - MARGIN.top }}
    >
      <LineChart
        testID="plot-lines"
        data={rowsOf(plot)}
        xKey="at"
        series={plot.lines.flatMap((line, index) => seriesOf(line, keyOfLine(index), ink, colors))}
        width={frame.right - frame.left + MARGIN.left + MARGIN.right}
        height={frame.bottom - frame.top + MARGIN.top + MARGIN.bottom}
        yDomain={[plot.values.low, plot.values.high]}
        curve={smooth ? 'monotone' : 'linear'}
        theme={SEE_THROUGH}
        decimation={false}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        accessibilityLabel=""
      />
    </View>
  );
}
