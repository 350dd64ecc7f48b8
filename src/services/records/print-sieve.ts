const ADDRESS_BITS = 25;
const SCATTERERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f, 0x165667b1, 0xcc9e2d51];

const bitOf = (print: number, scatterer: number) =>
  Math.imul(print, scatterer) >>> (32 - ADDRESS_BITS);

/**
 * A Bloom filter of samples' prints, in 4 MB. It never denies one that was added. Holding a
 * million, it wrongly admits about one other in 50,000.
 */
export function createPrintSieve() {
  const bytes = new Uint8Array(2 ** ADDRESS_BITS / 8);
  return {
    add(print: number): void {
      for (const scatterer of SCATTERERS) {
        const bit = bitOf(print, scatterer);
        bytes[bit >>> 3]! |= 1 << (bit & 7);
      }
    },
    mayHave: (print: number): boolean =>
      SCATTERERS.every(scatterer => {
        const bit = bitOf(print, scatterer);
        return bytes[bit >>> 3]! & (1 << (bit & 7));
      }),
  };
}
export type PrintSieve = ReturnType<typeof createPrintSieve>;
