import type { Order } from '@noonplate/contracts';
import { SEED_DISHES } from '../../dev/seed/data/dishes';
import { isOnSeedMenu } from '../../dev/seed/menus';

/** The dishes of the kitchen that cooks `order`. Their ids are consecutive, in the order of SEED_DISHES. */
export function listSeedDishes({ dishId, dish, date }: Order) {
  const firstDishId =
    Number(dishId) - SEED_DISHES.findIndex(({ name }) => name === dish?.name);
  return SEED_DISHES.map((seedDish, index) => ({
    ...seedDish,
    id: String(firstDishId + index),
    isOnMenu: isOnSeedMenu(index, date),
  }));
}
