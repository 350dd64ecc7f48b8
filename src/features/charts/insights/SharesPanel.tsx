import {
  levelExtents,
  percentInRange,
  type GlucoseLevel,
  type GlucoseShares,
  type LevelExtent,
  type RangeLimits,
} from '@daykeel/domain';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { faded, radius, space, useLook } from '../../../theme';
import { useChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';

function useLevelColors(): Record<GlucoseLevel, string> {
  const { danger, good, sun, weight } = useLook().colors;
  return {
    veryLow: danger,
    low: faded(danger, 0.62),
    inRange: faded(good, 0.85),
    high: sun,
    veryHigh: weight,
  };
}

export function SharesBar({ shares }: { shares: GlucoseShares }) {
  const colors = useLevelColors();
  return (
    <Row aria-hidden gap="xxs">
      {shares.levels
        .filter(({ percent }) => percent > 0)
        .map(({ level, percent }) => (
          <View
            key={level}
            style={[styles.part, { flex: percent, backgroundColor: colors[level] }]}
          />
        ))}
    </Row>
  );
}

export function SharesPanel({ shares, limits }: { shares: GlucoseShares; limits: RangeLimits }) {
  const { t, format, measure, units } = useChartWords();
  const colors = useLevelColors();
  const extents = levelExtents(limits, units.glucoseUnit);
  const extentText = (extent: LevelExtent) =>
    'side' in extent
      ? t(`glucose.${extent.side}`, {
          value: measure.full({ type: 'glucose', value1: extent.value }),
        })
      : measure.range('glucose', extent);
  const rows = shares.levels.flatMap(share => {
    const extent = extents[share.level];
    return extent ? { ...share, extent } : [];
  });
  return (
    <Panel>
      <Captioned heading title={t(`glucose.shares.${shares.of}`)}>
        <Text variant="heading">{format.percent(percentInRange(shares))}</Text>
      </Captioned>
      <SharesBar shares={shares} />
      <Column gap="sm">
        {rows.reverse().map(({ level, percent, extent }) => (
          <Row key={level} accessible>
            <View style={[styles.swatch, { backgroundColor: colors[level] }]} />
            <Row fill wrap align="baseline" style={{ rowGap: 0 }}>
              <Text variant="label">{t(`glucose.levels.${level}`)}</Text>
              <Text variant="caption" color="quiet">
                {extentText(extent)}
              </Text>
            </Row>
            <Text variant="label" color={percent > 0 ? 'text' : 'quiet'} tabular>
              {format.percent(percent)}
            </Text>
          </Row>
        ))}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  part: { height: space.lg, minWidth: space.xs, borderRadius: radius.small / 2 },
  swatch: { width: space.md, height: space.md, borderRadius: radius.small / 2 },
});
