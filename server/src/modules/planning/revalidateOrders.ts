import type { PlanChanges } from '@noonplate/contracts';
import { isEqual, pickBy, sortBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { getRequired, indexBy } from '../../utils/collections';
import { shiftDate, toDayNumber, toLocalDate } from '../../utils/time';
import { listDishesBy } from '../catalog/dishRepository';
import { lockPreferences } from '../customers/preferenceRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  deleteOrderRow,
  lockOrdersFromDate,
  type OrderPatch,
  type OrderRecord,
} from '../orders/orderRepository';
import { isOrderOpen } from '../orders/orderStates';
import { listOrderViews } from '../orders/orderViewRepository';
import { applyOrderChanges, buildSkipPatch } from '../orders/orderWrites';
import { toCustomerOrder } from '../orders/toOrder';
import { listUsers } from '../users/userRepository';
import { findConflictingDueOrders } from './findConflictingDueOrders';
import { listEligibleOptions } from './pickDish';
import { loadPlanningData, type PlanningData } from './planningData';
import { buildPlanNotifications, type PlanChange } from './planNotifications';
import { recallConflictingOrders } from './recallConflictingOrders';
import {
  classifyChange,
  isDueForReplanning,
  revalidateOrder,
  type Revalidation,
  type RevalidationOptions,
} from './revalidateOrder';

interface OrderRevalidation extends Revalidation {
  order: OrderRecord;
}

/** Tomorrow's pick stays, since the customer may already have seen it. */
const REPLAN_OFFSET_DAYS = 2;

function decideChanges(
  openOrders: OrderRecord[],
  data: PlanningData,
  options: RevalidationOptions,
  now: Date,
): { changes: OrderRevalidation[]; unplannedOrders: OrderRecord[] } {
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
  const unplannedOrders: OrderRecord[] = [];
  for (const { order, customer } of sortBy(entries, ['date', 'optionCount'])) {
    const revalidation = revalidateOrder(order, customer, data, options, now);
    if (revalidation === 'unplanned') {
      unplannedOrders.push(order);
      continue;
    }
    const patch: OrderPatch = pickBy(
      revalidation.patch,
      (value, column) => !isEqual(value, order[column]),
    );
    if (Object.keys(patch).length > 0)
      changes.push({ ...revalidation, order, patch });
  }
  return { changes, unplannedOrders };
}

async function describeChanges(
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

/**
 * Brings these customers' orders in line with their current preferences, addresses and schedule and with the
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
  // Yesterday in UTC is never later than today in a US zone.
  const orders = await lockOrdersFromDate(
    transaction,
    preferencesList.map(preferences => preferences.userId),
    shiftDate(toLocalDate(now, 'UTC'), -1),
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
    actorId,
    now,
  );
  const { changes, unplannedOrders } = decideChanges(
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
  const planChanges = await describeChanges(transaction, changes);
  await enqueueNotifications(
    transaction,
    buildPlanNotifications(planChanges.filter(change => change.isNotified)),
    now,
  );
  for (const order of unplannedOrders)
    await deleteOrderRow(transaction, order.id);
  await applyOrderChanges(transaction, changes, actorId, now);
  return sortBy([...recalls, ...planChanges], [change => change.order.date]);
}

export async function getReplanDate(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string | undefined> {
  const [user] = await listUsers(transaction, [userId]);
  return user && shiftDate(toLocalDate(now, user.timezone), REPLAN_OFFSET_DAYS);
}

/** Picks the customer's recommended orders again after a change of their ratings or favorites. */
export async function replanAfterTasteChange(
  { database, clock }: AppContext,
  userId: string,
): Promise<void> {
  await runTransaction(database, async transaction => {
    const now = clock.now();
    await revalidateOrders(
      transaction,
      [userId],
      { replanFromDate: await getReplanDate(transaction, userId, now) },
      userId,
      now,
    );
  });
}

export async function toPlanChanges(
  context: AppContext,
  changes: PlanChange[],
): Promise<PlanChanges> {
  const viewsById = indexBy(
    await listOrderViews(
      context.database,
      changes.map(change => change.order.id),
    ),
    view => view.id,
  );
  return {
    changedOrders: changes.flatMap(({ order, kind, previousDishName }) => {
      // A concurrent edit can have deleted the order.
      const view = viewsById.get(order.id);
      return view
        ? [
            {
              ...toCustomerOrder(context, view),
              change: kind,
              previousDishName,
            },
          ]
        : [];
    }),
  };
}
