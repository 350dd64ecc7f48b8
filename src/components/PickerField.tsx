import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useFormat } from '../i18n/WordingProvider';
import { radius, size, space, themedStyles } from '../theme';
import { Glyph } from './Glyph';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Looks like a `Field`, but opens a picker. */
export function PickerField({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress(): void;
}) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Tappable aria-label={format.together([label, value])} style={styles.box} onPress={onPress}>
        <Text>{value}</Text>
        <Glyph icon={ChevronDown} size={size.iconSmall} />
      </Tappable>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
}));
