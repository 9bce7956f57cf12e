import { maxBy } from 'es-toolkit';
import { toDayNumber } from '../../utils/time';
import type { MenuEntry } from '../catalog/menuRepository';
import { buildSkipPatch, type DishAssignment } from '../orders/orderWrites';
import type { MenuOption, PlanningCustomer } from './planningData';
import { createDishScorer, explainPick } from './scoreDish';

export interface DishPick {
  patch: DishAssignment;
  checkedRevisionId?: string;
}

export function hasPortions(entry: MenuEntry, portionCount: number): boolean {
  return entry.portionsTaken + portionCount <= entry.portionCap;
}

export function listEligibleOptions(
  menu: MenuOption[],
  customer: PlanningCustomer,
): MenuOption[] {
  return menu.filter(option => customer.isEligible(option.dish.content));
}

/** Returns the options that have `quantity` portions left, best first. */
export function rankOptions(
  eligibleOptions: MenuOption[],
  customer: PlanningCustomer,
  date: string,
  quantity: number,
): MenuOption[] {
  const scoreDish = createDishScorer(customer, toDayNumber(date));
  return eligibleOptions
    .filter(option => hasPortions(option, quantity))
    .map(option => ({ option, score: scoreDish(option.dish) }))
    .sort((first, second) => second.score - first.score)
    .map(({ option }) => option);
}

/** Recommends the best dish or skips the day, and updates the loaded data so that later picks account for it. */
export function pickDish(
  eligibleOptions: MenuOption[],
  customer: PlanningCustomer,
  date: string,
  quantity: number,
): DishPick {
  const day = toDayNumber(date);
  const scoreDish = createDishScorer(customer, day);
  const option = maxBy(
    eligibleOptions.filter(entry => hasPortions(entry, quantity)),
    entry => scoreDish(entry.dish),
  );
  if (!option) {
    customer.dishIdsByDay.delete(day);
    return {
      patch: buildSkipPatch(
        eligibleOptions.length === 0 ? 'no_safe_meal' : 'sold_out',
      ),
    };
  }
  const { dish } = option;
  const explanation = explainPick(dish, customer, day);
  option.portionsTaken += quantity;
  customer.dishIdsByDay.set(day, dish.id);
  return {
    patch: {
      state: 'recommended',
      skipReason: null,
      dishId: dish.id,
      unitPriceCents: dish.content.priceCents,
      ...explanation,
    },
    checkedRevisionId: dish.revisionId,
  };
}
