import { LIMITS } from '@noonplate/contracts';
import { groupBy, range } from 'es-toolkit';

interface Selection<Order> {
  order: Order;
  /** The index of `order` among the orders of its quantity. */
  index: number;
  previous: Selection<Order> | null;
}

/**
 * Returns whole orders with the smallest total quantity that is at least `missingPortionCount` (a bounded subset
 * sum), or undefined if `orders` have too few portions. Among orders of one quantity, the first are selected.
 */
export function selectShortageOrders<Order extends { quantity: number }>(
  orders: Order[],
  missingPortionCount: number,
): Order[] | undefined {
  const totalLimit = missingPortionCount + LIMITS.quantity.max;
  const ordersByQuantity = groupBy(orders, order => order.quantity);
  const selectionsByTotal = new Map<number, Selection<Order> | null>([
    [0, null],
  ]);
  for (const quantity of range(LIMITS.quantity.max, 0, -1)) {
    // The iteration also visits the entries that it adds.
    for (const [total, previous] of selectionsByTotal) {
      const index =
        previous?.order.quantity === quantity ? previous.index + 1 : 0;
      const order = ordersByQuantity[quantity]?.[index];
      const nextTotal = total + quantity;
      if (order && nextTotal < totalLimit && !selectionsByTotal.has(nextTotal))
        selectionsByTotal.set(nextTotal, { order, index, previous });
    }
  }

  const bestTotal = range(missingPortionCount, totalLimit).find(total =>
    selectionsByTotal.has(total),
  );
  if (bestTotal === undefined) return undefined;
  const selectedOrders: Order[] = [];
  for (let node = selectionsByTotal.get(bestTotal); node; node = node.previous)
    selectedOrders.push(node.order);
  return selectedOrders;
}
