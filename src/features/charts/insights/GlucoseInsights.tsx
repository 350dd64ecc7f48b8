import type { ChartOf } from '@daykeel/domain';
import { Fragment } from 'react';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { Panel, Rule } from '../../../components/Panel';
import { dotted } from '../../../i18n/medicine-text';
import { readingsCountText, spreadText } from '../words/figure-text';
import { useChartWords } from '../words/use-chart-words';
import { Captioned } from './Captioned';
import { SharesPanel } from './SharesPanel';

export function GlucoseInsights({ chart }: { chart: ChartOf<'glucose'> }) {
  const words = useChartWords();
  const { type, shares, meals, ranges } = chart;
  return (
    <>
      {shares && ranges.glucose && <SharesPanel shares={shares} limits={ranges.glucose} />}
      {meals.length > 0 && (
        <Panel>
          <Captioned heading title={words.t('glucose.byMeal')} />
          {meals.map(meal => (
            <Fragment key={meal.tag}>
              <Rule />
              <Captioned
                title={words.measure.mealTag(meal.tag)}
                detail={dotted(
                  readingsCountText(words, meal.average.count),
                  spreadText(words, type, meal),
                )}
              >
                <MeasureFigure measurement={{ type, ...meal.average }} />
              </Captioned>
            </Fragment>
          ))}
        </Panel>
      )}
    </>
  );
}
