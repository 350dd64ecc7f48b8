import { emailSchema, passwordSchema, unitsFor, userSchema } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { FailureBanner } from '../../../components/FailureBanner';
import { FormField } from '../../../components/Field';
import { Page } from '../../../components/Page';
import { PasswordField } from '../../../components/PasswordField';
import { useWording } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { hasCode } from '../../../services/http/has-code';
import { EmailField } from '../components/EmailField';
import { Opening } from '../components/Opening';
import { useCodeSignIn, useSendCode } from '../hooks/use-sign-in';

const formSchema = z.object({
  displayName: userSchema.shape.displayName,
  email: emailSchema,
  password: z
    .string()
    .transform(typed => typed || undefined)
    .pipe(passwordSchema.optional()),
});

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  const { role, proven } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const { language, country } = useWording().choices;
  const sendCode = useSendCode();
  const signIn = useCodeSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: proven?.email ?? '', password: '' },
  });

  const submit = handleSubmit(({ email, ...typed }) => {
    const errand = { email, profile: { role, language, ...unitsFor(country), ...typed } };
    if (email !== proven?.email) return sendCode.mutate(errand);
    signIn.mutate(
      { ...errand, code: proven.code },
      { onError: error => hasCode(error, 'code_invalid') && sendCode.mutate(errand) },
    );
  });

  return (
    <Page
      title=""
      footer={
        <>
          <FailureBanner
            error={sendCode.error ?? (hasCode(signIn.error, 'code_invalid') ? null : signIn.error)}
          />
          <ActionButton
            label={t('common:continue')}
            height="main"
            busy={sendCode.isPending || signIn.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Opening
        title={t('create.title')}
        message={t(role === 'patient' ? 'create.patient' : 'create.member')}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('create.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} onNext={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        hint={t('create.passwordHint')}
        onSubmitEditing={submit}
      />
      <Banner icon={Info} title={t('create.notAdvice')} detail={t('common:disclaimer')} />
    </Page>
  );
}
