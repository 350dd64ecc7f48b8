import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Field, FieldError } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useProblemText } from '../../../i18n/use-problem-text';
import { space } from '../../../theme';
import type { ReadingForm } from '../hooks/use-reading-form';

/** The reading's note, written in a sheet that sits above the keyboard. */
export function NoteRow({ form }: { form: ReadingForm }) {
  const { t } = useTranslation(['readings', 'common']);
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const error = useProblemText()(fieldState.error?.message);
  const note = field.value.trim();

  function close() {
    setOpen(false);
    void form.trigger('note');
  }

  return (
    <View style={fieldState.invalid && { paddingBottom: space.md }}>
      <ListRow
        icon={PenLine}
        title={t('form.note')}
        detail={note}
        value={note ? undefined : t('common:optional')}
        onPress={() => setOpen(true)}
      />
      <FieldError message={error} />
      {open && (
        <Sheet title={t('form.note')} onClose={close}>
          <Field
            labelHidden
            multiline
            autoFocus
            label={t('form.note')}
            hint={t('form.noteHint')}
            error={error}
            value={field.value}
            onChangeText={field.onChange}
          />
          <ActionButton label={t('common:done')} height="main" onPress={close} />
        </Sheet>
      )}
    </View>
  );
}
