import { MEAT_DISHES } from './dishesMeat';
import { POULTRY_DISHES } from './dishesPoultry';
import { SEAFOOD_DISHES } from './dishesSeafood';
import { VEGAN_DISHES } from './dishesVegan';
import { VEGETARIAN_DISHES } from './dishesVegetarian';
import type { SeedDish } from './types';

export const SEED_DISHES: SeedDish[] = [
  ...POULTRY_DISHES,
  ...MEAT_DISHES,
  ...SEAFOOD_DISHES,
  ...VEGAN_DISHES,
  ...VEGETARIAN_DISHES,
];
