import { useTranslation } from 'react-i18next';
import { Field } from '../../../../components/Field';
import type { TimingPartProps } from '../../forms/timing-draft';

interface CountFieldProps extends TimingPartProps {
  name: 'everyHours' | 'everyDays' | 'daysOn' | 'daysOff';
}

/** One of the draft's whole numbers. */
export function CountField({ name, draft, change, problem }: CountFieldProps) {
  const { t } = useTranslation('medicines');
  return (
    <Field
      label={t(`timing.${name}`)}
      keyboardType="number-pad"
      selectTextOnFocus
      value={draft[name]}
      error={problem(name)}
      onChangeText={text => change({ [name]: text })}
    />
  );
}
