import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useFormat } from '../i18n/WordingProvider';
import { radius, size, space, themedStyles } from '../theme';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RoundButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  kind?: 'outlined' | 'filled' | 'plain';
  /** A count on its corner; say it in `label` too. */
  count?: number;
  directional?: boolean;
}

export function RoundButton({
  icon,
  label,
  kind = 'outlined',
  count = 0,
  directional,
  style,
  ...rest
}: RoundButtonProps) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Tappable aria-label={label} style={[styles.button, styles[kind], style]} {...rest}>
      <Glyph icon={icon} color={kind === 'filled' ? 'onFill' : 'text'} directional={directional} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="axis" weight="Bold" color="onFill">
            {format.number(Math.min(count, 99))}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: size.line, borderColor: colors.line },
  filled: { backgroundColor: colors.action },
  plain: {},
  count: {
    position: 'absolute',
    top: -space.xxs,
    end: -space.xxs,
    minWidth: size.icon,
    minHeight: size.icon,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
