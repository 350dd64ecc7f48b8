import { passwordChangeSchema, SIGN_IN_CODE_MINUTES, type PasswordChange } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { FormField } from '../../../components/Field';
import { Page } from '../../../components/Page';
import { PasswordField } from '../../../components/PasswordField';
import { useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { ApiError } from '../../../services/http/api-error';
import { useServices } from '../../../services/services-context';
import { useSignedIn } from '../../../services/session/use-session';
import { useMailCode } from '../../auth/hooks/use-sign-in';

const PROOFS = ['currentPassword', 'code'] as const;

const refusedProof = (error: unknown) =>
  PROOFS.find(field => error instanceof ApiError && field in error.fields);

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { api, session } = useServices();
  const { user, token } = useSignedIn();
  const snack = useSnack();
  const { control, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const [byCode, setByCode] = useState(false);
  const mailCode = useMailCode(() => {
    if (byCode) snack({ message: t('auth:code.sentAgain') });
    setValue('code', '');
    setByCode(true);
  });
  const change = useMutation({
    async mutationFn(passwords: PasswordChange) {
      await api.put('/account/password', passwords);
      await session.signIn({ token, user: { ...user, hasPassword: true } });
    },
    onSuccess() {
      snack({ message: t('password.saved') });
      navigation.goBack();
    },
    onError(error) {
      const field = refusedProof(error);
      if (field) setError(field, { message: error.message }, { shouldFocus: true });
    },
  });
  const save = handleSubmit(passwords => {
    mailCode.reset();
    change.mutate(passwords);
  });

  return (
    <Page
      title={t(user.hasPassword ? 'password.change' : 'password.set')}
      footer={
        <>
          <FailureBanner
            error={mailCode.error ?? (refusedProof(change.error) ? null : change.error)}
          />
          <ActionButton
            label={t('password.save')}
            height="main"
            busy={change.isPending}
            onPress={save}
          />
        </>
      }
    >
      <Text color="quiet">{t('password.othersSignedOut')}</Text>
      {byCode && (
        <FormField
          control={control}
          name="code"
          label={t('auth:code.label')}
          hint={t('auth:code.message', { email: user.email, minutes: SIGN_IN_CODE_MINUTES })}
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
      )}
      {user.hasPassword && !byCode && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('common:password.new')}
        hint={t('common:password.rule')}
        onSubmitEditing={save}
      />
      {user.hasPassword && (
        <ActionButton
          kind="plain"
          label={t(byCode ? 'auth:code.sendAgain' : 'auth:signIn.forgot')}
          busy={mailCode.isPending}
          onPress={() => mailCode.mutate({ email: user.email })}
        />
      )}
    </Page>
  );
}
