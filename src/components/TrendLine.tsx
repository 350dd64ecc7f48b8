import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { size, space, useLook, type ColorName } from '../theme';

const END_RADIUS = 3;

interface TrendLineProps {
  /** Evenly spaced; null leaves a place empty. */
  values: readonly (number | null)[];
  color: ColorName;
  width?: number;
  height?: number;
}

/** The bare shape of some values. Whatever stands beside it says the same in words. */
export function TrendLine({
  values,
  color,
  width = 2 * size.control,
  height = space.xxl,
}: TrendLineProps) {
  const ink = useLook().colors[color];
  const known = values.filter(value => value !== null);
  const [lowest, highest] = [Math.min(...known), Math.max(...known)];
  const place = (share: number, length: number) => END_RADIUS + share * (length - 2 * END_RADIUS);
  const points = values.flatMap((value, index) => {
    if (value === null) return [];
    const drop = highest === lowest ? 0.5 : (highest - value) / (highest - lowest);
    return { x: place(index / (values.length - 1), width), y: place(drop, height) };
  });
  const end = points.at(-1);
  if (!end || points.length < 2) return null;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`}
          fill="none"
          stroke={ink}
          strokeWidth={size.ring}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={end.x} cy={end.y} r={END_RADIUS} fill={ink} />
      </Svg>
    </View>
  );
}
