import { hasDailyTotals, percentInRange, plotOf, type Amount } from '@daykeel/domain';
import { GAP, INK, MEASURE_INK, PADDING, TEXT } from '../paper/look';
import type { Block, Lane } from '../paper/paper';
import type { ChartedMeasure } from '../report-content';
import { dotted, drawCard, quietLine, sectionTitle, type Printing } from './parts';
import { drawPlot } from './plot';

const ABOVE_PLOT = 52;
const BENEATH_PLOT = 37;
/** A card narrower than this says its range and its flags without words. */
const ROOM_FOR_WORDS = 200;

function figuresOf(
  { type, figures, previous, shares, chart }: ChartedMeasure,
  { reader }: Printing,
) {
  const { t, format } = reader;
  const amount = (label: string, value?: Amount | null) =>
    value ? [{ label, text: reader.value({ type, ...value }) }] : [];
  const { count } = figures.average;
  return [
    ...(count > 1
      ? [
          {
            label: t(hasDailyTotals(chart) ? 'measures.days' : 'measures.readings'),
            text: format.number(count),
          },
          ...amount(t('measures.lowest'), figures.lowest),
          ...amount(t('measures.highest'), figures.highest),
        ]
      : []),
    ...(chart.type === 'bp'
      ? [
          ...amount(t('measures.morning'), chart.morning),
          ...amount(t('measures.evening'), chart.evening),
        ]
      : []),
    ...(shares
      ? [{ label: t(`measures.shares.${shares.of}`), text: format.percent(percentInRange(shares)) }]
      : []),
    ...amount(t('measures.before'), previous),
  ];
}

/** As many figures as fit, the first ones being the most telling. */
function drawFigures(measure: ChartedMeasure, printing: Printing, lane: Lane, top: number) {
  const { paper } = printing;
  let room = lane.width + GAP;
  const figures = figuresOf(measure, printing)
    .map(({ label, text }) => ({
      label,
      text,
      width: Math.max(paper.widthOf(label, TEXT.small), paper.widthOf(text, TEXT.strong)),
    }))
    .filter(({ width }) => (room -= width * 0.9 + GAP) >= 0);
  const columns = paper.columns(
    lane,
    figures.map(({ width }) => width),
    GAP,
  );
  if (figures.length > 0) paper.rule(lane, top + 4);
  figures.forEach(({ label, text }, index) => {
    paper.text(label, TEXT.small, columns[index]!, top + 15);
    paper.text(text, TEXT.strong, columns[index]!, top + 27);
  });
}

/** What the shaded band or the dashed line stands for. */
function legendOf({ type, chart }: ChartedMeasure, { reader }: Printing, { width }: Lane): string {
  const limits = chart.ranges[type];
  const range = limits && reader.range(type, limits);
  if (range) return width < ROOM_FOR_WORDS ? range : reader.t('measures.safeRange', { range });
  if (!hasDailyTotals(chart)) return '';
  return reader.t('measures.goal', { target: reader.value({ type, value1: chart.goal.target }) });
}

function warningOf({ figures }: ChartedMeasure, { reader: { t, format } }: Printing, lane: Lane) {
  const { above, below } = figures;
  return lane.width < ROOM_FOR_WORDS
    ? dotted(above > 0 && `▲${format.number(above)}`, below > 0 && `▼${format.number(below)}`)
    : t('measures.outOfRange', { number: format.number(above + below) });
}

function headlineMeaning({ chart, figures }: ChartedMeasure, { reader: { t } }: Printing) {
  if (!hasDailyTotals(chart)) return figures.average.count > 1 && t('measures.average');
  return t(chart.period.length === 'day' ? 'measures.total' : 'measures.dailyAverage');
}

function drawHeadline(measure: ChartedMeasure, printing: Printing, lane: Lane, top: number) {
  const { paper, reader } = printing;
  const { type, figures } = measure;
  const swatch = paper.part(lane, 0, 7);
  paper.doc.roundedRect(swatch.left, top + 12, 7, 7, 2.4).fill(MEASURE_INK[type]);
  const titleWidth = paper.text(
    reader.t(`types.${type}`),
    TEXT.heading,
    paper.part(lane, PADDING),
    top + 19,
  );
  paper.text(
    legendOf(measure, printing, lane),
    TEXT.small,
    paper.part(lane, titleWidth + PADDING + 6),
    top + 19,
    'end',
  );

  const outOfRange = figures.below + figures.above;
  const warning = warningOf(measure, printing, lane);
  const pill = paper.aligned(
    lane,
    outOfRange && paper.widthOf(warning, TEXT.warning) + PADDING,
    'end',
  );
  if (outOfRange > 0) {
    paper.doc.roundedRect(pill.left, top + 28, pill.width, 15, 7.5).fill(INK.dangerTint);
    paper.text(warning, TEXT.warning, pill, top + 38.4, 'center');
  }
  const figureWidth = paper.text(
    reader.value({ type, ...figures.average }),
    lane.width < ROOM_FOR_WORDS ? TEXT.section : TEXT.figure,
    lane,
    top + 41,
  );
  const caption = paper.part(lane, figureWidth + 4, lane.width - figureWidth - pill.width - 7);
  paper.text(
    dotted(reader.unit(type), headlineMeaning(measure, printing)),
    TEXT.caption,
    caption,
    top + 41,
  );
}

function measureRow(measures: ChartedMeasure[], plotHeight: number, printing: Printing): Block {
  const { paper, reader, content } = printing;
  const cards = paper.columns(
    paper.body,
    measures.map(() => 1),
    GAP,
  );
  const height = ABOVE_PLOT + plotHeight + BENEATH_PLOT;
  return {
    height: height + GAP,
    draw: top =>
      measures.forEach((measure, index) => {
        const inside = paper.inset(cards[index]!, PADDING);
        const plot = plotOf(measure.chart, reader.units, content.zone, 'bars');
        drawCard(paper, cards[index]!, top, height);
        drawHeadline(measure, printing, inside, top);
        drawPlot(printing, measure.type, plot, {
          ...inside,
          top: top + ABOVE_PLOT,
          height: plotHeight,
        });
        drawFigures(measure, printing, inside, top + ABOVE_PLOT + plotHeight);
      }),
  };
}

export interface ChartSize {
  plotHeight: number;
  /** At least this many of the first measures get the page's whole width. */
  wide: number;
  /** The others share it in rows of up to this many. */
  across: number;
}

export function measureCards(printing: Printing, { plotHeight, wide, across }: ChartSize): Block[] {
  const { paper, reader } = printing;
  const waiting = [...printing.content.measures];
  const rows: Block[] = [];
  while (waiting.length > 0) {
    const count = rows.length < wide ? 1 : waiting.length % across || across;
    rows.push(measureRow(waiting.splice(0, count), plotHeight, printing));
  }
  return [
    sectionTitle(paper, reader.t('measures.title')),
    ...(rows.length > 0 ? rows : [quietLine(paper, reader.t('measures.none'))]),
  ];
}
