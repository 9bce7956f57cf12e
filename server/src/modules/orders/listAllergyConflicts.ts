import { difference, uniq } from 'es-toolkit';
import {
  type DishComposition,
  findDishConflicts,
  type FoodRestrictions,
} from '../catalog/findDishConflicts';

/** Returns the lowercase names of the allergies that `dish` conflicts with, such as "tree nuts". */
export function listAllergyConflicts(
  dish: DishComposition,
  {
    allergens,
    otherAllergies,
  }: Pick<FoodRestrictions, 'allergens' | 'otherAllergies'>,
): string[] {
  const conflicts = findDishConflicts(dish, {
    allergens,
    otherAllergies,
    diets: [],
    dislikes: [],
  });
  return uniq(
    conflicts.map(({ value }) => value.replace('_', ' ').toLowerCase()),
  );
}

export function listAddedAllergyConflicts(
  previousDish: DishComposition,
  dish: DishComposition,
  restrictions: FoodRestrictions,
): string[] {
  const allergyNames = listAllergyConflicts(dish, restrictions);
  return allergyNames.length > 0
    ? difference(allergyNames, listAllergyConflicts(previousDish, restrictions))
    : [];
}
