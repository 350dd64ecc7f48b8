import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { radius, size, space, themedStyles } from '../../../theme';

interface ShutterBarProps {
  busy: boolean;
  torch: boolean;
  onTorch(on: boolean): void;
  onCapture(): void;
  onChoose(): void;
}

function SideButton(button: ComponentProps<typeof RoundButton>) {
  return (
    <Column fill align="center" gap="xs">
      <RoundButton {...button} />
      <Text aria-hidden variant="subtitle" color="quiet" centered>
        {button.label}
      </Text>
    </Column>
  );
}

export function ShutterBar({ busy, torch, onTorch, onCapture, onChoose }: ShutterBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  return (
    <Row>
      <SideButton icon={Images} label={t('device.gallery')} disabled={busy} onPress={onChoose} />
      <Tappable
        aria-label={t('device.capture')}
        disabled={busy}
        style={styles.ring}
        onPress={onCapture}
      >
        <View style={styles.shutter} />
      </Tappable>
      <SideButton
        role="switch"
        aria-checked={torch}
        icon={torch ? Flashlight : FlashlightOff}
        kind={torch ? 'filled' : 'outlined'}
        label={t('device.torch')}
        onPress={() => onTorch(!torch)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    width: size.hero + space.sm,
    height: size.hero + space.sm,
    padding: space.xs,
    borderWidth: space.xs,
    borderRadius: radius.round,
    borderColor: colors.action,
  },
  shutter: { flex: 1, borderRadius: radius.round, backgroundColor: colors.action },
}));
