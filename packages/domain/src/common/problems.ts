/**
 * What can be wrong with an input, in English. Schemas use these sentences as their messages, the
 * API sends them as they are, and the app translates them by key. Each subject has such a table.
 */
export const commonProblems = {
  required: 'Fill this in',
  tooLong: 'This is too long',
  badCharacters: 'This contains characters that cannot be saved',
  notANumber: 'Enter a number',
  ambiguousNumber: 'This could be read two ways. Type it without a thousands separator',
  notWhole: 'Enter a whole number',
  dateOutOfRange: 'Choose a date between 1900 and 2100',
  inFuture: 'This time is in the future',
} as const;
