import type { WearableAccount } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../../components/ActionButton';
import { Column, Row } from '../../../components/Layout';
import { Monogram } from '../../../components/Monogram';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useOwnTime } from '../../../components/use-own-time';
import { useFormat } from '../../../i18n/WordingProvider';
import { space, useLook } from '../../../theme';

export type WearableAction = 'link' | 'manage' | 'unlink';

export interface WearableSheetProps {
  account: WearableAccount;
  onClose(): void;
}

const STATUS_LOOKS = {
  connected: { tone: 'good', icon: Check },
  error: { tone: 'danger', icon: CircleAlert },
} as const;

export function WearableRow({
  account,
  onAction,
}: {
  account: WearableAccount;
  onAction(action: WearableAction): void;
}) {
  const { t } = useTranslation('connections');
  const [time, format, { largeText }] = [useOwnTime(), useFormat(), useLook()];
  const { name, status, lastSyncAt, invalid } = account;

  const button = (word: WearableAction | 'relink', look?: Partial<ActionButtonProps>) => (
    <ActionButton
      label={t(`wearables.${word}`)}
      aria-label={t(`wearables.${word}Named`, { name })}
      kind="tinted"
      height="compact"
      style={word !== 'link' && { flexGrow: 1 }}
      onPress={() => onAction(word === 'relink' ? 'link' : word)}
      {...look}
    />
  );

  function detail() {
    if (status === 'error') return t('wearables.endedDetail');
    return lastSyncAt ? t('lastSync', { ago: time.ago(lastSyncAt) }) : t('wearables.firstSync');
  }

  return (
    <Column gap="md" style={{ paddingVertical: space.md }}>
      <Row gap="md">
        {!largeText && <Monogram name={name} />}
        <Column fill gap="xxs">
          <Row wrap justify="space-between">
            <Text variant="strong">{name}</Text>
            {status === 'disconnected' ? (
              button('link')
            ) : (
              <Pill label={t(`wearables.status.${status}`)} {...STATUS_LOOKS[status]} />
            )}
          </Row>
          {status !== 'disconnected' && (
            <Text variant="caption" color="quiet">
              {detail()}
            </Text>
          )}
          {status === 'connected' && invalid > 0 && (
            <Text variant="caption" color="caution">
              {t('invalid', { count: invalid, number: format.number(invalid) })}
            </Text>
          )}
        </Column>
      </Row>
      {status !== 'disconnected' && (
        <Row wrap>
          {status === 'error' ? button('relink', { kind: 'filled' }) : button('manage')}
          {button('unlink', { tone: 'quiet' })}
        </Row>
      )}
    </Column>
  );
}
