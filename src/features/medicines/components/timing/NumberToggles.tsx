import { View } from 'react-native';
import type { Option } from '../../../../components/choice';
import { Tappable } from '../../../../components/Tappable';
import { Text } from '../../../../components/Text';
import { radius, size, space, themedStyles } from '../../../../theme';

interface NumberTogglesProps {
  label: string;
  /** An option's `detail` is what a screen reader says in place of its short label. */
  options: readonly Option<number>[];
  value: readonly number[];
  onChange(value: number[]): void;
}

/** Round switches, seven to a line where they fit: weekdays, or days of the month. */
export function NumberToggles({ label, options, value, onChange }: NumberTogglesProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map(option => {
        const on = value.includes(option.value);
        const others = value.filter(number => number !== option.value);
        return (
          <Tappable
            key={option.value}
            role="checkbox"
            aria-checked={on}
            aria-label={option.detail}
            style={styles.place}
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
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.md },
  place: { minWidth: largeText ? '25%' : '14.28%', alignItems: 'center' },
  toggle: {
    minWidth: largeText ? size.mainButton : size.touch,
    minHeight: largeText ? size.mainButton : size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
  on: { backgroundColor: colors.action },
}));
