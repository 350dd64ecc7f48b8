import {
  isContinuous,
  isDailyTotal,
  localDateOf,
  localTimeOf,
  markPath,
  type Flagged,
  type SampleDetail,
} from '@daykeel/domain';
import { isolated, type Reader } from '../../reader';
import { GAP, INK, TEXT } from '../paper/look';
import type { Block } from '../paper/paper';
import { dotted, quietLine, sectionTitle, type Printing } from './parts';

export const FLAGGED_ROW_HEIGHT = 17;

function remarkOn(reading: Flagged, detail: SampleDetail | undefined, { t }: Reader): string {
  if (!detail) return '';
  if (isContinuous(reading.type, detail)) return t(`flagged.spell.${reading.flag}`);
  return dotted(
    detail.mealTag && t(`mealTags.${detail.mealTag}`),
    detail.note && isolated(detail.note),
  );
}

const flaggedRow = (reading: Flagged, printing: Printing): Block => ({
  height: FLAGGED_ROW_HEIGHT,
  draw(top) {
    const {
      paper,
      reader,
      content: { zone, detailOf },
    } = printing;
    const { t, format } = reader;
    const { type, at, flag } = reading;
    const [date, time, measure, value, side, remark] = paper.columns(
      paper.body,
      [14, 9, 17, 17, 10, 37],
      GAP,
    );
    const detail = detailOf(reading);
    const baseline = top + 11.5;
    const isWholeDay = isDailyTotal(type);

    paper.rule(paper.body, top);
    paper.text(format.date(localDateOf(at, zone), 'medium'), TEXT.body, date, baseline);
    paper.text(isWholeDay ? '' : format.time(localTimeOf(at, zone)), TEXT.body, time, baseline);
    paper.text(t(`types.${type}`), TEXT.body, measure, baseline);
    paper.text(
      reader.full({ ...reading, beyondLimit: detail?.beyondLimit }),
      TEXT.strong,
      value,
      baseline,
    );
    paper.doc.path(markPath(flag, paper.part(side, 3, 0).left, baseline - 2.8, 3)).fill(INK.danger);
    paper.text(t(`flags.${flag}`), TEXT.warning, paper.part(side, GAP), baseline);
    paper.text(remarkOn(reading, detail, reader), TEXT.caption, remark, baseline);
  },
});

/** The `most` important of the flagged readings, in the order in which they were taken. */
export function flaggedList(printing: Printing, most: number): Block[] {
  const { paper, content } = printing;
  const { t, format } = printing.reader;
  if (!content.measures.some(({ type }) => content.report.ranges[type])) return [];

  const shown = content.flagged.slice(0, most).sort((a, b) => a.at - b.at);
  const counts = { shown: format.number(shown.length), all: format.number(content.flagged.length) };
  return [
    sectionTitle(
      paper,
      t('flagged.title'),
      shown.length < content.flagged.length ? t('flagged.shown', counts) : '',
    ),
    ...(shown.length > 0
      ? shown.map(reading => flaggedRow(reading, printing))
      : [quietLine(paper, t('flagged.none'))]),
  ];
}
