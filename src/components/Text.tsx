import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { keptInOrder } from '../i18n/placeholders';
import { useLook, type ColorName, type TextVariant, type Weight } from '../theme';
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
  const look = useTextStyle(variant, color, weight);
  const { direction, language } = useLook();
  // A note or a name may be in another script than the app's, and keeps its own order.
  const shown =
    direction === 'rtl' && typeof children === 'string'
      ? children.replace(/.+/g, line => keptInOrder(line, language))
      : children;
  return (
    <NativeText
      // The theme has applied the person's text size already.
      allowFontScaling={false}
      // Without it, Android ignores the soft hyphens in long words.
      android_hyphenationFrequency="normal"
      style={[look, centered && styles.centered, tabular && styles.tabular, style]}
      {...rest}
    >
      {shown}
    </NativeText>
  );
}

const useTextStyle = variedStyle(
  ({ colors, direction, font }, variant: TextVariant, color: ColorName, weight?: Weight) => ({
    ...font(variant, weight),
    color: colors[color],
    writingDirection: direction,
    textAlign: START,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  }),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
