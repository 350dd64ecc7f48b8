import { fromPose, type Point } from './geometry';
import { brightnessAt, type Picture } from './picture';

/** The detector takes images whose sides are multiples of this. */
const SIDE_STEP = 16;
/** Beyond the photo's edge lies a copy this much coarser, so that no stroke is drawn out. */
const SURROUND_BLUR = 12;

interface Framing extends Point {
  angle: number;
  /** View pixels for each pixel of the photo, and a further factor along the line of text. */
  zoom: number;
  stretch: number;
}

/** A turned and scaled window on the photo, centred on its point. */
export interface View extends Framing {
  width: number;
  height: number;
}

/** The view that covers at least `across` by `down` pixels of the photo. */
export function viewOf(framing: Framing, across: number, down: number): View {
  const side = (length: number) => Math.ceil((length * framing.zoom) / SIDE_STEP) * SIDE_STEP;
  return { ...framing, width: side(across * framing.stretch), height: side(down) };
}

export const inPhoto = (view: View, x: number, y: number): Point =>
  fromPose(
    { ...view, height: 1 / view.zoom },
    { x: (x - view.width / 2) / view.stretch, y: y - view.height / 2 },
  );

function copyFor(picture: Picture, zoom: number, scale = 1): { copy: Picture; scale: number } {
  const isFineEnough = scale / 2 >= zoom * 0.85;
  return picture.half && isFineEnough
    ? copyFor(picture.half, zoom, scale / 2)
    : { copy: picture, scale };
}

/** The view's pixels, row by row, from 0 to 1 for the brightest. */
export function pixelsOf(picture: Picture, view: View): Float32Array {
  const sharp = copyFor(picture, view.zoom);
  const blurred = copyFor(picture, view.zoom / SURROUND_BLUR);
  const pixels = new Float32Array(view.width * view.height);
  let brightest = 1;
  for (let row = 0; row < view.height; row++) {
    const [first, second] = [inPhoto(view, 0.5, row + 0.5), inPhoto(view, 1.5, row + 0.5)];
    for (let column = 0; column < view.width; column++) {
      const x = first.x + column * (second.x - first.x);
      const y = first.y + column * (second.y - first.y);
      const inside = x >= 0 && y >= 0 && x <= picture.width && y <= picture.height;
      const { copy, scale } = inside ? sharp : blurred;
      const brightness = brightnessAt(copy, x * scale, y * scale);
      pixels[row * view.width + column] = brightness;
      if (brightness > brightest) brightest = brightness;
    }
  }
  return pixels.map(brightness => brightness / brightest);
}
