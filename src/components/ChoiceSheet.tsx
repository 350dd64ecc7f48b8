import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Glyph } from './Glyph';
import { ListRow } from './ListRow';
import { RowGroup } from './Panel';
import { Sheet } from './Sheet';

/** A sheet of options that closes once one is picked. */
export function ChoiceSheet<T>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<T> & { onClose(): void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(option => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              detail={option.detail}
              trailing={option.value === value && <Glyph icon={Check} color="action" />}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

/** A row that shows the current option and opens the others. */
export function ChoiceRow<T>({ icon, ...choice }: ChoiceProps<T> & { icon?: LucideIcon }) {
  const [open, setOpen] = useState(false);
  const current = choice.options.find(option => option.value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.label}
        value={current?.label}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
