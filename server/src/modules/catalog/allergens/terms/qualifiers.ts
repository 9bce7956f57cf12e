import type { Allergen } from '@noonplate/contracts';
import { combineTerms, defineQualifiers, type TermGroup } from '../termGroup';

function defineAbsenceClaims(
  allergens: Allergen[],
  nameList: string,
): TermGroup {
  return defineQualifiers(
    allergens,
    `${combineTerms(nameList, 'free')}, ${combineTerms('no, without', nameList)}`,
  );
}

export const QUALIFIER_TERMS = [
  defineAbsenceClaims(['milk'], 'dairy, milk'),
  defineAbsenceClaims(['eggs'], 'egg'),
  defineAbsenceClaims(['fish'], 'fish, anchovy'),
  defineAbsenceClaims(['shellfish'], 'shellfish'),
  defineAbsenceClaims(['tree_nuts'], 'nut, tree nut'),
  defineAbsenceClaims(['peanuts'], 'peanut'),
  defineAbsenceClaims(['wheat'], 'wheat, gluten, flour'),
  defineAbsenceClaims(['soy'], 'soy, soya'),
  defineAbsenceClaims(['sesame'], 'sesame'),
  // These claims leave the allergen's protein in the food.
  defineAbsenceClaims([], 'lactose, yolk, butter, cheese, cream'),
  defineQualifiers(['eggs'], 'eggless'),
  defineQualifiers(['wheat'], 'gf, flourless, sans gluten, sin gluten'),
  defineQualifiers(
    ['milk', 'wheat'],
    'gluten and dairy free, dairy and gluten free',
  ),
  defineQualifiers(['milk', 'eggs'], 'egg and dairy free, dairy and egg free'),
  defineQualifiers(['milk'], 'non dairy, pareve, parve'),
  defineQualifiers(['milk', 'eggs', 'fish', 'shellfish'], 'vegan, plant based'),
  defineQualifiers(['fish', 'shellfish'], 'vegetarian'),
];
