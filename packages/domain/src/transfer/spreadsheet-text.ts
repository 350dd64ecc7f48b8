/** What a spreadsheet would run as a formula, and the word that some apps write for "no note". */
const NEEDS_GUARD = /^'*([=+\-@\t\r＝＋－＠]|null$)/;

/** A person's text as a cell that stays text. */
export const guardedCell = (text: string): string => (NEEDS_GUARD.test(text) ? `'${text}` : text);

/** The text that a cell stands for: the reverse of `guardedCell`. */
export function unguardedCell(cell: string): string {
  if (cell === 'null') return '';
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
