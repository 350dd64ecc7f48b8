import type { DisplayPlace } from '@daykeel/domain';
import { toByteArray } from 'base64-js';
import Camera from 'lucide-react-native/icons/camera';
import Expand from 'lucide-react-native/icons/expand';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type ImageStyle } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import type { Photo } from '../../../platform/photo-picker';
import { toDataUri } from '../../../services/photos/fetch-photo';
import { radius, themedStyles } from '../../../theme';

const FRAME_RATIO = 16 / 9;
/** How much of the frame's width or height the numbers take. */
const FILL = 0.74;

/** Brings the numbers, upright, to the middle of a square that holds the whole photo. */
const closeUpOn = ({ x, y, width, height, angle }: DisplayPlace): ImageStyle => ({
  transform: [
    { scale: FILL / Math.max(width * 1.25, height * FRAME_RATIO) },
    { rotate: `${-angle}rad` },
    { translateX: `${-100 * x}%` },
    { translateY: `${-100 * y}%` },
  ],
});

interface ScanPhotoProps {
  photo: Photo;
  place?: DisplayPlace;
  onRetake(): void;
}

/** The photo to compare the fields with, close up on the numbers once they are found. */
export function ScanPhoto({ photo, place, onRetake }: ScanPhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const [whole, setWhole] = useState(false);
  const source = useMemo(() => ({ uri: toDataUri(toByteArray(photo.base64)) }), [photo]);
  return (
    <Panel style={styles.card}>
      <View accessible role="img" aria-label={t('result.photo')} style={styles.frame}>
        <Image
          aria-hidden
          source={source}
          resizeMethod="scale"
          resizeMode={place ? 'contain' : 'cover'}
          style={[styles.square, place && closeUpOn(place)]}
        />
      </View>
      <Row wrap justify="space-around">
        <ActionButton
          kind="plain"
          icon={Expand}
          label={t('result.wholePhoto')}
          onPress={() => setWhole(true)}
        />
        <ActionButton kind="plain" icon={Camera} label={t('result.retake')} onPress={onRetake} />
      </Row>
      {whole && (
        <Sheet title={t('result.photo')} onClose={() => setWhole(false)}>
          <Image aria-hidden source={source} resizeMode="contain" style={styles.whole} />
        </Sheet>
      )}
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  frame: {
    aspectRatio: FRAME_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  square: { position: 'absolute', width: '100%', aspectRatio: 1 },
  whole: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radius.tile,
    backgroundColor: colors.black,
  },
}));
