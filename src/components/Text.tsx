import type { Language } from '@daykeel/domain';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { keptInOrder } from '../i18n/placeholders';
import {
  scriptOf,
  typeface,
  useLook,
  type ColorName,
  type TextVariant,
  type Theme,
  type Weight,
} from '../theme';
import { variedStyle } from './varied-style';

/** iOS mirrors "left" with the layout. Left unset, text would follow the phone's language instead. */
const START = Platform.OS === 'ios' ? 'left' : undefined;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  centered?: boolean;
  /** Digits of equal width, for columns and countdowns. */
  tabular?: boolean;
}

/** Lets a large email address wrap at its @, and keeps a line in another script in its own order. */
function typeset(text: string, { direction, language, largeText }: Theme): string {
  const wrappable = largeText ? text.replace('@', '@\u200b') : text;
  return direction === 'rtl'
    ? wrappable.replace(/.+/g, line => keptInOrder(line, language))
    : wrappable;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  tabular,
  style,
  children,
  ...rest
}: TextProps) {
  const isPlain = typeof children === 'string';
  const script = isPlain ? scriptOf(children) : undefined;
  const look = useTextStyle(variant, color, weight, script);
  const theme = useLook();
  return (
    <NativeText
      // The theme has applied the person's text size already.
      allowFontScaling={false}
      // Without it, Android ignores the soft hyphens in long words.
      android_hyphenationFrequency="normal"
      style={[
        look,
        centered && styles.centered,
        tabular && styles.tabular,
        rest.selectable && script !== theme.language && styles.asWritten,
        style,
      ]}
      {...rest}
    >
      {isPlain && !rest.selectable ? typeset(children, theme) : children}
    </NativeText>
  );
}

const useTextStyle = variedStyle(
  (
    { colors, direction, language, textScale },
    variant: TextVariant,
    color: ColorName,
    weight?: Weight,
    script?: Language,
  ) => ({
    ...typeface(script ?? language, textScale)(variant, weight),
    color: colors[color],
    writingDirection: direction,
    textAlign: START,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  }),
);

const styles = StyleSheet.create({
  // What can be copied gets no hidden marks, and takes its direction from its own first letter.
  asWritten: { writingDirection: 'auto' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
