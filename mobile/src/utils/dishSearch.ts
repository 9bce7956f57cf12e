import type { ChefDish } from '@noonplate/contracts';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/constants/labels';

/** Ignores case, accents and punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .toLowerCase();
}

/** The dishes that contain every word of `searchText`. Matches in the name come first. */
export function searchDishes(
  dishes: ChefDish[],
  searchText: string,
): ChefDish[] {
  const words = normalizeText(searchText).split(' ');

  function containsWords(texts: string[]): boolean {
    const text = normalizeText(texts.join(' '));
    return words.every(word => text.includes(word));
  }

  const nameMatches = new Set(
    dishes.filter(dish => containsWords([dish.name])),
  );
  return [
    ...nameMatches,
    ...dishes.filter(
      dish =>
        !nameMatches.has(dish) &&
        containsWords([
          dish.name,
          ...dish.ingredients,
          ...dish.flavorTags,
          ...dish.dietTags.map(diet => DIET_LABELS[diet]),
          ...dish.allergens.map(allergen => ALLERGEN_LABELS[allergen]),
        ]),
    ),
  ];
}
