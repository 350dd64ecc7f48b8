import { toByteArray } from 'base64-js';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import type { Photo } from '../../../platform/photo-picker';
import { toDataUri } from '../../../services/photos/fetch-photo';
import { radius, space, themedStyles } from '../../../theme';

/** The photo to compare the numbers with. A tap enlarges it. */
export function ScanPhoto({ photo, onRetake }: { photo: Photo; onRetake(): void }) {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const [enlarged, setEnlarged] = useState(false);
  const source = useMemo(() => ({ uri: toDataUri(toByteArray(photo.base64)) }), [photo]);
  return (
    <View>
      <Tappable
        aria-label={t('result.enlarge')}
        style={styles.frame}
        onPress={() => setEnlarged(true)}
      >
        <Image aria-hidden source={source} blurRadius={space.xl} style={styles.backdrop} />
        <Image aria-hidden source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />
      </Tappable>
      <ActionButton
        kind="tinted"
        height="compact"
        icon={Camera}
        label={t('result.retake')}
        style={styles.retake}
        onPress={onRetake}
      />
      {enlarged && (
        <Sheet title={t('result.photo')} onClose={() => setEnlarged(false)}>
          <Image aria-hidden source={source} resizeMode="contain" style={styles.enlarged} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  frame: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.black,
  },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.6 },
  retake: largeText
    ? { marginTop: space.sm }
    : { position: 'absolute', bottom: space.sm, end: space.sm },
  enlarged: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radius.tile,
    backgroundColor: colors.black,
  },
}));
