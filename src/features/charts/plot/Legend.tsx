import type { MarkShape } from '@daykeel/domain';
import Svg, { Path, Rect } from 'react-native-svg';
import { View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { space, useLook } from '../../../theme';
import { Marks } from './Marks';
import { GOAL_DASHES } from './PlotBackdrop';

const SIDE = 14;
const MIDDLE = SIDE / 2;
const ACROSS = `M0 ${MIDDLE}H${SIDE}`;

type Swatch = MarkShape | 'line' | 'goal' | 'range' | { shade: number };

export interface LegendEntry {
  swatch: Swatch;
  label: string;
}

function SwatchShape({ swatch, ink }: { swatch: Swatch; ink: string }) {
  const { colors } = useLook();
  const square = { x: 1, y: 1, width: SIDE - 2, height: SIDE - 2, rx: 3 };
  if (typeof swatch === 'object') return <Rect {...square} fill={ink} opacity={swatch.shade} />;
  if (swatch === 'line') return <Path d={ACROSS} stroke={ink} strokeWidth={2.25} />;
  if (swatch === 'goal')
    return <Path d={ACROSS} stroke={colors.text} strokeDasharray={GOAL_DASHES} />;
  if (swatch === 'range') {
    return (
      <Rect
        {...square}
        fill={colors.good}
        fillOpacity={0.16}
        stroke={colors.good}
        strokeOpacity={0.5}
      />
    );
  }
  return <Marks shape={swatch} ink={ink} places={[{ x: MIDDLE, y: MIDDLE }]} />;
}

export function Legend({ entries, ink }: { entries: LegendEntry[]; ink: string }) {
  return (
    <Row wrap style={{ columnGap: space.md, rowGap: space.xs }}>
      {entries.map(({ swatch, label }) => (
        <Row key={label} gap="xs" style={{ maxWidth: '100%' }}>
          <View aria-hidden>
            <Svg width={SIDE} height={SIDE}>
              <SwatchShape swatch={swatch} ink={ink} />
            </Svg>
          </View>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
