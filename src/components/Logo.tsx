import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { size as sizes, useLook } from '../theme';

/** A sun rising over a hull and its keel. */
export function Logo({ size = sizes.hero }: { size?: number }) {
  const { colors } = useLook();
  const gradient = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.gaugeStart} />
            <Stop offset="1" stopColor={colors.gaugeEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="96" height="96" rx="26" fill={`url(#${gradient})`} />
        <Path d="M30 41a18 18 0 0 1 36 0z" fill={colors.white} opacity={0.85} />
        <Path
          d="M18 47h60c-3 10-12 16-24 17.5L50.5 77a2.6 2.6 0 0 1-5 0L42 64.5C30 63 21 57 18 47z"
          fill={colors.white}
        />
      </Svg>
    </View>
  );
}
