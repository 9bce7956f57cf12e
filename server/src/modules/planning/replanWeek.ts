import { PLANNING_DAY_COUNT } from '@noonplate/contracts';
import { sortBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { shiftDate, toLocalDate } from '../../utils/time';
import { holdsPortions } from '../orders/orderStates';
import { findOrderViewByDate } from '../orders/orderViewRepository';
import { getUser } from '../users/userRepository';
import type { PlanChange } from './planNotifications';
import { planOrders } from './planOrders';
import type { RevalidationOptions } from './revalidateOrder';
import { revalidateOrders } from './revalidateOrders';

/**
 * Follows a customer's address or schedule edit: revalidates the open orders, and plans the open dates without one.
 * The result omits a new order on the last date, which the evening job would create without the edit.
 */
export async function replanWeek(
  transaction: Transaction,
  userId: string,
  options: RevalidationOptions,
  now: Date,
): Promise<PlanChange[]> {
  const changes = await revalidateOrders(
    transaction,
    [userId],
    options,
    userId,
    now,
  );
  const { timezone } = await getUser(transaction, userId);
  const today = toLocalDate(now, timezone);
  const lastDate = shiftDate(today, PLANNING_DAY_COUNT);
  const creations = await planOrders(
    transaction,
    [userId],
    today,
    lastDate,
    now,
  );
  for (const {
    order: { date, state },
  } of creations) {
    const order =
      date < lastDate &&
      holdsPortions(state) &&
      (await findOrderViewByDate(transaction, userId, date));
    if (order)
      changes.push({
        order,
        kind: 'planned',
        dishName: order.dishContent?.name ?? null,
        previousDishName: null,
      });
  }
  return sortBy(changes, [change => change.order.date]);
}
