import { type MenuRequest, PLANNED_STATES } from '@noonplate/contracts';
import type { Database } from '../../../database/connection';
import { ApiError, createFieldError, requireFound } from '../../../errors';
import type { DishRecord } from '../../catalog/dishRepository';
import type { MenuEntry } from '../../catalog/menuRepository';
import { isOrderOpen } from '../../orders/orderStates';
import { listDishOrders } from '../editRepository';

/** A menu to publish or preview. */
export interface MenuDraft extends Pick<MenuRequest, 'isShortage'> {
  metroId: string;
  date: string;
  items: { dish: DishRecord; portionCap: number }[];
}

export function resolveDraftItems(
  metroDishes: DishRecord[],
  items: MenuRequest['items'],
): MenuDraft['items'] {
  if (new Set(items.map(item => item.dishId)).size < items.length)
    throw createFieldError('items', 'invalid', 'must not repeat a dishId');
  return items.map(({ dishId, portionCap }, index) => {
    const dish = requireFound(
      metroDishes.find(({ id }) => id === dishId),
      `dish ${dishId}`,
    );
    if (!dish.isActive)
      throw new ApiError('dish_inactive', `dish ${dishId} is not active`, {
        [`items.${index}.dishId`]: 'invalid',
      });
    return { dish, portionCap };
  });
}

/** Counts the planned open orders of the `entries` that the draft omits. `userIds` includes skips that retain such a dish. */
export async function computeRemovalEffect(
  database: Database,
  { metroId, date, items }: MenuDraft,
  entries: MenuEntry[],
  now: Date,
): Promise<{ orderCount: number; userIds: string[] }> {
  const removedDishIds = entries
    .map(entry => entry.dishId)
    .filter(dishId => !items.some(({ dish }) => dish.id === dishId));
  const orders = (
    await listDishOrders(database, metroId, removedDishIds, date)
  ).filter(order => isOrderOpen(order, now));
  return {
    orderCount: orders.filter(order => PLANNED_STATES.includes(order.state))
      .length,
    userIds: orders.map(order => order.userId),
  };
}
