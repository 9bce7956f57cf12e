import { isEqual, union } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { getRequired, groupToMap, indexBy } from '../../utils/collections';
import { insertDishRevision, listDishesBy } from '../catalog/dishRepository';
import type { OrderView } from '../orders/orderViewRepository';
import { applyOrderChanges } from '../orders/orderWrites';

/**
 * Adds to each locked order's snapshot the allergens and ingredients that its dish has gained. A snapshot
 * never loses any, since the meal may have been cooked before the edit. Returns the orders as they are now.
 */
export async function extendDishSnapshots(
  transaction: Transaction,
  orders: OrderView[],
  now: Date,
): Promise<OrderView[]> {
  const dishesById = indexBy(
    await listDishesBy(
      transaction,
      'id',
      new Set(orders.flatMap(order => order.dishId ?? [])),
    ),
    dish => dish.id,
  );
  const extendedOrders: OrderView[] = [];
  for (const group of groupToMap(orders, order =>
    String(order.dishRevisionId),
  ).values()) {
    const { dishId, dishContent: snapshot } = group[0];
    const { allergens, ingredients } = getRequired(dishesById, dishId).content;
    const dishContent = snapshot && {
      ...snapshot,
      allergens: union(snapshot.allergens, allergens),
      ingredients: union(snapshot.ingredients, ingredients),
    };
    if (dishContent && !isEqual(dishContent, snapshot)) {
      const patch = {
        dishRevisionId: await insertDishRevision(transaction, dishContent),
      };
      await applyOrderChanges(
        transaction,
        group.map(order => ({ order, patch })),
        null,
        now,
      );
    }
    extendedOrders.push(...group.map(order => ({ ...order, dishContent })));
  }
  return extendedOrders;
}
