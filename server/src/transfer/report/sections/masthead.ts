import type { Period, REPORT_LENGTHS } from '@daykeel/domain';
import { isolated, type Reader } from '../../reader';
import { INK, MARGIN, PADDING, TEXT } from '../paper/look';
import type { Block, Paper } from '../paper/paper';
import { dotted, type Printing } from './parts';

type ReportLength = (typeof REPORT_LENGTHS)[number];

const LOGO_SIZE = 38;
const LOGO_GRID = 96;
const BOAT =
  'M50 18c13 10 21 24 22 40H50zM45 32v26H26c3-11 10-20 19-26zM20 63h56c-3 9-10 14-19 14H39c-9 0-16-5-19-14z';

export const FOOTER_HEIGHT = 16;

export function periodText({ length, first, last }: Period, { t, format }: Reader): string {
  if (length === 'week')
    return t('dates', { first: format.date(first), last: format.date(last, 'withYear') });
  return format.date(first, length === 'day' ? 'withYear' : length);
}

function drawLogo({ doc }: Paper, left: number, top: number) {
  doc
    .save()
    .translate(left, top)
    .scale(LOGO_SIZE / LOGO_GRID);
  const sea = doc
    .linearGradient(0, 0, LOGO_GRID, LOGO_GRID)
    .stop(0, INK.seaStart)
    .stop(1, INK.seaEnd);
  doc.roundedRect(0, 0, LOGO_GRID, LOGO_GRID, 26).fill(sea);
  doc.circle(28, 27, 7).fill(INK.sun).path(BOAT).fill(INK.paper).restore();
}

export function masthead({ paper, reader, content }: Printing): Block {
  const { t, format } = reader;
  const { period } = content.report;
  const [about, when] = paper.columns(paper.part(paper.body, LOGO_SIZE + PADDING), [2, 1], PADDING);
  return {
    height: LOGO_SIZE + 14,
    draw(top) {
      drawLogo(paper, paper.part(paper.body, 0, LOGO_SIZE).left, top);
      paper.text(
        dotted('Daykeel', t(`titles.${period.length as ReportLength}`)),
        { ...TEXT.strong, color: INK.action },
        about,
        top + 9,
      );
      paper.text(content.patientName, { ...TEXT.title, direction: 'auto' }, about, top + 34);
      paper.text(periodText(period, reader), TEXT.section, when, top + 19, 'end');
      paper.text(
        t('made', { date: format.date(content.today, 'withYear') }),
        TEXT.caption,
        when,
        top + 34,
        'end',
      );
    },
  };
}

/** Names the patient on every page, since pages get separated. */
export function drawFooter({ paper, reader, content }: Printing, page: number, pages: number) {
  const { t, format } = reader;
  const top = paper.doc.page.height - MARGIN - FOOTER_HEIGHT / 2;
  const [whose, number] = paper.columns(paper.body, [4, 1], PADDING);
  const style = { ...TEXT.small, weight: TEXT.strong.weight };
  paper.rule(paper.body, top);
  paper.text(
    dotted(isolated(content.patientName), periodText(content.report.period, reader)),
    style,
    whose,
    top + 11,
  );
  paper.text(
    t('page', { page: format.number(page), pages: format.number(pages) }),
    style,
    number,
    top + 11,
    'end',
  );
  paper.text(t('disclaimer'), TEXT.small, paper.body, top + 22);
}
