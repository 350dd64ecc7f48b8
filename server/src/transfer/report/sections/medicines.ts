import { localDateOf, type DateStyle, type LocalDate } from '@daykeel/domain';
import type { Course } from '../../courses';
import { isolated } from '../../reader';
import { GAP, INK, TEXT } from '../paper/look';
import type { Block, Lane, Paper } from '../paper/paper';
import type { ListedMedicine } from '../report-content';
import { percentText, takenText } from './adherence';
import { dotted, quietLine, sectionTitle, type Printing } from './parts';

const LINE = 13;
const METER_HEIGHT = 4;
const MOST_NAME_LINES = 3;

function directionsOf(
  { medicine, courses, changes }: ListedMedicine,
  { reader, content }: Printing,
) {
  const { t, format } = reader;
  const day = (date: LocalDate, style?: DateStyle) =>
    format.date(date, style).replaceAll(' ', '\u00a0');
  const courseText = ({ timing, paused, lastDate }: Course) =>
    dotted(
      paused && t('medicines.paused'),
      reader.schedule(timing, medicine),
      timing.startDate > content.today && t('medicines.starts', { date: day(timing.startDate) }),
      lastDate && t('medicines.until', { date: day(lastDate, 'withYear') }),
    );
  const change = changes.at(-1);
  return dotted(
    ...(courses?.map(courseText) ?? [t('medicines.stopped')]),
    courses && medicine.instruction && isolated(medicine.instruction),
    change &&
      t(`medicines.changes.${change.kind}`, { date: day(localDateOf(change.at, content.zone)) }),
  );
}

function drawMeter(paper: Paper, lane: Lane, top: number, percent: number) {
  const bar = ({ left, width }: Lane, color: string) =>
    paper.doc.roundedRect(left, top, width, METER_HEIGHT, METER_HEIGHT / 2).fill(color);
  bar(lane, INK.line);
  if (percent > 0) bar(paper.part(lane, 0, (lane.width * percent) / 100), INK.good);
}

/** The strength shares the name's line if it fits there. It is never cut. */
function nameLinesOf(
  { medicine: { name, strength } }: ListedMedicine,
  paper: Paper,
  { width }: Lane,
) {
  const together = `${isolated(name)} ${isolated(strength)}`;
  if (paper.widthOf(together, TEXT.strong) <= width) return [together];
  const lines = [
    ...paper.linesOf(name, TEXT.strong, width, MOST_NAME_LINES),
    ...paper.linesOf(strength, TEXT.strong, width),
  ];
  return lines.filter(Boolean).map(isolated);
}

function medicineRow(listed: ListedMedicine, printing: Printing): Block {
  const { paper, reader } = printing;
  const { adherence } = listed;
  const [name, directions, count, meter, percent] = paper.columns(
    paper.body,
    [27, 45, 15, 7, 6],
    GAP,
  );
  const nameLines = nameLinesOf(listed, paper, name);
  const lines = paper.linesOf(directionsOf(listed, printing), TEXT.body, directions.width);
  return {
    height: Math.max(nameLines.length, lines.length) * LINE + 7,
    draw(top) {
      const baseline = top + LINE;
      paper.rule(paper.body, top);
      nameLines.forEach((line, index) =>
        paper.text(line, TEXT.strong, name, baseline + index * LINE),
      );
      lines.forEach((line, index) =>
        paper.text(line, TEXT.body, directions, baseline + index * LINE),
      );
      if (!adherence || adherence.percent === null) return;
      paper.text(takenText(adherence, reader), TEXT.caption, count, baseline, 'end');
      drawMeter(paper, meter, baseline - 5, adherence.percent);
      paper.text(percentText(adherence, reader), TEXT.strong, percent, baseline, 'end');
    },
  };
}

export function medicineList(printing: Printing): Block[] {
  const { paper, content } = printing;
  const { t, format } = printing.reader;
  const rows = content.medicines.map(listed => medicineRow(listed, printing));
  return [
    sectionTitle(
      paper,
      t('medicines.title'),
      t('medicines.asOf', { date: format.date(content.today, 'withYear') }),
    ),
    ...(rows.length > 0 ? rows : [quietLine(paper, t('medicines.none'))]),
  ];
}
