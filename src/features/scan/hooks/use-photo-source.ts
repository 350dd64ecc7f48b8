import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../../components/Snackbar';
import type { Shutter } from '../../../platform/camera';
import type { Photo, PhotoPicker } from '../../../platform/photo-picker';
import { usePorts } from '../../../services/services-context';

/** Enough for small digits, and quick to send on a poor connection. */
const PHOTO_SIDE = 1280;

/** Gets a photo from the live camera or the gallery, one at a time. */
export function usePhotoSource(onPhoto: (photo: Photo) => void) {
  const { t } = useTranslation(['scan', 'common']);
  const { photoPicker, device } = usePorts();
  const snack = useSnack();
  const shutter = useRef<Shutter>(null);
  const [busy, setBusy] = useState(false);

  async function receive(coming: ReturnType<PhotoPicker['pick']> | undefined) {
    setBusy(true);
    try {
      const photo = await coming;
      if (typeof photo === 'object') onPhoto(photo);
      if (photo === 'denied') {
        snack({
          message: t('device.galleryDenied'),
          action: { label: t('common:openSettings'), onPress: () => void device.openSettings() },
        });
      }
    } catch {
      snack({ message: t('device.noPhoto') });
    } finally {
      setBusy(false);
    }
  }

  return {
    shutter,
    busy,
    capture: () => void receive(shutter.current?.capture(PHOTO_SIDE)),
    choose: () => void receive(photoPicker.pick('gallery', PHOTO_SIDE)),
  };
}
