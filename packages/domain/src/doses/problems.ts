export const doseProblems = {
  endBeforeStart: 'The end date is before the start date',
} as const;
