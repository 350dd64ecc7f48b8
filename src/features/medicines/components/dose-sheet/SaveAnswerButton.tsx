import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { FieldError } from '../../../../components/Field';

interface SaveAnswerButtonProps {
  label: string;
  disabled?: boolean;
  /** Returns whether it was saved. */
  save(): boolean;
  onSaved(): void;
}

/** Shows a failure itself, since a toast would be hidden behind the sheet. */
export function SaveAnswerButton({ label, disabled, save, onSaved }: SaveAnswerButtonProps) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  return (
    <>
      {failed && <FieldError message={t('failure.notSaved')} />}
      <ActionButton
        height="main"
        label={label}
        disabled={disabled}
        onPress={() => (save() ? onSaved() : setFailed(true))}
      />
    </>
  );
}
