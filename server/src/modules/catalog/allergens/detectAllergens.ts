import { ALLERGENS, type Allergen } from '@noonplate/contracts';
import { splitWords } from '../../../utils/text';
import { findTermMatches, type TermMatch } from './findTermMatches';

const PART_SEPARATOR = /[,;:.()[\]{}/|+•\n\r–—]|\s-\s/;
/** Words that start another food, and so end the scope of a qualifier. */
const CONNECTIVES = new Set(
  splitWords(
    'and or but with w in on over plus contains containing from con y et avec',
  ),
);

/** Splits a label at its punctuation. A number is its own word, so "2eggs" reads as "2 eggs". */
function splitParts(ingredient: string): string[][] {
  return ingredient
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\d+/g, ' $& ')
    .replaceAll('&', ' and ')
    .replace(/\bfree[\s-]+(range|run)\b/gi, ' ')
    .split(PART_SEPARATOR)
    .map(splitWords)
    .filter(words => words.length > 0);
}

/** Reads the whole label "pasta (gluten-free)" as "gluten-free pasta". */
function moveTrailingQualifier(parts: string[][]): string[][] {
  const [name, suffix] = parts;
  if (
    !name ||
    !suffix ||
    parts.length > 2 ||
    name.some(word => CONNECTIVES.has(word))
  )
    return parts;
  const isQualifier = findTermMatches(suffix).some(
    match =>
      match.group.kind === 'qualifier' &&
      match.endIndex - match.startIndex === suffix.length,
  );
  return isQualifier ? [[...suffix, ...name]] : parts;
}

/** A qualifier describes the next food in its part, and the foods that directly follow that one. */
function listQualifiedMatches(
  qualifier: TermMatch,
  foods: TermMatch[],
  words: string[],
): TermMatch[] {
  const qualifiedMatches: TermMatch[] = [];
  for (const food of foods) {
    if (food.startIndex < qualifier.endIndex) continue;
    const previousMatch = qualifiedMatches.at(-1);
    const isInScope = previousMatch
      ? food.startIndex <= previousMatch.endIndex
      : !words
          .slice(qualifier.endIndex, food.startIndex)
          .some(word => CONNECTIVES.has(word));
    if (!isInScope) break;
    qualifiedMatches.push(food);
  }
  return qualifiedMatches;
}

function detectPartAllergens(words: string[]): Allergen[] {
  const matches = findTermMatches(words);
  const foods = matches.filter(match => match.group.kind !== 'qualifier');
  const allergensByFood = new Map(
    foods.map(food => [food, new Set(food.group.allergens)]),
  );
  for (const qualifier of matches) {
    if (qualifier.group.kind !== 'qualifier') continue;
    for (const food of listQualifiedMatches(qualifier, foods, words)) {
      if (food.group.kind === 'source') continue;
      for (const allergen of qualifier.group.allergens)
        allergensByFood.get(food)?.delete(allergen);
    }
  }
  return [...allergensByFood.values()].flatMap(allergens => [...allergens]);
}

/** Returns the allergens that `ingredient` names or usually contains, in the order of `ALLERGENS`. */
export function detectAllergens(ingredient: string): Allergen[] {
  const detectedAllergens = moveTrailingQualifier(
    splitParts(ingredient),
  ).flatMap(detectPartAllergens);
  return ALLERGENS.filter(allergen => detectedAllergens.includes(allergen));
}
