import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useProblemText } from '../i18n/use-problem-text';
import { radius, size, space, themedStyles, useLook } from '../theme';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps extends TextInputProps {
  label: string;
  /** The label is spoken but not shown, as in a search box. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <View style={styles.firstLine}>
        <Glyph icon={CircleAlert} color="danger" size={size.iconSmall} />
      </View>
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export function Field({
  label,
  labelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const { colors, scheme, largeText } = useLook();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      {!labelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error ? styles.wrong : null]}>
        {icon && !largeText && <Glyph icon={icon} color="quiet" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.quiet}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `Field` bound to react-hook-form, showing its schema's problem in the person's language. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const problemText = useProblemText();
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problemText(fieldState.error?.message)}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, font, direction, largeText }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: size.ring,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  firstLine: { height: font('label').lineHeight, justifyContent: 'center' },
  focused: { borderColor: colors.action },
  wrong: { borderColor: colors.danger },
  input: {
    fontFamily: font('body').fontFamily,
    fontSize: font('body').fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: largeText ? space.sm : space.xs,
    paddingHorizontal: 0,
    color: colors.text,
    textAlign: direction === 'rtl' ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Longer text scrolls inside the field. Growing on, it would carry the caret under the keyboard.
  multiline: {
    minHeight: size.control * 2,
    maxHeight: size.control * 4,
    paddingVertical: space.sm,
    textAlignVertical: 'top',
  },
}));
