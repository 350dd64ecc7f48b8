import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Option } from '../../../../components/choice';
import { Tappable } from '../../../../components/Tappable';
import { Text } from '../../../../components/Text';
import { radius, size, space, themedStyles, useLook } from '../../../../theme';

interface NumberTogglesProps {
  label: string;
  /** An option's `detail` is what a screen reader says in place of its short label. */
  options: readonly Option<number>[];
  value: readonly number[];
  onChange(value: number[]): void;
}

/** Arabic does not shorten its weekdays, so they need more than a circle. */
const LETTERS_IN_A_CIRCLE = 5;
const CIRCLE = size.touch - space.xxs;
/** The page's margins, and the padding and border of the card around them. */
const BESIDE = 4 * space.lg + 2;

/** Round switches, seven to a line where they fit: weekdays, or days of the month. */
export function NumberToggles({ label, options, value, onChange }: NumberTogglesProps) {
  const styles = useStyles();
  const { largeText } = useLook();
  const wide = largeText || options.some(option => option.label.length > LETTERS_IN_A_CIRCLE);
  const overhang = (7 * size.touch + BESIDE - useSafeAreaFrame().width) / 2;
  const inSevens = !wide && overhang <= space.sm;
  const circles = inSevens ? styles.oneOfSeven : styles.oneOfFive;
  const marginHorizontal = -Math.max(space.xxs, inSevens ? overhang : 0);
  return (
    <View role="group" aria-label={label} style={[styles.group, { marginHorizontal }]}>
      {options.map(option => {
        const on = value.includes(option.value);
        const others = value.filter(number => number !== option.value);
        return (
          <Tappable
            key={option.value}
            role="checkbox"
            aria-checked={on}
            aria-label={option.detail}
            style={[styles.touch, wide ? styles.oneOfFour : circles]}
            onPress={() => onChange(on ? others : [...others, option.value].sort((a, b) => a - b))}
          >
            <View style={[styles.toggle, on && styles.on]}>
              <Text variant="caption" weight="SemiBold" color={on ? 'onFill' : 'quiet'}>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  touch: { minHeight: size.touch, justifyContent: 'center' },
  oneOfSeven: { minWidth: '14.28%', alignItems: 'center' },
  oneOfFive: { minWidth: '20%', alignItems: 'center' },
  oneOfFour: { minWidth: '25%', paddingHorizontal: space.xxs },
  toggle: {
    minWidth: CIRCLE,
    minHeight: largeText ? size.mainButton : CIRCLE,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
  on: { backgroundColor: colors.action },
}));
