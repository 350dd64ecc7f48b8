import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLook, type ColorName, type TextVariant, type Weight } from '../theme';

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
  ...rest
}: TextProps) {
  const { colors, direction, font } = useLook();
  return (
    <NativeText
      // The theme has applied the person's text size already.
      allowFontScaling={false}
      style={[
        font(variant, weight),
        {
          color: colors[color],
          writingDirection: direction,
          flexShrink: 1,
          minWidth: 0,
          maxWidth: '100%',
        },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
