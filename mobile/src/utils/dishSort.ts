import type { ChefDish } from '@noonplate/contracts';

export const DISH_SORT_ORDERS = ['name', 'top_rated', 'lowest_rated'] as const;
export type DishSortOrder = (typeof DISH_SORT_ORDERS)[number];

/** `name` keeps the server's order. The rating orders put unrated dishes last. */
export function sortDishes(
  dishes: ChefDish[],
  order: DishSortOrder,
): ChefDish[] {
  if (order === 'name') {
    return dishes;
  }
  const sign = order === 'top_rated' ? -1 : 1;
  const getSortKey = ({ averageStars }: ChefDish): number =>
    averageStars === null ? Number.MAX_SAFE_INTEGER : sign * averageStars;
  return [...dishes].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}
