import products from './bundled-products.json';
import type { Drug } from './drug-search';

/**
 * Common medicines for long-term conditions, by name and strength. Their codes are those of the
 * U.S. National Library of Medicine's RxNorm Current Prescribable Content of 5 October 2026.
 */
export const BUNDLED_DRUGS: Drug[] = Object.entries<Record<string, string>>(products).flatMap(
  ([medicine, codes]) =>
    Object.entries(codes).map(([strength, rxcui]) => ({ name: `${medicine} ${strength}`, rxcui })),
);
