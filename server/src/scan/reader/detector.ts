import { InferenceSession, Tensor } from 'onnxruntime-node';
import { assetPath } from '../../assets';
import { distance } from './geometry';
import { SYMBOLS, type Glyph } from './glyph';
import { greatestFirst, sigmoid, sumOf } from './maths';
import type { Picture } from './picture';
import { inPhoto, pixelsOf, type View } from './view';

/** The glyphs in a view, placed in the photo's own pixels. */
export type Detector = (picture: Picture, view: View) => Promise<Glyph[]>;

/** The network's output, as laid out in tools/display-reader/detector/channels.py. */
const CHANNEL = {
  centre: 0,
  offsetX: 1,
  offsetY: 2,
  logHeight: 3,
  axisCos: 4,
  axisSin: 5,
  headingCos: 6,
  headingSin: 7,
  pointAfter: 8,
  hasPrevious: 9,
  hasNext: 10,
  aside: 11,
  firstSymbol: 12,
};
const STRIDE = 4;
const USUAL_HEIGHT = 24;
const FAINTEST = 0.2;

function glyphAt(view: View, column: number, row: number, at: (channel: number) => number): Glyph {
  const axis = Math.atan2(at(CHANNEL.axisSin), at(CHANNEL.axisCos)) / 2;
  const odds = SYMBOLS.map((_, index) => Math.exp(at(CHANNEL.firstSymbol + index)));
  const allOdds = sumOf(odds, Number);
  return {
    ...inPhoto(
      view,
      (column + 0.5 + at(CHANNEL.offsetX)) * STRIDE,
      (row + 0.5 + at(CHANNEL.offsetY)) * STRIDE,
    ),
    height: (USUAL_HEIGHT * Math.exp(at(CHANNEL.logHeight))) / view.zoom,
    angle: view.angle + axis,
    presence: sigmoid(at(CHANNEL.centre)),
    symbols: odds.map(share => share / allOdds),
    upright: at(CHANNEL.headingCos) * Math.cos(axis) + at(CHANNEL.headingSin) * Math.sin(axis),
    pointAfter: sigmoid(at(CHANNEL.pointAfter)),
    hasPrevious: sigmoid(at(CHANNEL.hasPrevious)),
    hasNext: sigmoid(at(CHANNEL.hasNext)),
    aside: sigmoid(at(CHANNEL.aside)),
  };
}

function peaksOf(maps: Float32Array, view: View): Glyph[] {
  const [columns, rows] = [view.width / STRIDE, view.height / STRIDE];
  const around = [-columns, 0, columns].flatMap(step => [step - 1, step, step + 1]);
  const valueAt = (index: number) => maps[index] ?? 0;
  const peaks: Glyph[] = [];
  for (let row = 1; row < rows - 1; row++) {
    for (let column = 1; column < columns - 1; column++) {
      const cell = row * columns + column;
      const centre = valueAt(cell);
      if (sigmoid(centre) < FAINTEST || around.some(step => valueAt(cell + step) > centre))
        continue;
      peaks.push(glyphAt(view, column, row, channel => valueAt(channel * columns * rows + cell)));
    }
  }
  return peaks;
}

function withoutDoubles(glyphs: Glyph[]): Glyph[] {
  const kept: Glyph[] = [];
  for (const glyph of greatestFirst(glyphs, ({ presence }) => presence)) {
    if (kept.every(other => distance(glyph, other) > 0.22 * other.height)) kept.push(glyph);
  }
  return kept;
}

export async function loadDetector(file = assetPath('display-reader.onnx')): Promise<Detector> {
  const session = await InferenceSession.create(file, { intraOpNumThreads: 1 });
  return async (picture, view) => {
    const image = new Tensor(pixelsOf(picture, view), [1, 1, view.height, view.width]);
    const { maps } = await session.run({ image });
    return withoutDoubles(peaksOf(maps?.data as Float32Array, view));
  };
}
