import type { IndexedDrug } from './drug-search';

/** RXNCONSO.RRF has 18 fields a line, each ended by a bar. */
const FIELD_COUNT = 18;
const COLUMN = { rxcui: 0, source: 11, termType: 12, name: 14, suppressed: 16 };

/** Generic and branded drugs and packs: what can be prescribed. */
const PRODUCT_TYPES = new Set(['SCD', 'SBD', 'GPCK', 'BPCK']);
/** The name as it stands on a prescription, with the strength in the label's own unit. */
const PRESCRIBABLE_NAME = 'PSN';

/** Reads the current products from the lines of NLM's RXNCONSO.RRF. */
export async function readRxNormRelease(lines: AsyncIterable<string>): Promise<IndexedDrug[]> {
  const fullNames = new Map<string, string>();
  const prescribableNames = new Map<string, string>();
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    const fields = line.trim().split('|');
    const field = (column: keyof typeof COLUMN) => fields[COLUMN[column]] ?? '';
    if (fields.length <= FIELD_COUNT || !/^\d+$/.test(field('rxcui'))) {
      throw new Error(`Line ${lineNumber} is not a whole line of RXNCONSO.RRF.`);
    }
    if (field('source') !== 'RXNORM' || field('suppressed') !== 'N') continue;
    if (PRODUCT_TYPES.has(field('termType'))) fullNames.set(field('rxcui'), field('name'));
    if (field('termType') === PRESCRIBABLE_NAME)
      prescribableNames.set(field('rxcui'), field('name'));
  }
  if (fullNames.size === 0) throw new Error('The file holds no current RxNorm products.');
  return [...fullNames].map(([rxcui, fullName]) => ({
    rxcui,
    name: prescribableNames.get(rxcui) ?? fullName,
    alias: fullName,
  }));
}
