import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '../theme';
import type { ChoiceProps } from './choice';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Pills to pick one from. They scroll from edge to edge of the page, or else `wrap`. */
export function ChoiceChips<T>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<T> & { wrap?: boolean }) {
  const styles = useStyles();
  const pageWidth = useSafeAreaFrame().width;
  // A tablet's page ends short of the screen's edge, where a pill would be cut in mid-air.
  const wraps = wrap || pageWidth > size.readableWidth;
  const scroller = useRef<ScrollView>(null);
  const places = useRef(new Map<T | undefined, LayoutRectangle>());

  const reveal = useCallback(
    (animated: boolean) => {
      const place = places.current.get(value);
      if (place)
        scroller.current?.scrollTo({
          x: Math.max(0, place.x + (place.width - pageWidth) / 2),
          animated,
        });
    },
    [value, pageWidth],
  );
  useEffect(() => reveal(true), [reveal]);

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wraps ? styles.wrapped : styles.inset]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={[styles.chip, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => {
              places.current.set(option.value, nativeEvent.layout);
              if (chosen) reveal(false);
            }}
          >
            <Text variant="label" color={chosen ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { direction: 'ltr' }]}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, direction }) => ({
  // Platforms disagree on where a right-to-left scroll view starts, so only the pills are mirrored.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { flexDirection: 'row', gap: space.sm },
  inset: {
    flexGrow: 1,
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    paddingHorizontal: space.lg,
  },
  wrapped: { flexWrap: 'wrap' },
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.action },
}));
