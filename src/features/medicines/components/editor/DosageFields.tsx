import { DOSE_UNITS } from '@daykeel/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../../components/ChoiceSheet';
import { FormField } from '../../../../components/Field';
import { Grid } from '../../../../components/Grid';
import { PickerField } from '../../../../components/PickerField';
import { useMedicineText } from '../../../../components/use-medicine-text';
import type { MedicineForm } from '../../forms/medicine-form';

/** Room for "Concentración", a dose and "comprimido". */
const FIELD_WIDTHS = [104, 60, 140];

export function DosageFields({ form }: { form: MedicineForm }) {
  const { t } = useTranslation('medicines');
  const text = useMedicineText();
  const unit = useController({ control: form.control, name: 'doseUnit' }).field;
  const [choosingUnit, setChoosingUnit] = useState(false);

  /** A product's code stands for one strength, so another strength is no longer that product. */
  function typeStrength(strength: string) {
    form.setValue('strength', strength, { shouldDirty: true, shouldValidate: true });
    form.setValue('rxcui', null);
  }

  return (
    <>
      <Grid cellWidths={FIELD_WIDTHS} gap="sm">
        <FormField
          control={form.control}
          name="strength"
          label={t('editor.strength')}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={typeStrength}
        />
        <FormField
          control={form.control}
          name="doseAmount"
          label={t('editor.dose')}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <PickerField
          label={t('editor.unit')}
          value={text.unit(unit.value)}
          onPress={() => setChoosingUnit(true)}
        />
      </Grid>
      {choosingUnit && (
        <ChoiceSheet<string>
          label={t('editor.unit')}
          options={DOSE_UNITS.map(value => ({ value, label: text.unit(value) }))}
          value={unit.value}
          onChange={unit.onChange}
          onClose={() => setChoosingUnit(false)}
        />
      )}
    </>
  );
}
