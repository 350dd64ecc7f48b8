import { useState } from 'react';
import type { DateTimeDialogProps } from '../platform/date-time-picker';
import { usePorts } from '../services/services-context';

type Question = Omit<DateTimeDialogProps, 'onClose'>;

/** Opens the system's date or time picker. Render `dialog` inside the screen or sheet that asks. */
export function useDateTimePrompt() {
  const { Dialog } = usePorts().dateTimePicker;
  const [open, setOpen] = useState<DateTimeDialogProps | null>(null);
  return {
    dialog: open && <Dialog key={open.mode} {...open} />,
    /** Resolves to the picked date or time, or to null if the person backed out. */
    ask: (question: Question) =>
      new Promise<string | null>(resolve => {
        setOpen({
          ...question,
          onClose(picked) {
            setOpen(null);
            resolve(picked);
          },
        });
      }),
  };
}
