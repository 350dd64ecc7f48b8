import { WEARABLE_TYPES, type WearableType } from '@daykeel/domain';
import { TypeSwitches } from './TypeSwitches';

export function WearableTypes({
  types,
  onChange,
}: {
  types: WearableType[];
  onChange(types: WearableType[]): void;
}) {
  return (
    <TypeSwitches
      offered={WEARABLE_TYPES}
      chosen={types}
      onSwitch={(type, on) => onChange(on ? [...types, type] : types.filter(each => each !== type))}
    />
  );
}
