import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { useProblemText } from '../../../../i18n/use-problem-text';
import type { MedicineForm } from '../../forms/medicine-form';
import { PhraseField } from '../PhraseField';

const USUAL = ['withFood', 'beforeFood', 'afterFood', 'emptyStomach', 'withWater'] as const;

export function InstructionRow({ form }: { form: MedicineForm }) {
  const { t } = useTranslation(['medicines', 'common']);
  const problemText = useProblemText();
  const { field, fieldState } = useController({ control: form.control, name: 'instruction' });
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Utensils}
        title={t('editor.instruction')}
        value={field.value || t('editor.noInstruction')}
        detail={problemText(fieldState.error?.message)}
        danger={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('editor.howToTake')} onClose={() => setOpen(false)}>
          <PhraseField
            label={t('editor.instruction')}
            suggestions={USUAL.map(name => t(`instructions.${name}`))}
            value={field.value ?? ''}
            onChange={phrase => field.onChange(phrase || null)}
          />
          <ActionButton height="main" label={t('common:done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
