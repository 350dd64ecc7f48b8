import { DOSE_OUTCOMES, type Adherence } from '@daykeel/domain';
import type { Reader } from '../../reader';
import { GAP, INK, PADDING, TEXT } from '../paper/look';
import type { Block, Lane, Paper } from '../paper/paper';
import { dotted, drawCard, NO_FIGURE, type Printing } from './parts';

const RING = { size: 46, thickness: 5 };
const HEIGHT = RING.size + 2 * GAP;

export const percentText = ({ percent }: Adherence, { format }: Reader) =>
  percent === null ? NO_FIGURE : format.percent(percent);

export const takenText = ({ taken, due }: Adherence, { t, format }: Reader) =>
  due === 0
    ? t('adherence.noneDue')
    : t('adherence.takenOfDue', { taken: format.number(taken), due: format.number(due) });

function drawRing({ doc }: Paper, lane: Lane, y: number, percent: number) {
  const [x, radius] = [lane.left + RING.size / 2, (RING.size - RING.thickness) / 2];
  doc.save().lineWidth(RING.thickness).lineCap('round');
  doc.circle(x, y, radius).stroke(percent === 100 ? INK.good : INK.line);
  if (percent > 0 && percent < 100) {
    const angle = (percent / 100) * 2 * Math.PI;
    const end = `${x + radius * Math.sin(angle)} ${y - radius * Math.cos(angle)}`;
    doc
      .path(`M${x} ${y - radius}A${radius} ${radius} 0 ${Number(percent > 50)} 1 ${end}`)
      .stroke(INK.good);
  }
  doc.restore();
}

export function adherenceCard({ paper, reader, content }: Printing): Block {
  const { t, format } = reader;
  const { adherence, previousAdherence } = content.report;
  const inside = paper.inset(paper.body, PADDING);
  const ring = paper.part(inside, 0, RING.size);
  const [summary, ...counts] = paper.columns(
    paper.part(inside, RING.size + PADDING),
    [4, 1, 1, 1],
    GAP,
  );
  const before =
    previousAdherence.due > 0 &&
    t('adherence.before', { percent: percentText(previousAdherence, reader) });
  return {
    height: HEIGHT,
    draw(top) {
      const middle = top + HEIGHT / 2;
      drawCard(paper, paper.body, top, HEIGHT);
      drawRing(paper, ring, middle, adherence.percent ?? 0);
      paper.text(
        percentText(adherence, reader),
        TEXT.heading,
        paper.inset(ring, 7),
        middle + 3.6,
        'center',
      );
      paper.text(t('adherence.title'), TEXT.section, summary, middle - 3);
      paper.text(dotted(takenText(adherence, reader), before), TEXT.caption, summary, middle + 12);
      DOSE_OUTCOMES.forEach((outcome, index) => {
        paper.text(
          format.number(adherence[outcome]),
          TEXT.figure,
          counts[index]!,
          middle,
          'center',
        );
        paper.text(t(`adherence.${outcome}`), TEXT.caption, counts[index]!, middle + 13, 'center');
      });
    },
  };
}
