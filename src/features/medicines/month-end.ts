import { shiftDays, shiftMonths, type LocalDate } from '@daykeel/domain';

export const monthEndOf = (firstDay: LocalDate): LocalDate =>
  shiftDays(shiftMonths(firstDay, 1), -1);
