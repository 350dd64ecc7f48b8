import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../photo-picker';
import { camera } from './camera';

export const photoPicker: PhotoPicker = {
  async pick(from, maxSide) {
    // The picker does not ask by itself once the manifest declares the camera.
    if (from === 'camera' && (await camera.requestAccess()) === 'denied') return 'denied';

    const launch = from === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launch({
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: 0.8,
      includeBase64: true,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';

    const { base64, uri } = assets?.[0] ?? {};
    if (!base64) throw new Error(errorMessage ?? 'The picker returned no photo');
    // This is the picker's own unencrypted copy, in a cache that the system clears if we cannot.
    if (uri?.startsWith('file://')) await unlink(uri).catch(() => undefined);
    return { base64 };
  },
};
