import { detectAllergens } from '@noonplate/server/modules/catalog/allergens/detectAllergens';
import { expect, test } from 'vitest';
import { SEED_DISHES } from './data/dishes';

test.each(SEED_DISHES)(
  'seed dish $slug declares each detected allergen',
  dish => {
    expect(dish.allergens).toEqual(
      expect.arrayContaining(dish.ingredients.flatMap(detectAllergens)),
    );
  },
);
