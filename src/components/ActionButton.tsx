import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { radius, size, space, tintOf, useLook, type ColorName, type Tone } from '../theme';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const HEIGHTS = { compact: size.touch, regular: size.control, main: size.mainButton };

export interface ActionButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  height?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function ActionButton({
  label,
  kind = 'filled',
  tone = 'action',
  height = 'regular',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: ActionButtonProps) {
  const { colors, largeText } = useLook();
  const ink: ColorName = kind === 'filled' ? 'onFill' : tone;
  const grounds = { filled: colors[tone], tinted: colors[tintOf(tone)], plain: undefined };
  const sides = largeText ? space.md : space.lg;
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: space.sm,
          minHeight: HEIGHTS[height],
          minWidth: size.touch,
          maxWidth: '100%',
          paddingHorizontal: kind === 'plain' ? space.sm : sides,
          paddingVertical: largeText ? space.sm : space.xs,
          borderRadius: radius.button,
          backgroundColor: grounds[kind],
        },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !largeText && <Glyph icon={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}
