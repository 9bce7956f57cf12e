import { LIMITS } from '@noonplate/contracts/constants';
import { includesTerm } from './foodTerms';

const { ingredientCount: MAX_COUNT, ingredientLength: MAX_LENGTH } =
  LIMITS.dish;

/** Brackets and separators. A comma after a digit is no separator while it can be part of a number. */
const TOKEN_PATTERN =
  /[()[\]{};\r\n•·●▪]|\d,(?=\d|$)|,|\.(?=\s+(?:contains|may contain|allergens?)\b)/gi;
const LIST_MARKER_PATTERN = /^(?:[-–—*+◦▢☐]+|\d+[.)](?= ))\s*/;
const PREFIX_PATTERN =
  /^(?:ingredients?\s*(?::|$)|for .*:$|(?:and )?(?:contains )?(?:less than [\d.]+ ?%|[\d.]+ ?% or less)(?: of)?(?: each of)?(?: the following)?:?|and )\s*/i;
/** Such a statement is one entry, because its list is not a list of ingredients. */
const STATEMENT_PATTERN =
  /^\s*(?:may contain|allergens?:|contains(?!:? (?:less|\d)))/i;
const PREPARATION_PATTERN =
  /^(?:(?:\w+ly|and|chopped|diced|minced|sliced|grated|peeled|crushed|melted|softened|beaten|drained|rinsed|toasted|cubed|halved|shredded|divided|optional|to taste|for (?:serving|garnish))(?: |$))+$/i;

export interface IngredientInput {
  items: string[];
  /** Text in the input that is not in `items` yet. It is checked and saved with them. */
  draft: string;
}

/** Splits at the separators outside brackets. `remainder` is the text after the last one. */
function splitText(text: string): {
  segments: string[];
  remainder: string;
  hasOpenBracket: boolean;
} {
  const segments: string[] = [];
  let depth = 0;
  let startIndex = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    const segment = text.slice(startIndex, index);
    if ('([{'.includes(token)) {
      depth++;
    } else if (')]}'.includes(token)) {
      depth = Math.max(0, depth - 1);
    } else if (
      depth === 0 &&
      token.length === 1 &&
      !(token === ',' && STATEMENT_PATTERN.test(segment))
    ) {
      segments.push(segment);
      startIndex = index + 1;
    }
  }
  return {
    segments,
    remainder: text.slice(startIndex),
    hasOpenBracket: depth > 0,
  };
}

function normalizeSegment(segment: string): string {
  return segment
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_MARKER_PATTERN, '')
    .replace(PREFIX_PATTERN, '')
    .replace(/ ?[.,]$/, '');
}

function appendSegments(items: string[], segments: string[]): string[] {
  const ingredients = [...items];
  for (const text of segments.map(normalizeSegment)) {
    if (ingredients.length > 0 && PREPARATION_PATTERN.test(text)) {
      ingredients.push([ingredients.pop(), text].join(', '));
    } else if (/[\p{L}\p{N}]/u.test(text)) {
      ingredients.push(text);
    }
  }
  return ingredients.filter(
    (text, index) => !includesTerm(ingredients.slice(0, index), text),
  );
}

/** `items` followed by the draft's ingredients, without headings, list markers and duplicates. */
export function collectIngredients({
  items,
  draft,
}: IngredientInput): string[] {
  const { segments, remainder } = splitText(draft);
  return appendSegments(items, [...segments, remainder]);
}

export function findIngredientLimitError(
  input: IngredientInput,
): string | undefined {
  if (input.draft.length > MAX_COUNT * MAX_LENGTH) {
    return "That's too much text. Paste only the ingredient list.";
  }
  const ingredients = collectIngredients(input);
  if (ingredients.some(text => text.length > MAX_LENGTH)) {
    return `Use at most ${MAX_LENGTH} characters for each ingredient, including what's in its parentheses.`;
  }
  return ingredients.length > MAX_COUNT
    ? `A dish can have up to ${MAX_COUNT} ingredients. Remove ${ingredients.length - MAX_COUNT}.`
    : undefined;
}

export function findIngredientError(
  input: IngredientInput,
): string | undefined {
  if (splitText(input.draft).hasOpenBracket) {
    return "A parenthesis isn't closed, so we can't tell where that ingredient ends.";
  }
  return (
    findIngredientLimitError(input) ??
    (collectIngredients(input).length === 0
      ? 'Add at least one ingredient.'
      : undefined)
  );
}

/** Moves the draft's text before its last separator to `items`. Input past a limit stays editable text. */
export function commitSeparatedIngredients(
  input: IngredientInput,
): IngredientInput {
  const { segments, remainder } = splitText(input.draft);
  return segments.length === 0 || findIngredientLimitError(input)
    ? input
    : {
        items: appendSegments(input.items, segments),
        draft: remainder.trimStart(),
      };
}
