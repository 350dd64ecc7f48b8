import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { radius, size, space, themedStyles } from '../theme';
import { FieldError } from './Field';
import { Column } from './Layout';
import { Text } from './Text';

interface CodeBoxesProps {
  label: string;
  length: number;
  kind: 'digits' | 'letters';
  value: string;
  /** Gets the text as typed or pasted, spaces and hyphens included. */
  onChange(text: string): void;
  error?: string;
}

/** One box for each character of a code. A code reads left to right in every language. */
export function CodeBoxes({ label, length, kind, value, onChange, error }: CodeBoxesProps) {
  const styles = useStyles();
  const digits = kind === 'digits';
  return (
    <Column gap="sm">
      <CodeField
        aria-label={label}
        autoFocus
        cellCount={length}
        maxLength={length * 3}
        value={value}
        onChangeText={onChange}
        keyboardType={digits ? 'number-pad' : 'ascii-capable'}
        autoCapitalize="characters"
        autoComplete={digits ? 'one-time-code' : 'off'}
        rootStyle={styles.boxes}
        textInputStyle={styles.unseen}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.box, error ? styles.wrong : null, isFocused && styles.focused]}
          >
            <Text variant="heading" style={styles.symbol}>
              {symbol}
            </Text>
          </View>
        )}
      />
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = themedStyles(({ colors, direction }) => ({
  boxes: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', gap: space.xs },
  box: {
    flex: 1,
    minHeight: size.mainButton + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: size.ring,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  unseen: { color: 'transparent' },
  symbol: { fontSize: size.iconLarge },
  focused: { borderColor: colors.action },
  wrong: { borderColor: colors.danger },
}));
