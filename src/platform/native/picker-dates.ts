import { instantOf, localDateOf, localTimeOf, namedZone } from '@daykeel/domain';
import type { DateTimeDialogProps } from '../date-time-picker';

/** Times are shown on a day without a clock change, so that each of them exists once. */
const PLAIN_DAY = '2027-01-15';

/** The system's pickers speak in instants of the phone's zone; the app speaks in wall-clock text. */
export function pickerDates(
  { mode, value, min, max }: Pick<DateTimeDialogProps, 'mode' | 'value' | 'min' | 'max'>,
  timeZone: string,
) {
  const zone = namedZone(timeZone);
  const dateAt = (day: string, time: string) => new Date(instantOf(day, time, zone));
  if (mode === 'time') {
    return {
      value: dateAt(PLAIN_DAY, value),
      read: (date: Date) => localTimeOf(date.getTime(), zone),
    };
  }
  return {
    value: dateAt(value, '12:00'),
    minimumDate: min ? dateAt(min, '00:00') : undefined,
    maximumDate: max ? dateAt(max, '23:59') : undefined,
    read: (date: Date) => localDateOf(date.getTime(), zone),
  };
}
