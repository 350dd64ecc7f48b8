import { emailSchema, passwordSchema } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { Page } from '../../../components/Page';
import { PasswordField } from '../../../components/PasswordField';
import type { ScreenProps } from '../../../navigation/screen-types';
import { EmailField } from '../components/EmailField';
import { Opening } from '../components/Opening';
import { useSendCode } from '../hooks/use-sign-in';

const formSchema = z.object({ email: emailSchema, newPassword: passwordSchema });

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const sendCode = useSendCode();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email, newPassword: '' },
  });
  const submit = handleSubmit(errand => sendCode.mutate(errand));

  return (
    <Page
      title=""
      footer={
        <>
          <FailureBanner error={sendCode.error} />
          <ActionButton
            label={t('reset.submit')}
            height="main"
            busy={sendCode.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Opening title={t('reset.title')} message={t('reset.message')} />
      <EmailField control={control} onNext={() => setFocus('newPassword')} />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('common:password.new')}
        hint={t('common:password.rule')}
        onSubmitEditing={submit}
      />
    </Page>
  );
}
