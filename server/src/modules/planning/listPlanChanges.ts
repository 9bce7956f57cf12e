import type { OrderChangeKind } from '@noonplate/contracts';
import type { Transaction } from '../../database/transaction';
import { getRequired, indexBy } from '../../utils/collections';
import { listDishesBy } from '../catalog/dishRepository';
import type { OrderRecord } from '../orders/orderRepository';
import { holdsPortions } from '../orders/orderStates';
import type { PlanChange } from './planNotifications';
import type { Revalidation } from './revalidateOrder';

export interface OrderRevalidation extends Revalidation {
  order: OrderRecord;
}

/** Returns null for a change that the customer need not see. */
function classifyChange(
  before: OrderRecord,
  after: OrderRecord,
): OrderChangeKind | null {
  if (!holdsPortions(after.state)) {
    if (holdsPortions(before.state)) return 'skipped';
    return after.hasAvailableDish && !before.hasAvailableDish
      ? 'dish_available'
      : null;
  }
  if (!holdsPortions(before.state)) return 'planned';
  if (after.dishId !== before.dishId) return 'dish_replaced';
  if (after.quantity !== before.quantity) return 'quantity_changed';
  return after.addressId === before.addressId ? null : 'address_changed';
}

export async function listPlanChanges(
  transaction: Transaction,
  changes: OrderRevalidation[],
): Promise<(PlanChange & { isNotified: boolean })[]> {
  if (changes.length === 0) return [];
  const dishIds = new Set(
    changes.flatMap(({ order, patch }) =>
      [order.dishId ?? [], patch.dishId ?? []].flat(),
    ),
  );
  const dishesById = indexBy(
    await listDishesBy(transaction, 'id', dishIds),
    dish => dish.id,
  );
  const getDishName = ({ dishId }: OrderRecord): string | null =>
    dishId && getRequired(dishesById, dishId).content.name;
  return changes.flatMap(
    ({ order: previousOrder, patch, isDishRevoked = false }) => {
      const order = { ...previousOrder, ...patch };
      const kind = classifyChange(previousOrder, order);
      return kind
        ? [
            {
              order,
              kind,
              dishName: getDishName(order),
              previousDishName: getDishName(previousOrder),
              isNotified: isDishRevoked || kind === 'dish_available',
            },
          ]
        : [];
    },
  );
}
