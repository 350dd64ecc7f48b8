import {
  isAlarmingRefusal,
  likelierUnit,
  numberFieldsOf,
  readTypedNumbers,
  type EntryContext,
  type NumberFieldName,
} from '@daykeel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/Field';
import { Grid } from '../../../components/Grid';
import { Panel } from '../../../components/Panel';
import { useProblemText } from '../../../i18n/use-problem-text';
import { size } from '../../../theme';
import type { ReadingForm } from '../hooks/use-reading-form';
import { BigNumberField } from './BigNumberField';
import { OtherUnitHint } from './OtherUnitHint';
import { RangeVerdict } from './RangeVerdict';

interface NumberFieldsProps {
  form: ReadingForm;
  context: EntryContext;
  doubtful?: readonly NumberFieldName[];
  autoFocus?: boolean;
  /** The unit is the one from Settings, and cannot be chosen on this page. */
  unitFromSettings?: boolean;
}

/** A reading's numbers side by side, with what is wrong with them or how they meet the range. */
export function NumberFields({
  form,
  context,
  doubtful,
  autoFocus,
  unitFromSettings,
}: NumberFieldsProps) {
  const { type, units, original } = context;
  const { control } = form;
  const { t } = useTranslation('readings');
  const problemText = useProblemText();
  // The form's own setFocus waits a tick, and a quick typist's next digit would miss its field.
  const inputs = useRef<(TextInput | null)[]>([]);
  const { errors } = useFormState({ control });
  const [value1, value2, pulse] = useWatch({ control, name: ['value1', 'value2', 'pulse'] });

  const fields = numberFieldsOf(type, units);
  const typed = readTypedNumbers(type, { value1, value2, pulse }, units, original);
  const problems = [...new Set(fields.flatMap(({ name }) => errors[name]?.message ?? []))];
  const otherUnit = unitFromSettings && errors.value1 && likelierUnit(type, value1, units);

  return (
    <Panel>
      <Grid cellWidth={size.hero} gap="sm">
        {fields.map((field, index) => {
          const next = fields[index + 1];
          return (
            <BigNumberField
              key={`${type}.${field.name}`}
              form={form}
              field={field}
              doubtful={doubtful?.includes(field.name)}
              autoFocus={autoFocus && index === 0}
              onFilled={next && (() => inputs.current[index + 1]?.focus())}
              ref={input => {
                inputs.current[index] = input;
              }}
            />
          );
        })}
      </Grid>
      {problems.map(problem => (
        <FieldError key={problem} message={problemText(problem)} />
      ))}
      {problems.some(isAlarmingRefusal) && (
        <Banner
          urgent
          tone="danger"
          icon={TriangleAlert}
          title={t('urgent.refusedTitle')}
          detail={t('urgent.refused')}
        />
      )}
      {otherUnit && <OtherUnitHint unit={otherUnit} />}
      {typed.values && problems.length === 0 && (
        <RangeVerdict reading={{ type, ...typed.values }} pulse={typed.pulse} />
      )}
    </Panel>
  );
}
