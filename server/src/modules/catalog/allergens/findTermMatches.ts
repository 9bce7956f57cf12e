import { splitWords } from '../../../utils/text';
import type { TermGroup } from './termGroup';
import { COMPOUND_ROOTS, TERM_GROUPS } from './terms';

export interface TermMatch {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  group: TermGroup;
}

const MAX_TERM_WORD_COUNT = 5;
/** Shorter words are too often one edit away from an unrelated food. */
const MIN_MISSPELLING_LENGTH = 7;

/** The key is equal for a term's singular, plural, open, hyphenated and closed spellings. */
function createTermKey(words: string[]): string {
  return words
    .join('')
    .replace(/(?<=.{4})[es]+$/, '')
    .replace(/(?<=.{3})s$/, '')
    .replace(/(?<=.{3})y$/, 'i');
}

/** Returns `word`, each variant without one letter other than the first, and its stem without doubled letters. */
function listDeletionVariants(word: string): string[] {
  return [
    ...Array.from(
      word,
      (_, index) => word.slice(0, index + 1) + word.slice(index + 2),
    ),
    word.replace(/(.)\1/g, '$1').replace(/[ei]$/, ''),
  ];
}

const groupsByKey = new Map<string, TermGroup[]>();
for (const group of TERM_GROUPS) {
  for (const term of group.terms) {
    const key = createTermKey(splitWords(term));
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), group]);
  }
}

const groupByDeletionVariant = new Map(
  TERM_GROUPS.filter(
    group => group.kind !== 'qualifier' && group.allergens.length > 0,
  ).flatMap(group =>
    group.terms
      .filter(
        term => term.length >= MIN_MISSPELLING_LENGTH && !term.includes(' '),
      )
      .flatMap(listDeletionVariants)
      .map(variant => [variant, group] as const),
  ),
);

/** Reads a word that no term covers as a closed compound or as a misspelling. */
function findApproximateGroups(word: string): TermGroup[] {
  const singular = word.replace(/s$/, '');
  const roots = COMPOUND_ROOTS.filter(
    root => singular.startsWith(root) || singular.endsWith(root),
  );
  if (roots.length > 0)
    return roots.flatMap(root => groupsByKey.get(createTermKey([root])) ?? []);
  if (singular.length < MIN_MISSPELLING_LENGTH) return [];
  return listDeletionVariants(singular).flatMap(
    variant => groupByDeletionVariant.get(variant) ?? [],
  );
}

/** Returns the terms in `words` by position, except those that lie inside a longer term. */
export function findTermMatches(words: string[]): TermMatch[] {
  const matches: TermMatch[] = [];
  let coveredEndIndex = 0;
  for (const [startIndex, word] of words.entries()) {
    let endIndex = Math.min(words.length, startIndex + MAX_TERM_WORD_COUNT);
    for (; endIndex > Math.max(startIndex, coveredEndIndex); endIndex--) {
      const key = createTermKey(words.slice(startIndex, endIndex));
      for (const group of groupsByKey.get(key) ?? []) {
        matches.push({ startIndex, endIndex, group });
        coveredEndIndex = endIndex;
      }
    }
    if (coveredEndIndex > startIndex) continue;
    for (const group of findApproximateGroups(word)) {
      matches.push({ startIndex, endIndex: startIndex + 1, group });
    }
  }
  return matches;
}
