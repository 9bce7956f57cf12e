import { ApiError } from '../../errors';
import { getRequired } from '../../utils/collections';
import { findDishConflicts } from '../catalog/findDishConflicts';
import { selectMenuEntry } from '../catalog/menuRepository';
import { holdsPortions, isMenuSkipReason } from '../orders/orderStates';
import type { OpenOrder } from './changeOpenOrder';
import {
  type DishPick,
  hasPortions,
  listEligibleOptions,
  pickDish,
} from './pickDish';
import { loadPlanningData } from './planningData';

/** Checks that the order can have `quantity` portions of this dish. */
export async function requireOrderableDish(
  { transaction, order, preferences }: OpenOrder,
  dishId: string,
  quantity = order.quantity,
): Promise<{ checkedRevisionId: string; priceCents: number }> {
  const [entry] = await selectMenuEntry(transaction, {
    metroId: order.metroId,
    date: order.date,
    dishId,
  });
  if (!entry)
    throw new ApiError(
      'dish_ineligible',
      `dish ${dishId} is not on the menu for ${order.date}`,
    );
  const [conflict] = findDishConflicts(entry.content, preferences);
  if (conflict)
    throw new ApiError(
      'dish_ineligible',
      `dish ${dishId} conflicts with the ${conflict.kind} ${conflict.value}`,
    );
  const heldPortionCount =
    order.dishId === dishId && holdsPortions(order.state) ? order.quantity : 0;
  if (!hasPortions(entry, quantity - heldPortionCount)) {
    throw new ApiError(
      'sold_out',
      `dish ${dishId} has fewer than ${String(quantity)} portions left for ${order.date}`,
    );
  }
  return {
    checkedRevisionId: entry.dishRevisionId,
    priceCents: entry.content.priceCents,
  };
}

/** Picks the best dish of a metro's menu for the order, or refuses with the reason that there is none. */
export async function requireBestDish(
  { transaction, order, preferences }: OpenOrder,
  metroId: string,
): Promise<DishPick> {
  const data = await loadPlanningData(
    transaction,
    [preferences],
    order.date,
    order.date,
  );
  const menu = data.getMenu(metroId, order.date);
  if (menu.length === 0)
    throw new ApiError(
      'menu_not_published',
      `no menu is published for ${order.date}`,
    );
  const customer = getRequired(data.customersById, order.userId);
  const pick = pickDish(
    listEligibleOptions(menu, customer),
    customer,
    order.date,
    order.quantity,
  );
  const { skipReason } = pick.patch;
  if (isMenuSkipReason(skipReason))
    throw new ApiError(
      skipReason,
      `no eligible dish is available for ${order.date}`,
    );
  return pick;
}
