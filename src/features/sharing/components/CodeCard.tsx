import { linkCodeQr, MINUTE, spacedLinkCode, type LinkCode } from '@daykeel/domain';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useNow } from '../../../services/use-now';
import { radius, size, space, themedStyles, useLook } from '../../../theme';

const QR_SIZE = size.touch * 4;

export function CodeCard({ code, expiresAt }: LinkCode) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { colors } = useLook();
  const format = useFormat();
  const minutesLeft = Math.ceil((Date.parse(expiresAt) - useNow()) / MINUTE);
  return (
    <Panel align="center">
      <Text color="quiet" centered>
        {t('code.howTo')}
      </Text>
      <View accessible role="img" aria-label={t('code.qr')} style={styles.quietZone}>
        <QRCode
          value={linkCodeQr(code)}
          size={QR_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View accessible role="group" aria-label={t('code.spelled', { code: [...code].join(' ') })}>
        <Text variant="figure" centered tabular selectable style={styles.code}>
          {spacedLinkCode(code)}
        </Text>
      </View>
      <Pill
        icon={Timer}
        tone={minutesLeft <= 60 ? 'caution' : 'action'}
        label={t('code.expiresIn', { time: format.duration(minutesLeft) })}
      />
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Scanners need dark on light, with a light margin, in dark mode too.
  quietZone: { padding: space.lg, borderRadius: radius.tile, backgroundColor: colors.white },
  code: { letterSpacing: space.xxs, writingDirection: 'ltr' },
}));
