import {
  decimalsOf,
  isFullyTyped,
  withoutLeadingSeparator,
  type NumberField,
} from '@daykeel/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useMeasureText } from '../../../components/use-measure-text';
import { useLook } from '../../../theme';
import type { ReadingForm } from '../hooks/use-reading-form';
import { BigBox, useBigBoxStyles } from './BigBox';

/** Room for "200,000" and a stray character, which is refused rather than cut off. */
const MAX_CHARACTERS = 9;

interface BigNumberFieldProps {
  form: ReadingForm;
  field: NumberField;
  doubtful?: boolean;
  autoFocus?: boolean;
  /** Moves on to the next field. */
  onFilled?: () => void;
  ref(element: TextInput | null): void;
}

export function BigNumberField({
  form,
  field,
  doubtful,
  autoFocus,
  onFilled,
  ref,
}: BigNumberFieldProps) {
  const styles = useBigBoxStyles();
  const { scheme } = useLook();
  const { t } = useTranslation('readings');
  const text = useMeasureText();
  const [focused, setFocused] = useState(false);
  const { field: input, fieldState } = useController({ control: form.control, name: field.name });

  const { quantity, optional } = field;
  const label =
    quantity === 'systolic' || quantity === 'diastolic' ? t(quantity) : text.name(quantity);
  const unit = quantity === 'steps' ? t('form.dayTotal') : text.unitName(field.unit);
  const caption = optional ? t('form.optionalUnit', { unit }) : unit;

  return (
    <BigBox label={label} caption={caption} doubtful={doubtful && !fieldState.isDirty}>
      <TextInput
        ref={element => {
          input.ref(element);
          ref(element);
        }}
        aria-label={label}
        accessibilityHint={caption}
        allowFontScaling={false}
        autoComplete="off"
        autoFocus={autoFocus}
        selectTextOnFocus={input.value !== ''}
        inputMode={decimalsOf(field.unit) > 0 ? 'decimal' : 'numeric'}
        enterKeyHint={onFilled ? 'next' : 'done'}
        submitBehavior={onFilled ? 'submit' : 'blurAndSubmit'}
        keyboardAppearance={scheme}
        maxLength={MAX_CHARACTERS}
        value={input.value}
        onChangeText={raw => {
          const typed = withoutLeadingSeparator(raw);
          const deleted = input.value.startsWith(typed);
          input.onChange(typed);
          // A new diastolic number can settle what was wrong with the systolic one.
          if (form.getFieldState('value1').invalid) void form.trigger('value1');
          if (!deleted && isFullyTyped(typed, field)) onFilled?.();
        }}
        onSubmitEditing={onFilled}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          input.onBlur();
        }}
        style={[
          styles.box,
          styles.input,
          doubtful && !fieldState.isDirty && styles.doubtful,
          focused && styles.focused,
          fieldState.invalid && styles.wrong,
        ]}
      />
    </BigBox>
  );
}
