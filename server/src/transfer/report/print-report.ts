import { buffer } from 'node:stream/consumers';
import type { Reader } from '../reader';
import { MARGIN } from './paper/look';
import { createPaper, type Block } from './paper/paper';
import type { ReportContent } from './report-content';
import { adherenceCard } from './sections/adherence';
import { FLAGGED_ROW_HEIGHT, flaggedList } from './sections/flagged';
import { drawFooter, FOOTER_HEIGHT, masthead, periodText } from './sections/masthead';
import { measureCards, type ChartSize } from './sections/measures';
import { medicineList } from './sections/medicines';
import { dotted, type Printing } from './sections/parts';

const MOST_PAGES = 2;
/** Charts shrink to make room for this many flagged readings. */
const WANTED_FLAGGED = 12;
const LEAST_FLAGGED = 3;

const CHART_SIZES: ChartSize[] = [
  { plotHeight: 115, wide: 2, across: 2 },
  { plotHeight: 95, wide: 2, across: 2 },
  { plotHeight: 80, wide: 2, across: 2 },
  { plotHeight: 95, wide: 0, across: 2 },
  { plotHeight: 80, wide: 0, across: 2 },
  { plotHeight: 65, wide: 0, across: 2 },
  { plotHeight: 50, wide: 0, across: 2 },
  { plotHeight: 65, wide: 0, across: 3 },
  { plotHeight: 50, wide: 0, across: 3 },
];

function paginate(blocks: readonly Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let room = 0;
  blocks.forEach((block, index) => {
    const needed = block.height + (block.keepsWithNext ? (blocks[index + 1]?.height ?? 0) : 0);
    if (needed > room) {
      pages.push([]);
      room = pageHeight;
    }
    pages.at(-1)!.push(block);
    room -= block.height;
  });
  return pages;
}

/** Charts shrink, and then flagged readings give way. The list of medicines is never cut. */
function layOut(printing: Printing): Block[][] {
  const { paper, content } = printing;
  const pageHeight = paper.doc.page.height - 2 * MARGIN - FOOTER_HEIGHT;
  const opening = [
    masthead(printing),
    ...(content.medicines.length > 0 ? [adherenceCard(printing)] : []),
    ...medicineList(printing),
  ];

  let pages: Block[][] = [];
  for (const size of CHART_SIZES) {
    const before = [...opening, ...measureCards(printing, size)];
    const least = size === CHART_SIZES.at(-1) ? LEAST_FLAGGED : WANTED_FLAGGED;
    const most = Math.min(
      content.flagged.length,
      Math.floor((MOST_PAGES * pageHeight) / FLAGGED_ROW_HEIGHT),
    );
    const flagged = flaggedList(printing, most);
    const overflow = paginate([...before, ...flagged], pageHeight)
      .slice(MOST_PAGES)
      .flat().length;
    pages = paginate(
      [...before, ...flaggedList(printing, Math.max(least, most - overflow))],
      pageHeight,
    );
    if (pages.length <= MOST_PAGES) break;
  }
  return pages;
}

export function printReport(content: ReportContent, reader: Reader): Promise<Buffer> {
  const paper = createPaper(
    reader,
    dotted(content.patientName, periodText(content.report.period, reader)),
  );
  const printing = { paper, reader, content };
  layOut(printing).forEach((blocks, index, pages) => {
    if (index > 0) paper.doc.addPage();
    let top = MARGIN;
    for (const block of blocks) {
      block.draw(top);
      top += block.height;
    }
    drawFooter(printing, index + 1, pages.length);
  });
  paper.doc.end();
  return buffer(paper.doc);
}
