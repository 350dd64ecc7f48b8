import type { PeriodReport } from '@daykeel/domain';
import { AfterPaint } from '../../../components/AfterPaint';
import { MeasureCard } from './MeasureCard';

/** As many as a phone shows beneath the adherence card. */
const IN_SIGHT = 2;

export function MeasureCards({ report: { measures, period, ranges } }: { report: PeriodReport }) {
  const cards = measures.map(measure => (
    <MeasureCard
      key={measure.type}
      measure={measure}
      period={period}
      limits={ranges[measure.type]}
    />
  ));
  return (
    <>
      {cards.slice(0, IN_SIGHT)}
      <AfterPaint>{cards.slice(IN_SIGHT)}</AfterPaint>
    </>
  );
}
