import type { Transaction } from '../../database/transaction';
import { listDates, toDayNumber } from '../../utils/time';
import { lockPreferences } from '../customers/preferenceRepository';
import {
  buildSkipPatch,
  createOrders,
  type OrderCreation,
} from '../orders/orderWrites';
import { type DishPick, pickDish } from './pickDish';
import { loadPlanningData } from './planningData';
import {
  buildNewOrder,
  listUnplannedDays,
  resolveQuantity,
} from './scheduledDays';

/** Creates the missing orders of these customers from `firstDate` through `lastDate`. Existing orders are unchanged. */
export async function planOrders(
  transaction: Transaction,
  userIds: string[],
  firstDate: string,
  lastDate: string,
  now: Date,
): Promise<OrderCreation[]> {
  const data = await loadPlanningData(
    transaction,
    await lockPreferences(transaction, userIds),
    firstDate,
    lastDate,
  );
  const creations: OrderCreation[] = [];
  for (const date of listDates(
    firstDate,
    toDayNumber(lastDate) - toDayNumber(firstDate) + 1,
  )) {
    for (const { customer, day, eligibleOptions } of listUnplannedDays(
      data,
      date,
      now,
    )) {
      const quantity = resolveQuantity(day, customer.preferences);
      const { patch, checkedRevisionId }: DishPick = day.skipReason
        ? { patch: buildSkipPatch(day.skipReason) }
        : pickDish(eligibleOptions, customer, date, quantity);
      creations.push({
        order: buildNewOrder(patch, day, quantity, now),
        checkedRevisionId,
      });
    }
  }
  await createOrders(transaction, creations);
  return creations;
}
