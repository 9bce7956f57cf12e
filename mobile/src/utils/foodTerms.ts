import { LIMITS } from '@noonplate/contracts/constants';

const SEPARATOR_PATTERN = /[,;\n]/;
const WORD_PATTERN = /[\p{L}\p{N}]/u;

export interface FoodTermInput {
  terms: string[];
  /** Text in the input that is not a chip yet. It is saved with the chips. */
  draft: string;
}

export function includesTerm(terms: string[], term: string): boolean {
  return terms.some(
    candidate => candidate.toLowerCase() === term.toLowerCase(),
  );
}

/** The chips followed by the draft's terms, without blanks and duplicates. */
export function collectTerms({ terms, draft }: FoodTermInput): string[] {
  return [...terms, ...draft.split(SEPARATOR_PATTERN)]
    .map(term => term.trim().replace(/^(?:and|or)\s+/i, ''))
    .filter(
      (term, index, allTerms) =>
        WORD_PATTERN.test(term) &&
        !includesTerm(allTerms.slice(0, index), term),
    );
}

export function findTermError(input: FoodTermInput): string | undefined {
  const terms = collectTerms(input);
  if (terms.some(term => term.length > LIMITS.foodTermLength)) {
    return `Use at most ${LIMITS.foodTermLength} characters for each, with commas between them.`;
  }
  return terms.length > LIMITS.foodTermCount
    ? `You can list up to ${LIMITS.foodTermCount}. Remove ${terms.length - LIMITS.foodTermCount}.`
    : undefined;
}

/** Turns the draft into chips. Input past a limit stays editable text. */
export function commitDraft(input: FoodTermInput): FoodTermInput {
  return findTermError(input)
    ? input
    : { terms: collectTerms(input), draft: '' };
}

/** Turns the draft's text before its last separator into chips. */
export function commitSeparatedTerms(input: FoodTermInput): FoodTermInput {
  const parts = input.draft.split(SEPARATOR_PATTERN);
  const remainder = parts.pop() ?? '';
  return parts.length === 0 || findTermError(input)
    ? input
    : {
        terms: collectTerms({ ...input, draft: parts.join() }),
        draft: remainder.trimStart(),
      };
}
