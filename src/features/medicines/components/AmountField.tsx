import { readTypedNumber } from '@daykeel/domain';
import { Field, type FieldProps } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { useMedicineText } from '../../../components/use-medicine-text';

/** A quantity of a medicine, with its unit beside it. */
export function AmountField({ unit, ...field }: FieldProps & { unit: string }) {
  const text = useMedicineText();
  return (
    <Field
      keyboardType="decimal-pad"
      selectTextOnFocus
      trailing={
        <Text variant="subtitle" color="quiet">
          {text.unitFor(readTypedNumber(field.value ?? '').value ?? 0, unit)}
        </Text>
      }
      {...field}
    />
  );
}
