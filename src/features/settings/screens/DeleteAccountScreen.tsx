import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { Explanation } from '../../../components/Explanation';
import { FailureBanner } from '../../../components/FailureBanner';
import { Field } from '../../../components/Field';
import { Page } from '../../../components/Page';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useServices } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';
import { useOnline } from '../../../services/use-online';

/** Accepted in every language, beside that language's own word. */
const WORD = 'DELETE';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings');
  const { api, session } = useServices();
  const isPatient = useUser().role === 'patient';
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const confirmed = [WORD, t('delete.word')].includes(typed.trim().toUpperCase());
  const deletion = useMutation({
    async mutationFn() {
      await api.delete('/account');
      await session.forgetDeletedAccount();
    },
  });

  return (
    <Page
      title={t('delete.title')}
      footer={
        <>
          <FailureBanner error={online && deletion.error} />
          <ActionButton
            tone="danger"
            height="main"
            label={t('delete.submit')}
            disabled={!confirmed || !online}
            busy={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      {!online && <Banner urgent tone="caution" icon={WifiOff} title={t('delete.offline')} />}
      <Explanation
        icon={TriangleAlert}
        color="danger"
        title={t('delete.warning')}
        paragraphs={[t(isPatient ? 'delete.patient' : 'delete.member')]}
      />
      {isPatient && (
        <ActionButton
          kind="tinted"
          icon={Download}
          label={t('delete.exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
      <Field
        label={t('delete.prompt', { word: t('delete.word') })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Page>
  );
}
