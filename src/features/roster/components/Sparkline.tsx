import type { Spark } from '@daykeel/domain';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { MEASURES } from '../../../components/measures';
import { size, useLook } from '../../../theme';

const [WIDTH, HEIGHT, STROKE] = [size.mainButton, size.iconLarge, size.ring];

/** The shape of a week's readings. The row beside it says the same in words. */
export function Sparkline({ type, values }: Spark) {
  const { colors } = useLook();
  if (values.length < 2) return null;
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const place = (share: number, length: number) => STROKE + share * (length - 2 * STROKE);
  const points = values.map((value, index) => {
    const drop = highest === lowest ? 0.5 : (highest - value) / (highest - lowest);
    return `${place(index / (values.length - 1), WIDTH)},${place(drop, HEIGHT)}`;
  });
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors[MEASURES[type].color]}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
