import { GOAL_RULES, type GoalType } from '@daykeel/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { FieldError } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { RoundButton } from '../../../components/RoundButton';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { Sheet } from '../../../components/Sheet';
import { SpokenChange } from '../../../components/SpokenChange';
import { Text } from '../../../components/Text';
import { useFailureText } from '../../../components/use-failure-text';
import { useLook } from '../../../theme';
import { useChartWords } from '../words/use-chart-words';

const COMMON_TARGETS = { sleep: [360, 420, 480, 540], steps: [3000, 6000, 8000, 10_000] };

interface GoalSheetProps {
  type: GoalType;
  initial: number;
  onSave(target: number): void;
  onClose(): void;
}

export function GoalSheet({ type, initial, onSave, onClose }: GoalSheetProps) {
  const { t, measure } = useChartWords();
  const { largeText } = useLook();
  const failureText = useFailureText();
  const [target, setTarget] = useState(initial);
  const [failure, setFailure] = useState<string>();
  const { least, most, step } = GOAL_RULES[type];

  function save() {
    try {
      onSave(target);
      onClose();
    } catch (error) {
      setFailure(failureText(error));
    }
  }

  const figure = (
    <Column fill={!largeText} align="center" aria-live="polite">
      <MeasureFigure centered variant="figure" measurement={{ type, value1: target }} />
    </Column>
  );
  return (
    <Sheet title={t(`goal.title.${type}`)} onClose={onClose}>
      <Text color="quiet">{t('goal.about')}</Text>
      {largeText && figure}
      <Row justify="space-evenly">
        <RoundButton
          icon={Minus}
          label={t('goal.less')}
          disabled={target <= least}
          onPress={() => setTarget(Math.max(least, target - step))}
        />
        {!largeText && figure}
        <RoundButton
          icon={Plus}
          label={t('goal.more')}
          disabled={target >= most}
          onPress={() => setTarget(Math.min(most, target + step))}
        />
      </Row>
      <SegmentSwitch
        label={t('goal.common')}
        options={COMMON_TARGETS[type].map(value => ({
          value,
          label: measure.value({ type, value1: value }),
        }))}
        value={target}
        onChange={setTarget}
      />
      <SpokenChange text={measure.full({ type, value1: target })} />
      <FieldError message={failure} />
      <ActionButton height="main" label={t('goal.save')} onPress={save} />
    </Sheet>
  );
}
