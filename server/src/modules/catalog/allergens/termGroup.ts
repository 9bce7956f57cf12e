import type { Allergen } from '@noonplate/contracts';

export interface TermGroup {
  /**
   * `food` usually has `allergens`. `source` has them whatever qualifier precedes it.
   * `qualifier` clears them from the food that it describes.
   */
  kind: 'food' | 'source' | 'qualifier';
  allergens: readonly Allergen[];
  terms: string[];
}

function splitTerms(termList: string): string[] {
  return termList.split(',').map(term => term.trim());
}

export function defineFoods(
  allergens: readonly Allergen[],
  termList: string,
): TermGroup {
  return { kind: 'food', allergens, terms: splitTerms(termList) };
}

export function defineSources(
  allergens: readonly Allergen[],
  termList: string,
): TermGroup {
  return { kind: 'source', allergens, terms: splitTerms(termList) };
}

export function defineQualifiers(
  allergens: readonly Allergen[],
  termList: string,
): TermGroup {
  return { kind: 'qualifier', allergens, terms: splitTerms(termList) };
}

/** Returns the Cartesian product of two comma-separated lists, as one such list. */
export function combineTerms(prefixList: string, suffixList: string): string {
  const suffixes = splitTerms(suffixList);
  return splitTerms(prefixList)
    .flatMap(prefix => suffixes.map(suffix => `${prefix} ${suffix}`))
    .join();
}
