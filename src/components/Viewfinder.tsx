import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { faded, radius, size, space, themedStyles } from '../theme';
import { EmptyState } from './EmptyState';
import { Row } from './Layout';
import { Text } from './Text';
import type { CameraAccess } from './use-camera-access';

interface ViewfinderProps {
  access: CameraAccess;
  /** What to point the camera at. */
  hint: string;
  /** Why the camera is needed, and what can be done without it. */
  deniedMessage: string;
  /** The guide frames a QR code, and not a device. */
  square?: boolean;
  /** The camera's live view. */
  children: ReactNode;
}

/** A live view with a framing guide that fills the page, or else why there is none. */
export function Viewfinder({ access, hint, deniedMessage, square, children }: ViewfinderProps) {
  const styles = useStyles();
  const { t } = useTranslation(['scan', 'common']);

  if (access.state === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.denied')}
        message={deniedMessage}
        action={{ label: t('common:openSettings'), onPress: access.openSettings }}
      />
    );
  }
  if (access.state === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        color="caution"
        title={t('camera.failed')}
        message={t('camera.failedMessage')}
        action={{ label: t('common:retry'), onPress: access.ask }}
      />
    );
  }
  const corners = (
    <>
      <View style={styles.corner} />
      <View style={[styles.corner, styles.mirrored]} />
    </>
  );
  return (
    <View style={styles.finder}>
      <View style={StyleSheet.absoluteFill}>{access.state === 'granted' && children}</View>
      <View style={styles.stage}>
        <View style={[styles.guide, square ? styles.square : styles.tall]}>
          <Row justify="space-between">{corners}</Row>
          <Row justify="space-between" style={styles.flipped}>
            {corners}
          </Row>
        </View>
      </View>
      <View style={styles.hint}>
        <Text variant="label" color="white" centered>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  finder: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.black,
  },
  stage: {
    flexGrow: 1,
    minHeight: size.hero * 2,
    marginHorizontal: space.xxl,
    marginVertical: size.hero,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  guide: { justifyContent: 'space-between' },
  square: { aspectRatio: 1 },
  tall: { flexGrow: 1 },
  corner: {
    width: size.iconTile,
    height: size.iconTile,
    borderTopWidth: space.xs,
    borderStartWidth: space.xs,
    borderTopStartRadius: radius.card,
    borderColor: colors.white,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  flipped: { transform: [{ scaleY: -1 }] },
  hint: { padding: space.md, backgroundColor: faded(colors.black, 0.7) },
}));
