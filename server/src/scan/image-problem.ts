import sharp from 'sharp';
import type { ImageProblem } from './scan-outcome';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 50_000_000;

/** Reads only the file's header, so a refusal is quick and waits behind no other photo. */
export async function imageProblem(image: Uint8Array): Promise<ImageProblem | undefined> {
  try {
    const { format, width, height } = await sharp(image, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(format)) return 'not_an_image';
    return width * height > MAX_PIXELS ? 'too_many_pixels' : undefined;
  } catch {
    return 'not_an_image';
  }
}
