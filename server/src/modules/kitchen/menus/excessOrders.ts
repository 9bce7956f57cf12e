import { chunk, memoize, partition, sortBy, sumBy } from 'es-toolkit';
import type { Database } from '../../../database/connection';
import type { Transaction } from '../../../database/transaction';
import { ApiError } from '../../../errors';
import { getRequired, indexBy } from '../../../utils/collections';
import {
  type FoodRestrictions,
  isDishEligible,
} from '../../catalog/findDishConflicts';
import type { MenuEntry } from '../../catalog/menuRepository';
import { lockPreferences } from '../../customers/preferenceRepository';
import { enqueueNotifications } from '../../notifications/enqueue';
import { lockOrders } from '../../orders/orderRepository';
import { isOrderOpen } from '../../orders/orderStates';
import { applyOrderChanges } from '../../orders/orderWrites';
import { listPlanChanges } from '../../planning/listPlanChanges';
import { loadPlanningData } from '../../planning/planningData';
import {
  buildPlanNotifications,
  type PlanChange,
} from '../../planning/planNotifications';
import { revalidateOrder } from '../../planning/revalidateOrder';
import { listReservations, type Reservation } from '../editRepository';
import type { MenuDraft } from './menuDraft';

const BATCH_SIZE = 500;

/**
 * Returns the open orders that the draft's caps cannot hold. Portions go first to orders past the cutoff, then to
 * confirmed orders, then to the customers with the fewest eligible dishes, then to the oldest orders.
 */
export async function listExcessOrders(
  database: Database,
  { metroId, date, items }: MenuDraft,
  entries: MenuEntry[],
  now: Date,
): Promise<Reservation[]> {
  const countEligibleDishes = memoize(
    (restrictions: FoodRestrictions) =>
      items.filter(({ dish }) => isDishEligible(dish.content, restrictions))
        .length,
  );
  const excessOrders: Reservation[] = [];
  for (const { dish, portionCap } of items) {
    if (getPortionsTaken(entries, dish.id) <= portionCap) continue;
    const [openOrders, closedOrders] = partition(
      await listReservations(database, metroId, dish.id, date),
      order => isOrderOpen(order, now),
    );
    let freePortionCount =
      portionCap - sumBy(closedOrders, order => order.quantity);
    for (const order of sortBy(openOrders, [
      ({ state }) => state !== 'confirmed',
      ({ restrictions }) => countEligibleDishes(restrictions),
      ({ id }) => Number(id),
    ])) {
      if (order.quantity > freePortionCount) excessOrders.push(order);
      else freePortionCount -= order.quantity;
    }
  }
  return excessOrders;
}

export function getPortionsTaken(entries: MenuEntry[], dishId: string): number {
  return entries.find(entry => entry.dishId === dishId)?.portionsTaken ?? 0;
}

/** Throws if a cap is below the portions that remain without `excessOrders`, which are those past the cutoff. */
export function assertCapsReachable(
  { items }: MenuDraft,
  entries: MenuEntry[],
  excessOrders: Reservation[],
): void {
  for (const [index, { dish, portionCap }] of items.entries()) {
    const minPortionCap =
      getPortionsTaken(entries, dish.id) -
      sumBy(excessOrders, order =>
        order.dishId === dish.id ? order.quantity : 0,
      );
    if (portionCap < minPortionCap)
      throw new ApiError(
        'cap_below_taken',
        `portionCap of dish ${dish.id} must be at least ${minPortionCap} after the cutoff, received ${portionCap}`,
        { [`items.${index}.portionCap`]: 'out_of_range' },
      );
  }
}

async function replaceOrderBatch(
  transaction: Transaction,
  { metroId, date, items }: MenuDraft,
  excessOrders: Reservation[],
  chefId: string,
  now: Date,
): Promise<PlanChange[]> {
  const preferencesList = await lockPreferences(
    transaction,
    excessOrders.map(order => order.userId),
  );
  const orderIds = excessOrders.map(order => order.id);
  const ordersById = indexBy(
    await lockOrders(transaction, orderIds),
    order => order.id,
  );
  const data = await loadPlanningData(transaction, preferencesList, date, date);
  const itemsByDishId = indexBy(items, item => item.dish.id);
  for (const option of data.getMenu(metroId, date))
    option.portionCap = getRequired(itemsByDishId, option.dishId).portionCap;

  const changes = orderIds.map(orderId => {
    const order = getRequired(ordersById, orderId);
    const decision = revalidateOrder(
      order,
      getRequired(data.customersById, order.userId),
      data,
      { isKitchenEdit: true },
      now,
    );
    return { ...decision, order };
  });
  const planChanges = await listPlanChanges(transaction, changes);
  await enqueueNotifications(
    transaction,
    buildPlanNotifications(planChanges),
    now,
  );
  await applyOrderChanges(transaction, changes, chefId, now);
  return planChanges;
}

/** Revalidates `excessOrders` against the draft's caps. The stored menu must already offer exactly the draft's dishes. */
export async function replaceExcessOrders(
  transaction: Transaction,
  draft: MenuDraft,
  excessOrders: Reservation[],
  chefId: string,
  now: Date,
): Promise<PlanChange[]> {
  const changes: PlanChange[] = [];
  for (const batch of chunk(excessOrders, BATCH_SIZE))
    changes.push(
      ...(await replaceOrderBatch(transaction, draft, batch, chefId, now)),
    );
  return changes;
}
