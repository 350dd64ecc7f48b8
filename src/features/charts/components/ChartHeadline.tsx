import { hasBothStyles, headlineOf, type Chart, type Figures } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import { FlagPill } from '../../../components/FlagPill';
import { Column, Row } from '../../../components/Layout';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { Pill } from '../../../components/Pill';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { Text } from '../../../components/Text';
import { useIsCramped } from '../../../components/use-is-cramped';
import { useLook } from '../../../theme';
import { usePlotStyle } from '../hooks/use-plot-style';
import { averageText, flagCounts } from '../words/figure-text';
import { useChartWords } from '../words/use-chart-words';

const STYLES = ['line', 'bars'] as const;

function RangePills({ chart }: { chart: Chart }) {
  const words = useChartWords();
  const cramped = useIsCramped();
  const counts = flagCounts(words, chart);
  const types = chart.traces.length > 0 ? chart.traces.map(trace => trace.type) : [chart.type];
  if (counts.length === 0) {
    const allJudged = types.every(type => chart.ranges[type]);
    return allJudged && <Pill tone="good" icon={Check} label={words.t('flagged.none')} />;
  }
  return (
    <Row
      wrap
      gap="xs"
      align="flex-start"
      style={{ maxWidth: '100%', flexDirection: cramped || counts.length > 2 ? 'row' : 'column' }}
    >
      {counts.map(({ flag, text }) => (
        <FlagPill key={text} flag={flag} label={text} />
      ))}
    </Row>
  );
}

export function ChartHeadline({ chart, figures }: { chart: Chart; figures: Figures }) {
  const words = useChartWords();
  const { t } = words;
  const { largeText } = useLook();
  const { type, period } = chart;
  const [style, setStyle] = usePlotStyle(type);
  return (
    <Row wrap justify="space-between">
      <Column style={{ maxWidth: '100%' }}>
        <Text variant="detail" color="quiet">
          {averageText(words, type, figures.average.count, period.length)}
        </Text>
        <MeasureFigure
          variant={largeText ? 'title' : 'figure'}
          measurement={{ type, ...headlineOf(figures) }}
        />
      </Column>
      {hasBothStyles(chart) && (
        <SegmentSwitch
          label={t('style.label')}
          options={STYLES.map(value => ({ value, label: t(`style.${value}`) }))}
          value={style}
          onChange={setStyle}
        />
      )}
      <RangePills chart={chart} />
    </Row>
  );
}
