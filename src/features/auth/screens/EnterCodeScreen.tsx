import { latinDigits, SIGN_IN_CODE_DIGITS as DIGITS, SIGN_IN_CODE_MINUTES } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { CodeBoxes } from '../../../components/CodeBoxes';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FailureBanner } from '../../../components/FailureBanner';
import { Page } from '../../../components/Page';
import { useSnack } from '../../../components/Snackbar';
import type { ScreenProps } from '../../../navigation/screen-types';
import { hasCode } from '../../../services/http/has-code';
import { Opening } from '../components/Opening';
import { useCodeSignIn, useSendCode } from '../hooks/use-sign-in';

export function EnterCodeScreen({
  navigation,
  route: { params: errand },
}: ScreenProps<'EnterCode'>) {
  const { t } = useTranslation(['auth', 'common', 'problems']);
  const snack = useSnack();
  const signIn = useCodeSignIn();
  const sendCode = useSendCode();
  const [code, setCode] = useState('');
  const wrong = hasCode(signIn.error, 'code_invalid');
  const existing = signIn.data?.existing;

  function type(text: string) {
    if (signIn.isPending) return;
    const digits = latinDigits(text).replace(/\D/g, '').slice(0, DIGITS);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === DIGITS) signIn.mutate({ ...errand, code: digits });
    else signIn.reset();
  }

  function sendAgain() {
    type('');
    sendCode.mutate(errand, { onSuccess: () => snack({ message: t('code.sentAgain') }) });
  }

  return (
    <Page
      title=""
      footer={
        <>
          <FailureBanner error={sendCode.error ?? (wrong ? null : signIn.error)} />
          <ActionButton
            label={t('common:continue')}
            height="main"
            disabled={code.length < DIGITS}
            busy={signIn.isPending}
            onPress={() => signIn.mutate({ ...errand, code })}
          />
        </>
      }
    >
      <Opening
        title={t('code.title')}
        message={t('code.message', { email: errand.email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <CodeBoxes
        label={t('code.label')}
        kind="digits"
        length={DIGITS}
        value={code}
        onChange={type}
        error={wrong ? t('problems:wrongCode') : undefined}
      />
      <ActionButton
        kind="plain"
        label={t('code.sendAgain')}
        busy={sendCode.isPending}
        onPress={sendAgain}
      />
      {existing && (
        <ConfirmSheet
          title={t('existing.title')}
          message={t('existing.message', {
            name: existing.displayName,
            role: t(`common:roles.${existing.role}`),
          })}
          confirmLabel={t('signIn.submit')}
          cancelLabel={t('existing.another')}
          onConfirm={() => signIn.mutate({ email: errand.email, code })}
          onClose={() => {
            existing.decline();
            signIn.reset();
            navigation.goBack();
          }}
        />
      )}
    </Page>
  );
}
