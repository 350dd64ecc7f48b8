import type { Photo, PhotoPicker } from '../../../src/platform/photo-picker';
import type { Switches } from '../switches';
import { chooseFile } from './choose-file';

/** Redraws an image as the phone's pickers deliver it: upright, scaled down and without EXIF. */
export async function toPhoto(image: ImageBitmapSource, maxSide: number): Promise<Photo> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return { base64: canvas.toDataURL('image/jpeg', 0.85).replace(/^.*?,/, '') };
}

export const createPhotoPicker = (switches: Switches): PhotoPicker => ({
  async pick(from, maxSide) {
    if (from === 'camera' && !switches.getState().cameraAllowed) return 'denied';
    const file = await chooseFile('image/*');
    return file ? toPhoto(file, maxSide) : 'cancelled';
  },
});
