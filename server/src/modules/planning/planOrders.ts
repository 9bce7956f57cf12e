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
import { listUnplannedDays } from './scheduledDays';

/** Creates the missing orders of these customers from `firstDate` through `lastDate`. Existing orders are left alone. */
export async function planOrders(
  transaction: Transaction,
  userIds: string[],
  firstDate: string,
  lastDate: string,
  now: Date,
): Promise<void> {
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
    for (const {
      customer,
      day: { address, cutoffAt, skipReason },
      eligibleOptions,
    } of listUnplannedDays(data, date, now)) {
      const quantity = customer.preferences.mealsPerDay;
      const { patch, checkedRevisionId }: DishPick = skipReason
        ? { patch: buildSkipPatch(skipReason) }
        : pickDish(eligibleOptions, customer, date, quantity);
      creations.push({
        order: Object.assign(patch, {
          userId: customer.userId,
          date,
          metroId: address.metroId,
          addressId: address.id,
          cutoffAt,
          quantity,
          createdAt: now,
        }),
        checkedRevisionId,
      });
    }
  }
  await createOrders(transaction, creations);
}
