/**
 * A column travels as one line a row, with an empty line for null. JSON has no line breaks, and an
 * array would make both sides escape each of its quotes.
 */
export const asLines = <T>(rows: readonly T[], cell: (row: T) => unknown) =>
  rows.map(cell).join('\n');

/** The SQL that turns such a parameter into an array. */
export const lines = (parameter: string) => `string_to_array(${parameter}, chr(10), '')`;
