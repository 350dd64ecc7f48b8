import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { space } from '../theme';
import { FormField, type FormFieldProps } from './Field';
import { RoundButton } from './RoundButton';

export function PasswordField<Values extends FieldValues, Output>(
  field: FormFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      trailing={
        <RoundButton
          kind="plain"
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'password.hide' : 'password.show')}
          style={{ marginEnd: -space.sm }}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
