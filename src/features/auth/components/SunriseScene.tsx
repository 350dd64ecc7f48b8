import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import { useId } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { SeaGradient } from '../../../components/SeaGradient';
import { Glyph } from '../../../components/Glyph';
import { motion, radius, size, space, themedStyles, useLook } from '../../../theme';

const BADGES = [
  { icon: Pill, color: 'pressure', place: { start: '9%', top: '30%' } },
  { icon: Check, color: 'good', place: { start: '26%', top: '8%' } },
  { icon: HeartPulse, color: 'heart', place: { end: '10%', top: '20%' } },
] as const;

/** A week of readings, which doubles as the sea's nearest wave. */
const READINGS = [
  [24, 226],
  [76, 214],
  [128, 228],
  [180, 219],
  [232, 229],
  [284, 215],
  [336, 223],
] as const;
const WAVE = `M0 220L${READINGS.join('L')}L360 219`;

/** A boat on an even keel at sunrise. */
export function SunriseScene() {
  const styles = useStyles();
  const { colors } = useLook();
  const sea = useId();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox="0 -20 360 280" preserveAspectRatio="xMidYMax slice">
        <SeaGradient id={sea} />
        <G fill={colors.sun}>
          <Circle cx="180" cy="182" r="150" opacity={0.1} />
          <Circle cx="180" cy="182" r="118" opacity={0.2} />
          <Circle cx="180" cy="182" r="88" />
        </G>
        <Path d="M0 186q45-12 90 0t90 0 90 0 90 0v74H0z" fill={`url(#${sea})`} />
        <Path d="M184 62q46 44 50 98h-50z" fill={colors.white} />
        <Path d="M174 84q-30 32-42 76h42z" fill={colors.white} opacity={0.85} />
        <Rect x="177" y="54" width="4" height="116" rx="2" fill={colors.hull} />
        <Path d="M118 167h126q-8 30-38 32h-50q-30-2-38-32z" fill={colors.hull} />
        <Path d="M0 198q45 10 90 0t90-2 90 2 90-2v64H0z" fill={`url(#${sea})`} />
        <Path d={`${WAVE}V260H0z`} fill={colors.white} opacity={0.18} />
        <Path d={WAVE} fill="none" stroke={colors.white} strokeWidth={2.5} strokeLinejoin="round" />
        {READINGS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r="4.5" fill={colors.white} />
        ))}
      </Svg>
      {BADGES.map(({ icon, color, place }, index) => (
        <Animated.View
          key={color}
          entering={FadeInDown.duration(motion.calm).delay(index * motion.quick)}
          style={[styles.badge, place]}
        >
          <Glyph icon={icon} color={color} size={size.iconLarge} />
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scene: {
    width: '100%',
    aspectRatio: 360 / 280,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.actionTint,
  },
  badge: {
    position: 'absolute',
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
