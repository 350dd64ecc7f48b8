import { directionOf } from '@daykeel/domain';
import PDFDocument from 'pdfkit';
import type { Reader } from '../../reader';
import { INK, MARGIN } from './look';
import { createTypesetter, type TextStyle } from './typesetter';

/** A stretch across the page, in points. */
export interface Lane {
  left: number;
  width: number;
}

/** Something as wide as the page that is never split between two. */
export interface Block {
  height: number;
  /** A heading stays on the page of what it heads. */
  keepsWithNext?: boolean;
  draw(top: number): void;
}

type Alignment = 'start' | 'center' | 'end';

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'CL', 'CO', 'PH', 'PR', 'VE'];
const LEAST_SHRINK = 0.75;

/** A document whose `start` and `end` follow the reader's direction. */
export function createPaper({ language, country, locale }: Reader, title: string) {
  const size = LETTER_COUNTRIES.includes(country) ? 'LETTER' : 'A4';
  const info = { Title: title, Creator: 'Daykeel' };
  const doc = new PDFDocument({
    size,
    info,
    margin: 0,
    font: '',
    lang: locale,
    displayTitle: true,
  });
  const type = createTypesetter(doc, directionOf(language));
  const isMirrored = directionOf(language) === 'rtl';

  /** The part of a lane that begins `offset` from its start. */
  const part = (lane: Lane, offset: number, width = lane.width - offset): Lane => ({
    left: lane.left + (isMirrored ? lane.width - offset - width : offset),
    width,
  });

  const aligned = (lane: Lane, width: number, alignment: Alignment) =>
    part(lane, (lane.width - width) * { start: 0, center: 0.5, end: 1 }[alignment], width);

  /** One line, which shrinks a little and is then cut if it is too long. Returns its width. */
  function text(
    words: string,
    wanted: TextStyle,
    lane: Lane,
    baseline: number,
    alignment: Alignment = 'start',
  ) {
    const scale = Math.max(
      LEAST_SHRINK,
      Math.min(1, (lane.width - 0.1) / type.widthOf(words, wanted)),
    );
    const style = { ...wanted, size: wanted.size * scale };
    const [line = ''] = type.linesOf(words, style, lane.width, 1);
    const { left, width } = aligned(lane, type.widthOf(line, style), alignment);
    type.draw(line, style, left, baseline);
    return width;
  }

  return {
    doc,
    body: { left: MARGIN, width: doc.page.width - 2 * MARGIN },
    widthOf: type.widthOf,
    linesOf: type.linesOf,
    part,
    aligned,
    text,

    inset: ({ left, width }: Lane, by: number): Lane => ({
      left: left + by,
      width: width - 2 * by,
    }),

    /** Divides a lane in the proportions of `shares`, in reading order. */
    columns<const Shares extends readonly number[]>(lane: Lane, shares: Shares, gap: number) {
      const sum = (numbers: readonly number[]) => numbers.reduce((a, b) => a + b, 0);
      const unit = (lane.width - gap * (shares.length - 1)) / sum(shares);
      const lanes = shares.map((share, index) =>
        part(lane, sum(shares.slice(0, index)) * unit + index * gap, share * unit),
      );
      return lanes as { [Index in keyof Shares]: Lane };
    },

    rule({ left, width }: Lane, y: number) {
      doc.path(`M${left} ${y}h${width}`).lineWidth(0.6).stroke(INK.line);
    },
  };
}
export type Paper = ReturnType<typeof createPaper>;
