import { DEVICE_TYPES, isScannedType, type ScannedType } from '@daykeel/domain';
import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { useCameraAccess } from '../../../components/use-camera-access';
import { useMeasureText } from '../../../components/use-measure-text';
import { Viewfinder } from '../../../components/Viewfinder';
import type { ScreenProps } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import { useOnline } from '../../../services/use-online';
import { ShutterBar } from '../components/ShutterBar';
import { usePhotoSource } from '../hooks/use-photo-source';

export function ScanDeviceScreen({ navigation, route }: ScreenProps<'ScanDevice'>) {
  const { t } = useTranslation('scan');
  const text = useMeasureText();
  const { camera } = usePorts();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const online = useOnline();
  const opened = isScannedType(route.params?.type) ? route.params.type : 'bp';
  const [type, setType] = useState<ScannedType>(opened);
  const [torch, setTorch] = useState(false);
  const source = usePhotoSource(photo => navigation.navigate('ScanResult', { type, photo }));

  const typeInstead = {
    label: t('device.enterManually'),
    onPress: () => navigation.popTo('LogReading', { type }),
  };

  if (!online) {
    return (
      <Page title={t('device.title')}>
        <EmptyState
          icon={WifiOff}
          title={t('device.offline')}
          message={t('device.offlineMessage')}
          action={typeInstead}
        />
      </Page>
    );
  }

  const footer =
    access.state === 'denied' || access.state === 'failed' ? (
      <>
        <ActionButton
          kind="tinted"
          icon={Images}
          label={t('device.choosePhoto')}
          busy={source.busy}
          onPress={source.choose}
        />
        <ActionButton kind="tinted" {...typeInstead} />
      </>
    ) : (
      <ShutterBar
        busy={source.busy}
        torch={torch}
        onTorch={setTorch}
        onCapture={source.capture}
        onChoose={source.choose}
      />
    );

  return (
    <Page title={t('device.title')} footer={footer}>
      <ChoiceChips
        label={t('device.measure')}
        options={[...new Set([...DEVICE_TYPES, opened])].map(value => ({
          value,
          label: text.name(value),
        }))}
        value={type}
        onChange={setType}
      />
      <Viewfinder access={access} hint={t('device.hint')} deniedMessage={t('device.deniedMessage')}>
        {focused && (
          <camera.StillView shutter={source.shutter} torch={torch} onError={access.fail} />
        )}
      </Viewfinder>
    </Page>
  );
}
