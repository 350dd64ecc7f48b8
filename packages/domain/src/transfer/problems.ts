export const transferProblems = {
  rowHasNoDate: 'This row has no date',
  unreadableDate: 'This is not a date with a day, a month and a year',
  unreadableTime: 'This is not a time of day',
  unknownTimeZone: 'This time zone is not known',
  unknownMeasure: 'Daykeel does not track this kind of entry',
  cellsOutOfLine: 'This row has more cells than the file has columns',
} as const;
