import { daysMeetingGoal, type ChartOf } from '@daykeel/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Glyph } from '../../../components/Glyph';
import { ListRow } from '../../../components/ListRow';
import { MEASURES } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { ProgressRing } from '../../../components/ProgressRing';
import { size } from '../../../theme';
import { useChartContext } from '../hooks/chart-context';
import { goalText } from '../words/figure-text';
import { useChartWords, type ChartWords } from '../words/use-chart-words';
import { GoalSheet } from './GoalSheet';

type GoalChart = ChartOf<'sleep' | 'steps'>;

function progressOf({ t, format }: ChartWords, chart: GoalChart) {
  const { type, days, goal, period } = chart;
  if (!days[0]) return { share: 0, text: t(`goal.title.${type}`) };
  if (period.length === 'day') {
    const percent = Math.floor((100 * days[0].total) / goal.target);
    const text =
      percent >= 100 ? t('goal.met') : t('goal.share', { percent: format.percent(percent) });
    return { share: percent / 100, text };
  }
  const met = daysMeetingGoal(chart);
  return {
    share: met / days.length,
    text: t(`goal.metOn.${type}`, { met: format.number(met), count: days.length }),
  };
}

/** How the period went against the goal. The patient changes the goal from here. */
export function GoalPanel({ chart }: { chart: GoalChart }) {
  const words = useChartWords();
  const { own } = useChartContext();
  const [editing, setEditing] = useState(false);
  const { share, text } = progressOf(words, chart);
  const { color } = MEASURES[chart.type];
  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <ProgressRing share={share} diameter={size.iconTile} color={color}>
              <Glyph icon={Flag} color={color} size={size.iconSmall} />
            </ProgressRing>
          }
          title={text}
          detail={goalText(words, chart)}
          accessibilityHint={own && words.t('goal.change')}
          onPress={own && (() => setEditing(true))}
        />
      </RowGroup>
      {own && editing && (
        <GoalSheet
          type={chart.type}
          initial={chart.goal.target}
          onSave={target => own.setGoal(chart.type, target)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
