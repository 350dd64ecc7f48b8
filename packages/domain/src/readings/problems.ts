export const readingProblems = {
  systolicNotAboveDiastolic: 'Systolic must exceed diastolic',
} as const;
