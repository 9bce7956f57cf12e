import type { Diet, Dish, Preferences } from '@noonplate/contracts';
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

export interface DishConflict {
  kind: 'allergen' | 'diet' | 'dislike';
  /** The allergen, diet or free-text term of the customer. */
  value: string;
}

/** The dish tags that satisfy a diet, besides the diet's own tag. */
const STRICTER_DIETS: Partial<Record<Diet, Diet[]>> = {
  vegetarian: ['vegan'],
  pescatarian: ['vegan', 'vegetarian'],
};

const singularWordCache = new LRUCache<string, string[]>({
  max: 20_000,
  memoMethod: text => splitWords(text).map(word => pluralize.singular(word)),
});

/** A term matches an ingredient that has each of its words, so "red pepper" matches "red bell peppers". */
function hasIngredient(dish: DishComposition, term: string): boolean {
  const termWords = singularWordCache.memo(term);
  return dish.ingredients.some(ingredient => {
    const ingredientWords = singularWordCache.memo(ingredient);
    return termWords.every(word => ingredientWords.includes(word));
  });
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
    if (hasIngredient(dish, value)) conflicts.push({ kind: 'allergen', value });
  }
  for (const value of restrictions.diets) {
    if (!satisfiesDiet(dish, value)) conflicts.push({ kind: 'diet', value });
  }
  for (const value of restrictions.dislikes) {
    if (hasIngredient(dish, value)) conflicts.push({ kind: 'dislike', value });
  }
  return conflicts;
}

export function isDishEligible(
  dish: DishComposition,
  restrictions: FoodRestrictions,
): boolean {
  return findDishConflicts(dish, restrictions).length === 0;
}
