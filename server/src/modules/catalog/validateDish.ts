import {
  type Allergen,
  ALLERGENS,
  type AllergenDismissal,
  DIETS,
  type DishRequest,
  findDietContradiction,
} from '@noonplate/contracts';
import { intersection, uniq, uniqBy } from 'es-toolkit';
import { ApiError } from '../../errors';
import { normalizeLine, normalizeOptionalText } from '../../utils/text';
import { detectAllergens } from './allergens/detectAllergens';
import type { DishState } from './dishRepository';

type Detection = Omit<AllergenDismissal, 'reason'>;

function isSameDetection(first: Detection, second: Detection): boolean {
  return (
    first.allergen === second.allergen &&
    normalizeLine(first.ingredient).toLowerCase() ===
      normalizeLine(second.ingredient).toLowerCase()
  );
}

function listUndeclaredDetections(
  ingredients: string[],
  allergens: Allergen[],
): Detection[] {
  return ingredients.flatMap(ingredient =>
    detectAllergens(ingredient)
      .filter(allergen => !allergens.includes(allergen))
      .map(allergen => ({ ingredient, allergen })),
  );
}

/** Cleans a request's text and lists. It keeps only the dismissals that still dismiss something. */
export function normalizeDish(request: DishRequest): DishState {
  const ingredients = uniqBy(
    request.ingredients.map(normalizeLine),
    ingredient => ingredient.toLowerCase(),
  );
  const allergens = intersection(ALLERGENS, request.allergens);
  return {
    isActive: request.active ?? true,
    allergenDismissals: listUndeclaredDetections(
      ingredients,
      allergens,
    ).flatMap(detection => {
      const dismissal = request.allergenDismissals?.find(candidate =>
        isSameDetection(candidate, detection),
      );
      return dismissal
        ? [{ ...detection, reason: normalizeLine(dismissal.reason) }]
        : [];
    }),
    content: {
      name: normalizeLine(request.name),
      description: normalizeOptionalText(request.description) ?? '',
      chefNote: normalizeOptionalText(request.chefNote),
      photoKey: request.photoKey ?? null,
      ingredients,
      allergens,
      dietTags: DIETS.filter(
        diet =>
          request.dietTags.includes(diet) ||
          (diet === 'vegetarian' && request.dietTags.includes('vegan')),
      ),
      flavorTags: uniq(
        (request.flavorTags ?? []).map(tag => normalizeLine(tag).toLowerCase()),
      ),
      calories: request.calories,
      proteinGrams: request.proteinGrams ?? null,
      carbGrams: request.carbGrams ?? null,
      fatGrams: request.fatGrams ?? null,
      priceCents: request.priceCents,
    },
  };
}

/** Refuses a detected allergen that is neither declared nor dismissed, and a diet tag that contradicts an allergen. */
export function validateDish({
  content: { ingredients, allergens, dietTags },
  allergenDismissals,
}: DishState): void {
  const detections = listUndeclaredDetections(ingredients, allergens).filter(
    detection =>
      !allergenDismissals.some(dismissal =>
        isSameDetection(dismissal, detection),
      ),
  );
  if (detections.length > 0) {
    const descriptions = detections.map(
      ({ allergen, ingredient }) => `${allergen} in "${ingredient}"`,
    );
    throw new ApiError(
      'undeclared_allergen',
      `allergens or allergenDismissals must cover ${descriptions.join(', ')}`,
      { allergens: 'required' },
    );
  }
  const contradiction = findDietContradiction(dietTags, allergens);
  if (contradiction) {
    throw new ApiError(
      'diet_contradiction',
      `dietTags cannot include ${contradiction.diet} with the allergens ${contradiction.allergens.join(', ')}`,
      { dietTags: 'invalid' },
    );
  }
}
