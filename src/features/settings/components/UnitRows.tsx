import { unitChoicesSchema } from '@daykeel/domain';
import { ChoiceRow } from '../../../components/ChoiceSheet';
import { MEASURES } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { useMeasureText } from '../../../components/use-measure-text';
import { useChangeableUser } from '../hooks/use-profile';

const TYPES = ['glucose', 'weight', 'temperature'] as const;

export function UnitRows() {
  const [user, change] = useChangeableUser();
  const measure = useMeasureText();
  return (
    <RowGroup>
      {TYPES.map(type => {
        const choice = `${type}Unit` as const;
        return (
          <ChoiceRow
            key={type}
            icon={MEASURES[type].icon}
            label={measure.name(type)}
            options={unitChoicesSchema.shape[choice].options.map(unit => ({
              value: unit,
              label: measure.unitName(unit),
            }))}
            value={user[choice]}
            onChange={unit => change({ [choice]: unit })}
          />
        );
      })}
    </RowGroup>
  );
}
