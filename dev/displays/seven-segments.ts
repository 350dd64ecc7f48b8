const LIT: Record<string, string> = {
  0: 'abcdef',
  1: 'bc',
  2: 'abdeg',
  3: 'abcdg',
  4: 'bcfg',
  5: 'acdfg',
  6: 'acdefg',
  7: 'abc',
  8: 'abcdefg',
  9: 'abcdfg',
  E: 'adefg',
  H: 'bcefg',
  I: 'bc',
  L: 'def',
  O: 'abcdef',
  o: 'cdeg',
  r: 'eg',
  '-': 'g',
};

/** In a cell 54 wide and 100 high. */
const OUTLINES: Record<string, string> = {
  a: '4,1 50,1 39,13 15,13',
  b: '53,3 53,45 48,49 41,42 41,15',
  c: '53,97 53,55 48,51 41,58 41,85',
  d: '4,99 50,99 39,87 15,87',
  e: '1,97 1,55 6,51 13,58 13,85',
  f: '1,3 1,45 6,49 13,42 13,15',
  g: '9,50 15,44 39,44 45,50 39,56 15,56',
};
const CELL_WIDTH = 54;
const PITCH = 70;

/** SVG for `text` in seven-segment characters that end at `right`. */
export function sevenSegments(text: string, right: number, top: number, height: number): string {
  const characters = text.match(/[^.]\.?/g) ?? [];
  const cells = characters.map(([character = '', point], place) => {
    const bars = [...(LIT[character] ?? '')].map(bar => `<polygon points="${OUTLINES[bar]}"/>`);
    const dot = point ? '<rect x="56" y="87" width="12" height="12" rx="2"/>' : '';
    const x = (place + 1 - characters.length) * PITCH - CELL_WIDTH;
    return `<g transform="translate(${x})">${bars.join('')}${dot}</g>`;
  });
  return `<g transform="translate(${right} ${top}) scale(${height / 100})">${cells.join('')}</g>`;
}
