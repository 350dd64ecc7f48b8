import type { ComponentType } from 'react';

export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, by mode. Wall-clock text keeps zones out of the picker. */
  value: string;
  /** The first and last date that may be picked. */
  min?: string;
  max?: string;
  title: string;
  /** Called once: with the choice, or with null if the person backed out. */
  onClose(picked: string | null): void;
}

export interface DateTimePicker {
  /** The system's picker, shown for as long as this is mounted. */
  Dialog: ComponentType<DateTimeDialogProps>;
}
