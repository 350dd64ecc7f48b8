import { passwordChangeSchema, type PasswordChange } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { Page } from '../../../components/Page';
import { PasswordField } from '../../../components/PasswordField';
import { useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { ApiError } from '../../../services/http/api-error';
import { useServices } from '../../../services/services-context';
import { useSignedIn } from '../../../services/session/use-session';

const problemWithCurrent = (error: unknown) =>
  error instanceof ApiError ? error.fields.currentPassword : undefined;

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { api, session } = useServices();
  const { user, token } = useSignedIn();
  const snack = useSnack();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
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
      const message = problemWithCurrent(error);
      if (message) setError('currentPassword', { message }, { shouldFocus: true });
    },
  });
  const save = handleSubmit(passwords => change.mutate(passwords));

  return (
    <Page
      title={t(user.hasPassword ? 'password.change' : 'password.set')}
      footer={
        <>
          <FailureBanner error={problemWithCurrent(change.error) ? null : change.error} />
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
      {user.hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          hint={t('password.forgotten')}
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
    </Page>
  );
}
