import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLook } from '../theme';

/** Fades the page out behind the floating bar, so that no half line shows beneath it. */
export function BottomFade({ height }: { height: number }) {
  const { colors } = useLook();
  const fade = useId();
  return (
    <View
      aria-hidden
      style={{ position: 'absolute', start: 0, end: 0, bottom: 0, height, pointerEvents: 'none' }}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.5" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${fade})`} />
      </Svg>
    </View>
  );
}
