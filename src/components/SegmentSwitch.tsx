import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { motion, radius, size, space, themedStyles } from '../theme';
import type { ChoiceProps } from './choice';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Two to four choices side by side, such as Day, Week and Month. They wrap if they must. */
export function SegmentSwitch<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            {chosen && (
              <Animated.View entering={FadeIn.duration(motion.quick)} style={styles.thumb} />
            )}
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
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
