import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../src/components/ActionButton';
import { Sheet } from '../../../src/components/Sheet';
import type { DateTimeDialogProps, DateTimePicker } from '../../../src/platform/date-time-picker';
import { radius, space, useLook } from '../../../src/theme';

function Dialog({ mode, value, min, max, title, onClose }: DateTimeDialogProps) {
  const { t } = useTranslation();
  const { colors, scheme, font } = useLook();
  const [picked, setPicked] = useState(value);
  const allowed =
    picked !== '' && (mode === 'time' || (picked >= (min ?? picked) && picked <= (max ?? picked)));
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      <input
        type={mode}
        aria-label={title}
        value={picked}
        min={min}
        max={max}
        onChange={event => setPicked(event.target.value)}
        style={{
          fontFamily: font('heading').fontFamily,
          fontSize: font('heading').fontSize,
          padding: space.lg,
          border: 0,
          borderRadius: radius.field,
          color: colors.text,
          background: colors.field,
          colorScheme: scheme,
        }}
      />
      <ActionButton
        testID="picker-done"
        label={t('done')}
        height="main"
        disabled={!allowed}
        onPress={() => onClose(picked)}
      />
    </Sheet>
  );
}

export const dateTimePicker: DateTimePicker = { Dialog };
