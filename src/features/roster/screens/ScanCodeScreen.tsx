import { linkCodeInQr } from '@daykeel/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { useCameraAccess } from '../../../components/use-camera-access';
import { Viewfinder } from '../../../components/Viewfinder';
import type { ScreenProps } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import { useLinkPatient } from '../hooks/use-link-patient';

export function ScanCodeScreen({ navigation }: ScreenProps<'ScanCode'>) {
  const { t } = useTranslation(['roster', 'common']);
  const { camera } = usePorts();
  const access = useCameraAccess();
  const { link, busy, error, clearError } = useLinkPatient();
  const [sawOtherQr, setSawOtherQr] = useState(false);
  // The camera reports a code many times a second; each is tried once.
  const tried = useRef(new Set<string>());

  function tryQr(text: string) {
    if (busy || tried.current.has(text)) return;
    tried.current.add(text);
    const code = linkCodeInQr(text);
    setSawOtherQr(!code);
    if (code) link(code);
  }

  function startOver() {
    tried.current.clear();
    setSawOtherQr(false);
    clearError();
  }

  const trouble = sawOtherQr ? t('link.otherQr') : error;
  return (
    <Page
      title={t('link.scan')}
      footer={
        <ActionButton
          label={t('link.enterInstead')}
          icon={Keyboard}
          kind="tinted"
          height="main"
          onPress={() => navigation.replace('LinkPatient')}
        />
      }
    >
      {trouble && (
        <>
          <Banner urgent tone="danger" icon={CircleAlert} title={trouble} />
          <ActionButton label={t('common:retry')} kind="plain" onPress={startOver} />
        </>
      )}
      <Viewfinder
        square
        access={access}
        hint={t(busy ? 'link.linking' : 'link.scanHint')}
        deniedMessage={t('link.cameraDenied')}
      >
        <camera.QrView onCode={tryQr} onError={access.fail} />
      </Viewfinder>
    </Page>
  );
}
