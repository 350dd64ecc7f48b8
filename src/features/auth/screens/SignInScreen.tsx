import { emailSchema, passwordSignInSchema } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { Page } from '../../../components/Page';
import { PasswordField } from '../../../components/PasswordField';
import type { ScreenProps } from '../../../navigation/screen-types';
import { hasCode } from '../../../services/http/has-code';
import { useSessionState } from '../../../services/session/use-session';
import { EmailField } from '../components/EmailField';
import { Opening } from '../components/Opening';
import { usePasswordSignIn, useSendCode } from '../hooks/use-sign-in';

const isWrongLogin = (error: unknown) => hasCode(error, 'invalid_credentials');

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const session = useSessionState();
  const signIn = usePasswordSignIn();
  const sendCode = useSendCode();
  const { control, handleSubmit, getValues, setError, setFocus, trigger } = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { email: (session.status === 'signedOut' && session.email) || '', password: '' },
  });

  const submit = handleSubmit(login => {
    sendCode.reset();
    signIn.mutate(login, {
      onError: error => isWrongLogin(error) && setError('password', { message: error.message }),
    });
  });

  async function mailCode() {
    signIn.reset();
    if (await trigger('email', { shouldFocus: true }))
      sendCode.mutate({ email: emailSchema.parse(getValues('email')) });
  }

  return (
    <Page
      title=""
      footer={
        <>
          <FailureBanner
            error={sendCode.error ?? (isWrongLogin(signIn.error) ? null : signIn.error)}
          />
          <ActionButton
            label={t('signIn.submit')}
            height="main"
            busy={signIn.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Opening title={t('signIn.title')} message={t('signIn.message')} />
      <EmailField control={control} onNext={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <ActionButton
        kind="plain"
        height="compact"
        label={t('signIn.forgot')}
        style={{ alignSelf: 'flex-end' }}
        onPress={() => navigation.navigate('NewPassword', { email: getValues('email') })}
      />
      <ActionButton
        kind="tinted"
        icon={Mail}
        label={t('signIn.byCode')}
        busy={sendCode.isPending}
        onPress={mailCode}
      />
    </Page>
  );
}
