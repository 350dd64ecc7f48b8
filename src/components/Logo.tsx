import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { SeaGradient } from './SeaGradient';
import { size as sizes, useLook } from '../theme';

/** A boat sailing level under the sun. */
export function Logo({ size = sizes.hero }: { size?: number }) {
  const { colors } = useLook();
  const gradient = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <SeaGradient id={gradient} diagonal />
        <Rect width="96" height="96" rx="26" fill={`url(#${gradient})`} />
        <Circle cx="28" cy="27" r="7" fill={colors.sun} />
        <Path
          d="M50 18c13 10 21 24 22 40H50zM45 32v26H26c3-11 10-20 19-26zM20 63h56c-3 9-10 14-19 14H39c-9 0-16-5-19-14z"
          fill={colors.white}
        />
      </Svg>
    </View>
  );
}
