import type { Allergen, Diet, Dish, Preferences } from '@noonplate/contracts';
import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';
import { splitWords } from '../../utils/text';

export type DishComposition = Pick<
  Dish,
  'allergens' | 'dietTags' | 'ingredients'
>;
export type FoodRestrictions = Pick<
  Preferences,
  'allergens' | 'otherAllergies' | 'diets' | 'dislikes'
>;

interface DishConflict {
  kind: 'allergen' | 'diet' | 'dislike';
  /** The allergen, diet or free-text term of the customer. */
  value: string;
}

/** The dish tags that satisfy a diet, besides the diet's own tag. */
const STRICTER_DIETS: Partial<Record<Diet, Diet[]>> = {
  vegetarian: ['vegan'],
  pescatarian: ['vegan', 'vegetarian'],
};

/** `pluralize` alone misses plurals such as "chilies" and "quiches", so the regular suffixes are removed too. */
function listSingularCandidates(word: string): string[] {
  return uniq([
    word,
    pluralize.singular(word),
    word.replace(/s$/, ''),
    word.replace(/es$/, ''),
  ]);
}

const wordCandidateCache = new LRUCache<string, string[][]>({
  max: 20_000,
  memoMethod: text => splitWords(text).map(listSingularCandidates),
});

/** A term matches an ingredient that has each of its words, so "red pepper" matches "red bell peppers". */
function matchTerm(ingredients: string[], term: string): boolean {
  const termWords = wordCandidateCache.memo(term);
  return ingredients.some(ingredient => {
    const ingredientWords = wordCandidateCache.memo(ingredient);
    return termWords.every(termCandidates =>
      ingredientWords.some(candidates =>
        candidates.some(word => termCandidates.includes(word)),
      ),
    );
  });
}

// Planning checks the same few terms against the same dishes for thousands of customers.
const matchesByIngredients = new WeakMap<string[], Map<string, boolean>>();

function hasIngredient(ingredients: string[], term: string): boolean {
  let matches = matchesByIngredients.get(ingredients);
  if (!matches)
    matchesByIngredients.set(
      ingredients,
      (matches = new Map<string, boolean>()),
    );
  let isMatch = matches.get(term);
  if (isMatch === undefined)
    matches.set(term, (isMatch = matchTerm(ingredients, term)));
  return isMatch;
}

/** Group names that customers type under other allergies. */
const ALLERGEN_SYNONYMS: Partial<Record<Allergen, string[]>> = {
  milk: ['dairy', 'lactose'],
  wheat: ['gluten'],
  fish: ['seafood'],
  shellfish: ['seafood'],
  peanuts: ['nuts'],
  soy: ['soya'],
};

function listAllergenNames(allergen: Allergen): string[] {
  return [allergen, ...(ALLERGEN_SYNONYMS[allergen] ?? [])];
}

function satisfiesDiet(dish: DishComposition, diet: Diet): boolean {
  return dish.dietTags.some(
    tag => tag === diet || STRICTER_DIETS[diet]?.includes(tag),
  );
}

/** The only eligibility rule. A dish is eligible when the result is empty. */
export function findDishConflicts(
  dish: DishComposition,
  restrictions: FoodRestrictions,
): DishConflict[] {
  const conflicts: DishConflict[] = [];
  for (const value of restrictions.allergens) {
    if (dish.allergens.includes(value))
      conflicts.push({ kind: 'allergen', value });
  }
  for (const value of restrictions.otherAllergies) {
    // A term can name a declared allergen that no ingredient names, such as "sesame" for tahini.
    if (
      hasIngredient(dish.ingredients, value) ||
      matchTerm(dish.allergens.flatMap(listAllergenNames), value)
    )
      conflicts.push({ kind: 'allergen', value });
  }
  for (const value of restrictions.diets) {
    if (!satisfiesDiet(dish, value)) conflicts.push({ kind: 'diet', value });
  }
  for (const value of restrictions.dislikes) {
    if (hasIngredient(dish.ingredients, value))
      conflicts.push({ kind: 'dislike', value });
  }
  return conflicts;
}

export function isDishEligible(
  dish: DishComposition,
  restrictions: FoodRestrictions,
): boolean {
  return findDishConflicts(dish, restrictions).length === 0;
}
