import type { Allergen, Diet } from './enums';

const ALLERGENS_EXCLUDED_BY_DIET: Partial<Record<Diet, Allergen[]>> = {
  vegan: ['milk', 'eggs', 'fish', 'shellfish'],
  vegetarian: ['fish', 'shellfish'],
  gluten_free: ['wheat'],
};

/** Returns the first diet tag that excludes any of `allergens`, with those allergens. */
export function findDietContradiction(
  dietTags: Diet[],
  allergens: Allergen[],
): { diet: Diet; allergens: Allergen[] } | undefined {
  return dietTags
    .map(diet => ({
      diet,
      allergens: allergens.filter(allergen =>
        ALLERGENS_EXCLUDED_BY_DIET[diet]?.includes(allergen),
      ),
    }))
    .find(contradiction => contradiction.allergens.length > 0);
}
