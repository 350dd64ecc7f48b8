import type { Reader } from '../../reader';
import { INK, PADDING, TEXT } from '../paper/look';
import type { Block, Lane, Paper } from '../paper/paper';
import type { ReportContent } from '../report-content';

/** What each section is printed from, and on. */
export interface Printing {
  paper: Paper;
  reader: Reader;
  content: ReportContent;
}

export const NO_FIGURE = '—';

export const dotted = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

export function drawCard({ doc }: Paper, { left, width }: Lane, top: number, height: number) {
  doc.roundedRect(left, top, width, height, PADDING).lineWidth(0.8).stroke(INK.line);
}

export const sectionTitle = (paper: Paper, title: string, aside = ''): Block => ({
  height: 32,
  keepsWithNext: true,
  draw(top) {
    const width = paper.text(title, TEXT.section, paper.body, top + 23);
    paper.text(aside, TEXT.caption, paper.part(paper.body, width + PADDING), top + 23, 'end');
  },
});

export const quietLine = (paper: Paper, text: string): Block => ({
  height: 14,
  draw: top => paper.text(text, { ...TEXT.body, color: INK.quiet }, paper.body, top + 8),
});
