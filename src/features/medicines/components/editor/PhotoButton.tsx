import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type ImageStyle } from 'react-native';
import { ActionButton } from '../../../../components/ActionButton';
import { Banner } from '../../../../components/Banner';
import { FieldError } from '../../../../components/Field';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/Panel';
import { Sheet } from '../../../../components/Sheet';
import { StoredPhoto } from '../../../../components/StoredPhoto';
import { Tappable } from '../../../../components/Tappable';
import { usePorts } from '../../../../services/services-context';
import { radius, size } from '../../../../theme';
import type { PhotoChoice } from '../../forms/medicine-form';

/** Enough to read the print on a box. */
const LONGEST_SIDE = 1024;

interface PhotoProps {
  value: PhotoChoice;
  onChange(photo: PhotoChoice): void;
}

function Picture({ photo, style }: { photo: NonNullable<PhotoChoice>; style: ImageStyle }) {
  return typeof photo === 'string' ? (
    <StoredPhoto photoUri={photo} style={style} />
  ) : (
    <Image aria-hidden source={{ uri: `data:image/jpeg;base64,${photo.base64}` }} style={style} />
  );
}

function PhotoSheet({ value, onChange, onClose }: PhotoProps & { onClose(): void }) {
  const { t } = useTranslation(['medicines', 'common']);
  const { photoPicker, device } = usePorts();
  const [trouble, setTrouble] = useState<'denied' | 'failed'>();

  function keep(photo: PhotoChoice) {
    onChange(photo);
    onClose();
  }

  async function pick(from: 'camera' | 'gallery') {
    const picked = await photoPicker.pick(from, LONGEST_SIDE).catch(() => 'failed' as const);
    if (typeof picked !== 'string') keep(picked);
    else if (picked !== 'cancelled') setTrouble(picked);
  }

  return (
    <Sheet title={t('photo.title')} onClose={onClose}>
      {value ? <Picture photo={value} style={styles.large} /> : null}
      {trouble === 'denied' && (
        <Banner
          icon={CameraOff}
          tone="caution"
          title={t('photo.denied')}
          action={{ label: t('common:openSettings'), onPress: () => void device.openSettings() }}
        />
      )}
      {trouble === 'failed' && <FieldError message={t('photo.failed')} />}
      <RowGroup>
        <ListRow icon={Camera} title={t('photo.camera')} onPress={() => void pick('camera')} />
        <ListRow icon={Images} title={t('photo.gallery')} onPress={() => void pick('gallery')} />
        {value ? (
          <ListRow danger icon={Trash} title={t('photo.remove')} onPress={() => keep(null)} />
        ) : null}
      </RowGroup>
    </Sheet>
  );
}

export function PhotoButton(photo: PhotoProps) {
  const { t } = useTranslation('medicines');
  const [open, setOpen] = useState(false);
  return (
    <>
      {photo.value ? (
        <Tappable aria-label={t('photo.change')} onPress={() => setOpen(true)}>
          <Picture photo={photo.value} style={styles.thumbnail} />
        </Tappable>
      ) : (
        <ActionButton
          kind="tinted"
          icon={Camera}
          label={t('photo.button')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <PhotoSheet {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.hero, height: size.control, borderRadius: radius.field },
  large: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.tile },
});
