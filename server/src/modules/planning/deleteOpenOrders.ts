import type { DateOverride } from '../../database/columnTypes';
import type { Transaction } from '../../database/transaction';
import { getRequired, groupToMap } from '../../utils/collections';
import {
  listSchedules,
  updateDateOverrides,
} from '../customers/scheduleRepository';
import { unlinkOrderNotifications } from '../notifications/notificationRepository';
import { getEarliestLocalDate } from '../orders/currentDay';
import { deleteOrderRow, type OrderRecord } from '../orders/orderRepository';

function buildDateOverride(order: OrderRecord): DateOverride {
  return {
    date: order.date,
    ...(order.hasCustomAddress && { addressId: order.addressId }),
    ...(order.hasCustomQuantity && { quantity: order.quantity }),
  };
}

/**
 * Makes the dates of `orders` unplanned, and stores each custom address and quantity for the date's next order.
 * The orders' portions must have been released, and the caller must hold the locks of their preferences.
 */
export async function deleteOpenOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  now: Date,
): Promise<void> {
  if (orders.length === 0) return;
  const ordersByUserId = groupToMap(orders, order => order.userId);
  const schedules = await listSchedules(transaction, [
    ...ordersByUserId.keys(),
  ]);
  for (const { userId, dateOverrides } of schedules) {
    const userOrders = getRequired(ordersByUserId, userId);
    await updateDateOverrides(transaction, userId, [
      ...(dateOverrides ?? []).filter(
        ({ date }) =>
          date >= getEarliestLocalDate(now) &&
          !userOrders.some(order => order.date === date),
      ),
      ...userOrders
        .filter(order => order.hasCustomAddress || order.hasCustomQuantity)
        .map(buildDateOverride),
    ]);
    await unlinkOrderNotifications(
      transaction,
      userId,
      userOrders.map(order => order.id),
    );
  }
  for (const order of orders) await deleteOrderRow(transaction, order.id);
}
