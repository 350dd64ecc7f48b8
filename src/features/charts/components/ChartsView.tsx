import {
  chartTypeOf,
  firstMeasuredChart,
  lengthsOfChart,
  localDateOf,
  offeredCharts,
  typesOnChart,
  type ChartType,
  type LatestTimes,
  type LocalDate,
  type PeriodLength,
  type ReadingType,
} from '@daykeel/domain';
import { useQuery } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { usePeriodChoice } from '../hooks/use-period-choice';
import type { ChartSource } from '../source/chart-source';
import { chartName } from '../words/figure-text';
import { useChartWords } from '../words/use-chart-words';
import { BeneathChart } from './BeneathChart';
import { ChartCard } from './ChartCard';
import { EmptyChart } from './EmptyChart';
import { PeriodPager } from './PeriodPager';
import { PeriodScope } from './PeriodScope';

interface Opening {
  type?: ReadingType;
  length?: PeriodLength;
  date?: LocalDate;
}

interface ChartsViewProps {
  source: ChartSource;
  /** Where to turn to, each time that this is another object. */
  opening?: Opening;
}

interface ChartChipsProps {
  latest: LatestTimes;
  value: ChartType;
  onChange(type: ChartType): void;
}

const ChartChips = memo(function ChartChips({ latest, ...choice }: ChartChipsProps) {
  const words = useChartWords();
  const types = [...new Set([...offeredCharts(latest), choice.value])];
  const options = types.map(value => ({ value, label: chartName(words, value) }));
  return <ChoiceChips label={words.t('measure')} options={options} {...choice} />;
});

/** All of one patient's charts. It belongs directly in a scrolling `Page`. */
export const ChartsView = memo(function ChartsView({ source, opening }: ChartsViewProps) {
  const { t } = useTranslation('charts');
  const latest = useQuery(source.latest()).data ?? {};
  const [type = firstMeasuredChart(latest), setType] = useState<ChartType>();
  const choice = usePeriodChoice(lengthsOfChart(type), source.zone);
  const { length } = choice.period;

  const [opened, setOpened] = useState<Opening>();
  if (opening && opening !== opened) {
    setOpened(opening);
    setType(chartTypeOf(opening.type ?? type));
    choice.show({ length: opening.length ?? length, date: opening.date });
  }

  const lastTimes = typesOnChart(type).flatMap(part => latest[part] ?? []);
  const lastDate = lastTimes.length > 0 ? localDateOf(Math.max(...lastTimes), source.zone) : null;

  return (
    <PeriodScope source={source} choice={choice}>
      <ChartChips latest={latest} value={type} onChange={setType} />
      <SegmentSwitch
        label={t('period.label')}
        options={choice.lengths.map(value => ({ value, label: t(`period.lengths.${value}`) }))}
        value={length}
        onChange={next => choice.show({ length: next, date: choice.date })}
      />
      <PeriodPager choice={choice} query={source.chart(type, choice.period)}>
        {chart => (
          <>
            {chart.figures ? (
              <ChartCard chart={chart} figures={chart.figures} />
            ) : (
              <EmptyChart
                chart={chart}
                lastDate={lastDate}
                onShow={date => choice.show({ length, date })}
              />
            )}
            <BeneathChart chart={chart} everMeasured={lastDate !== null} />
          </>
        )}
      </PeriodPager>
    </PeriodScope>
  );
});
