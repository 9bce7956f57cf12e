import { detectAllergens } from '@noonplate/server/modules/catalog/allergens/detectAllergens';
import { expect, it } from 'vitest';
import { SEED_DISHES } from './data/dishes';

it.each(SEED_DISHES)(
  'seed dish $slug declares each detected allergen',
  dish => {
    expect(dish.allergens).toEqual(
      expect.arrayContaining(dish.ingredients.flatMap(detectAllergens)),
    );
  },
);
