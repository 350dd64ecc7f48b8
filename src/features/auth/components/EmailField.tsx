import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/Field';

interface EmailFieldProps<Values extends { email: string }, Output> {
  control: Control<Values, unknown, Output>;
  onNext(): void;
}

export function EmailField<Values extends { email: string }, Output>({
  control,
  onNext,
}: EmailFieldProps<Values, Output>) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      control={control}
      name={'email' as FieldPath<Values>}
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onNext}
    />
  );
}
