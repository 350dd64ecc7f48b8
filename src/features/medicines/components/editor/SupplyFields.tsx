import Package from 'lucide-react-native/icons/package';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../../components/Field';
import { Column } from '../../../../components/Layout';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useProblemText } from '../../../../i18n/use-problem-text';
import { space } from '../../../../theme';
import type { MedicineForm } from '../../forms/medicine-form';
import { AmountField } from '../AmountField';

const AMOUNTS = ['count', 'refillAmount'] as const;

export function SupplyFields({ form: { control }, unit }: { form: MedicineForm; unit: string }) {
  const { t } = useTranslation('medicines');
  const problemText = useProblemText();
  const tracked = useController({ control, name: 'supply.tracked' }).field;
  return (
    <>
      <SwitchRow
        icon={Package}
        title={t('supply.track')}
        on={tracked.value}
        onChange={tracked.onChange}
      />
      {tracked.value && (
        <Column gap="md" style={{ paddingBottom: space.lg }}>
          {AMOUNTS.map(name => (
            <Controller
              key={name}
              control={control}
              name={`supply.${name}`}
              render={({ field, fieldState }) => (
                <AmountField
                  ref={field.ref}
                  label={t(`supply.${name}`)}
                  unit={unit}
                  value={field.value}
                  error={problemText(fieldState.error?.message)}
                  onChangeText={field.onChange}
                />
              )}
            />
          ))}
          <FormField
            control={control}
            name="supply.remindDays"
            label={t('supply.remindDays')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </Column>
      )}
    </>
  );
}
