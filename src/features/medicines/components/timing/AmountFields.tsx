import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { ChoiceChips } from '../../../../components/ChoiceChips';
import { Field, FieldError } from '../../../../components/Field';
import { Grid } from '../../../../components/Grid';
import { Column, Row } from '../../../../components/Layout';
import { RoundButton } from '../../../../components/RoundButton';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { amountRuleInForce, amountRulesFor, type TimingPartProps } from '../../forms/timing-draft';
import { AmountField } from '../AmountField';

type AmountProps = TimingPartProps & { unit: string };

const changedAt = <T,>(items: T[], index: number, part: Partial<T>): T[] =>
  items.map((item, at) => (at === index ? { ...item, ...part } : item));

function AmountsByTime({ draft, change, problem, unit }: AmountProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  return (
    <Grid>
      {draft.times.map(({ time, amount }, index) => (
        <AmountField
          key={index}
          label={t('timing.amountAt', { time: format.time(time) })}
          unit={unit}
          value={amount}
          error={problem(`times.${index}.amount`)}
          onChangeText={text => change({ times: changedAt(draft.times, index, { amount: text }) })}
        />
      ))}
    </Grid>
  );
}

function TaperSteps({ draft: { steps }, change, problem, unit }: AmountProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  return (
    <>
      {steps.map(({ amount, days }, index) => {
        const step = format.number(index + 1);
        return (
          <Row key={index} align="flex-end" gap="xs">
            <Column fill>
              <Grid cellWidth={112} gap="sm">
                <AmountField
                  label={t('timing.stepAmount', { step })}
                  unit={unit}
                  value={amount}
                  error={problem(`steps.${index}.amount`)}
                  onChangeText={text =>
                    change({ steps: changedAt(steps, index, { amount: text }) })
                  }
                />
                <Field
                  label={t('timing.stepDays', { step })}
                  keyboardType="number-pad"
                  selectTextOnFocus
                  value={days}
                  error={problem(`steps.${index}.days`)}
                  onChangeText={text => change({ steps: changedAt(steps, index, { days: text }) })}
                />
              </Grid>
            </Column>
            <RoundButton
              kind="plain"
              icon={X}
              label={t('timing.removeStep', { step })}
              disabled={steps.length === 1}
              onPress={() => change({ steps: steps.filter((_, at) => at !== index) })}
            />
          </Row>
        );
      })}
      <FieldError message={problem('steps')} />
      <ActionButton
        kind="tinted"
        icon={Plus}
        label={t('timing.addStep')}
        onPress={() =>
          change({ steps: [...steps, { amount: '', days: steps.at(-1)?.days ?? '' }] })
        }
      />
    </>
  );
}

export function AmountFields(props: AmountProps) {
  const { t } = useTranslation('medicines');
  const rule = amountRuleInForce(props.draft);
  return (
    <>
      <SectionTitle title={t('timing.amount')} />
      <ChoiceChips
        wrap
        label={t('timing.amount')}
        options={amountRulesFor(props.draft).map(value => ({
          value,
          label: t(`timing.amountRules.${value}`),
        }))}
        value={rule}
        onChange={amountRule => props.change({ amountRule })}
      />
      {rule !== 'same' && (
        <Text variant="caption" color="quiet">
          {t('timing.ownAmounts')}
        </Text>
      )}
      {rule === 'perTime' && <AmountsByTime {...props} />}
      {rule === 'taper' && <TaperSteps {...props} />}
    </>
  );
}
