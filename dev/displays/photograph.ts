import sharp from 'sharp';

/** A drawn device as a JPEG, `width` pixels across before it is turned by `turn` degrees. */
export const photograph = (svg: string, { turn = 0, width = 900 } = {}): Promise<Buffer> =>
  sharp(Buffer.from(svg)).resize(width).rotate(turn, { background: '#39332f' }).jpeg().toBuffer();
