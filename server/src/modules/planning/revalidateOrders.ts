import { isEqual, pickBy, sortBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { getRequired } from '../../utils/collections';
import { shiftDate, toDayNumber } from '../../utils/time';
import { lockPreferences } from '../customers/preferenceRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import { getEarliestLocalDate } from '../orders/currentDay';
import {
  lockOrdersFromDate,
  type OrderPatch,
  type OrderRecord,
} from '../orders/orderRepository';
import { isOrderOpen } from '../orders/orderStates';
import { applyOrderChanges, buildSkipPatch } from '../orders/orderWrites';
import { deleteOpenOrders } from './deleteOpenOrders';
import { findConflictingDueOrders } from './findConflictingDueOrders';
import { listPlanChanges, type OrderRevalidation } from './listPlanChanges';
import { listEligibleOptions } from './pickDish';
import { loadPlanningData, type PlanningData } from './planningData';
import { buildPlanNotifications, type PlanChange } from './planNotifications';
import { recallConflictingOrders } from './recallConflictingOrders';
import {
  isDueForReplanning,
  revalidateOrder,
  type RevalidationOptions,
} from './revalidateOrder';

function computeOrderChanges(
  openOrders: OrderRecord[],
  data: PlanningData,
  options: RevalidationOptions,
  now: Date,
): OrderRevalidation[] {
  const entries = openOrders.map(order => {
    const customer = getRequired(data.customersById, order.userId);
    if (isDueForReplanning(order, options))
      customer.dishIdsByDay.delete(toDayNumber(order.date));
    return {
      order,
      customer,
      date: order.date,
      optionCount: listEligibleOptions(
        data.getMenu(order.metroId, order.date),
        customer,
      ).length,
    };
  });
  const changes: OrderRevalidation[] = [];
  for (const { order, customer } of sortBy(entries, ['date', 'optionCount'])) {
    const revalidation = revalidateOrder(order, customer, data, options, now);
    const patch: OrderPatch = pickBy(
      revalidation.patch,
      (value, column) => !isEqual(value, order[column]),
    );
    if (revalidation.isUnplanned || Object.keys(patch).length > 0)
      changes.push({ ...revalidation, order, patch });
  }
  return changes;
}

/**
 * Checks the orders of `userIds` against the current preferences, addresses, schedules and
 * menus. Every edit of those calls it. `actorId` is null for a job.
 */
export async function revalidateOrders(
  transaction: Transaction,
  userIds: string[],
  options: RevalidationOptions,
  actorId: string | null,
  now: Date,
): Promise<PlanChange[]> {
  const preferencesList = await lockPreferences(transaction, userIds);
  const orders = await lockOrdersFromDate(
    transaction,
    preferencesList.map(preferences => preferences.userId),
    // An undelivered order of the previous date can still be recalled.
    shiftDate(getEarliestLocalDate(now), -1),
  );
  const dates = orders.map(order => order.date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) return [];
  const data = await loadPlanningData(
    transaction,
    preferencesList,
    firstDate,
    lastDate,
  );

  const recalls = await recallConflictingOrders(
    transaction,
    orders,
    data.customersById,
    options.previousRestrictions,
    actorId,
    now,
  );
  const changes = computeOrderChanges(
    orders.filter(order => isOrderOpen(order, now)),
    data,
    options,
    now,
  );
  for (const order of await findConflictingDueOrders(
    transaction,
    orders,
    data.customersById,
    now,
  )) {
    changes.push({
      order,
      patch: buildSkipPatch('no_safe_meal'),
      isDishRevoked: true,
    });
  }
  const planChanges = await listPlanChanges(transaction, changes);
  await enqueueNotifications(
    transaction,
    buildPlanNotifications(planChanges.filter(change => change.isNotified)),
    now,
  );
  await applyOrderChanges(transaction, changes, actorId, now);
  await deleteOpenOrders(
    transaction,
    changes
      .filter(change => change.isUnplanned)
      .map(({ order, patch }) => ({ ...order, ...patch })),
    now,
  );
  return sortBy([...recalls, ...planChanges], [change => change.order.date]);
}
