import sharp from 'sharp';

const WORKING_SIDE = 1600;
const SMALLEST_SIDE = 8;

export interface Grey {
  pixels: Uint8Array | Float32Array;
  width: number;
  height: number;
}

/** A grey photo, with ever smaller copies to sample from without aliasing. */
export interface Picture extends Grey {
  half?: Picture;
}

/** The brightness at a point, where the first pixel spans 0 to 1. Edges extend outwards. */
export function brightnessAt({ pixels, width, height }: Grey, x: number, y: number): number {
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const across = column - Math.floor(column);
  const down = row - Math.floor(row);
  const at = Math.floor(row) * width + Math.floor(column);
  const upper = (pixels[at] ?? 0) * (1 - across) + (pixels[at + 1] ?? 0) * across;
  const lower = (pixels[at + width] ?? 0) * (1 - across) + (pixels[at + width + 1] ?? 0) * across;
  return upper * (1 - down) + lower * down;
}

function withHalves(grey: Grey): Picture {
  if (Math.max(grey.width, grey.height) <= SMALLEST_SIDE) return grey;
  const [width, height] = [Math.ceil(grey.width / 2), Math.ceil(grey.height / 2)];
  const pixels = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      pixels[y * width + x] = brightnessAt(grey, 2 * x + 1, 2 * y + 1);
  }
  return { ...grey, half: withHalves({ pixels, width, height }) };
}

/** Undefined if the file is damaged. */
export const pictureOf = (image: Uint8Array): Promise<Picture | undefined> =>
  // Many phones write JPEGs that decode whole but with warnings.
  sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .then(
      ({ data, info }) => withHalves({ pixels: data, width: info.width, height: info.height }),
      () => undefined,
    );
