import type { SignedInDevice } from '@daykeel/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { Fetched } from '../../../components/Fetched';
import { GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useNow } from '../../../services/use-now';
import { useLook } from '../../../theme';
import { useDevices, useSignOutDevice } from '../hooks/use-devices';

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('devices.title')}>
      <Text color="quiet">{t('devices.explanation')}</Text>
      <Fetched query={useDevices()}>
        {devices => devices.map(device => <DevicePanel key={device.id} device={device} />)}
      </Fetched>
    </Page>
  );
}

function DevicePanel({ device }: { device: SignedInDevice }) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { largeText } = useLook();
  const now = useNow();
  const signOut = useSignOutDevice();
  const name = device.deviceName ?? t('devices.unnamed');
  return (
    <Panel>
      <Row gap="md">
        {!largeText && <GlyphTile icon={Smartphone} color={device.current ? 'good' : 'action'} />}
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="detail" color={device.current ? 'good' : 'quiet'}>
            {device.current
              ? t('devices.current')
              : t('devices.lastUsed', { ago: format.ago(Date.parse(device.lastSeenAt), now) })}
          </Text>
        </Column>
      </Row>
      <FailureBanner error={signOut.error} />
      {!device.current && (
        <ActionButton
          kind="tinted"
          tone="danger"
          height="compact"
          label={t('signOut.action')}
          aria-label={t('devices.signOut', { name })}
          busy={signOut.isPending}
          onPress={() => signOut.mutate(device.id)}
        />
      )}
    </Panel>
  );
}
