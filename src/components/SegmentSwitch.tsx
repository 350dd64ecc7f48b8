import { useEffect, useRef, useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion, radius, size, space, themedStyles } from '../theme';
import type { ChoiceProps } from './choice';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Offset {
  x: number;
  y: number;
}

const AT_REST: Offset = { x: 0, y: 0 };
const GLIDE = { duration: motion.calm, easing: Easing.out(Easing.cubic) };

/** Two to four choices side by side, such as Day, Week and Month. They wrap if they must. */
export function SegmentSwitch<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles();
  const places = useRef(new Map<T | undefined, LayoutRectangle>());
  const [move, setMove] = useState<{ to: T; from: Offset }>();

  function pick(next: T) {
    const [origin, target] = [places.current.get(value), places.current.get(next)];
    if (origin && target) setMove({ to: next, from: offsetBetween(origin, target) });
    onChange(next);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={[styles.segment, !chosen && styles.overThumb]}
            onLayout={({ nativeEvent }) => places.current.set(option.value, nativeEvent.layout)}
            onPress={() => pick(option.value)}
          >
            {chosen && <Thumb from={move && move.to === value ? move.from : AT_REST} />}
            <Text
              variant="label"
              weight={chosen ? 'SemiBold' : 'Medium'}
              color={chosen ? 'text' : 'quiet'}
              centered
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Lines up the outer edges, so that a wider thumb still sets off inside the track. */
function offsetBetween(origin: LayoutRectangle, target: LayoutRectangle): Offset {
  const x = origin.x - target.x;
  return { x: x > 0 ? x + origin.width - target.width : x, y: origin.y - target.y };
}

/** It belongs to the chosen segment, so it fits however they wrap, and slides in from the last. */
function Thumb({ from: { x, y } }: { from: Offset }) {
  const remaining = useSharedValue(x || y ? 1 : 0);
  useEffect(() => remaining.set(withTiming(0, GLIDE)), [remaining]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: x * remaining.get() }, { translateY: y * remaining.get() }],
  }));
  return <Animated.View style={[useStyles().thumb, slide]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overThumb: { zIndex: 1 },
  thumb: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    start: space.xs,
    end: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.raised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
