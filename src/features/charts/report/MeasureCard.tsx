import {
  headlineOf,
  percentInRange,
  type MeasureReport,
  type Period,
  type RangeLimits,
} from '@daykeel/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Glyph, GlyphTile } from '../../../components/Glyph';
import { Grid } from '../../../components/Grid';
import { Column, Row } from '../../../components/Layout';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { MEASURES } from '../../../components/measures';
import { Panel, Rule, TappablePanel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { TrendLine } from '../../../components/TrendLine';
import { size, space, useLook } from '../../../theme';
import { useChartContext } from '../hooks/chart-context';
import { ChangeLine } from '../insights/ChangeLine';
import { SharesBar } from '../insights/SharesPanel';
import { averageText, describeChange } from '../words/figure-text';
import { useChartWords } from '../words/use-chart-words';

interface MeasureCardProps {
  measure: MeasureReport;
  period: Period;
  limits?: RangeLimits;
}

function Figure({ label, value, flagged }: { label: string; value: string; flagged?: boolean }) {
  return (
    <Column gap="xxs" justify="space-between" style={{ flexGrow: 1 }}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="strong" color={flagged ? 'danger' : 'text'} tabular>
        {value}
      </Text>
    </Column>
  );
}

function MeasureFigures({ measure: { type, figures, shares }, limits }: MeasureCardProps) {
  const { t, format, measure } = useChartWords();
  const outOfRangeLabel = useTranslation('reports').t('outOfRange');
  const outOfRange = figures.below + figures.above;
  if (figures.average.count === 1 && !limits) return null;
  return (
    <>
      <Rule />
      <Grid cellWidth={size.hero}>
        <Figure label={t('lowest')} value={measure.value({ type, ...figures.lowest })} />
        <Figure label={t('highest')} value={measure.value({ type, ...figures.highest })} />
        {limits ? (
          <Figure
            label={outOfRangeLabel}
            value={format.number(outOfRange)}
            flagged={outOfRange > 0}
          />
        ) : (
          <Column />
        )}
      </Grid>
      {shares && (
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="caption" color="quiet">
              {t(`glucose.shares.${shares.of}`)}
            </Text>
            <Text variant="strong">{format.percent(percentInRange(shares))}</Text>
          </Row>
          <SharesBar shares={shares} />
        </Column>
      )}
    </>
  );
}

/** One measure's part of a report. For the patient it leads to the chart of the same period. */
export function MeasureCard(props: MeasureCardProps) {
  const words = useChartWords();
  const { own } = useChartContext();
  const { largeText } = useLook();
  const { period } = props;
  const { type, figures, previous, trend } = props.measure;
  const { average } = figures;
  const content = (
    <>
      <Row gap="md">
        {!largeText && <GlyphTile {...MEASURES[type]} />}
        <Column fill gap="xxs">
          <Text variant="strong">{words.measure.name(type)}</Text>
          <Text variant="caption" color="quiet">
            {averageText(words, type, average.count, period.length)}
          </Text>
        </Column>
        {own && <Glyph icon={ChevronRight} color="quiet" directional />}
      </Row>
      <Row wrap justify="space-between">
        <MeasureFigure variant="title" measurement={{ type, ...headlineOf(figures) }} />
        <TrendLine values={trend} color={MEASURES[type].color} />
      </Row>
      {previous && (
        <ChangeLine
          {...describeChange(words, {
            type,
            before: previous,
            after: average,
            length: period.length,
          })}
        />
      )}
      <MeasureFigures {...props} />
    </>
  );
  if (!own) return <Panel>{content}</Panel>;
  return (
    <TappablePanel style={{ gap: space.md }} onPress={() => own.openChart(type, period)}>
      {content}
    </TappablePanel>
  );
}
