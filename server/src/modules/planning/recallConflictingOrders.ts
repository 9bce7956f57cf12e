import { intersection, partition } from 'es-toolkit';
import type { DishContent } from '../../database/columnTypes';
import type { Transaction } from '../../database/transaction';
import { getRequired, indexBy } from '../../utils/collections';
import { toLocalDate } from '../../utils/time';
import { creditOrders, getCreditableCents } from '../billing/creditOrders';
import { failOrders } from '../billing/failOrders';
import type { FoodRestrictions } from '../catalog/findDishConflicts';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  listAddedAllergyConflicts,
  listAllergyConflicts,
} from '../orders/listAllergyConflicts';
import type { OrderRecord } from '../orders/orderRepository';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import { listOrderViews, type OrderView } from '../orders/orderViewRepository';
import { applyOrderChanges } from '../orders/orderWrites';
import { extendDishSnapshots } from './extendDishSnapshots';
import type { PlanningCustomer } from './planningData';
import type { PlanChange } from './planNotifications';
import {
  buildDeliveredRecallNotification,
  buildStaffAlerts,
  describeConflict,
  type Recall,
} from './recallNotifications';

/** Returns the views of those `orders` that are in fulfillment or were delivered today. */
async function listRecallableOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  now: Date,
): Promise<OrderView[]> {
  const views = await listOrderViews(
    transaction,
    orders
      .filter(
        ({ state }) =>
          state === 'delivered' || FULFILLMENT_STATES.includes(state),
      )
      .map(order => order.id),
  );
  return views.filter(
    order =>
      order.state !== 'delivered' ||
      order.date === toLocalDate(now, order.address.timezone),
  );
}

/**
 * The kitchen caused a conflict if the snapshot has just gained an allergy that the customer already had.
 * The actor cannot decide this: a customer's request can run before the revalidation that a dish edit queued.
 */
function findRecall(
  order: OrderView,
  previousSnapshot: DishContent | null,
  restrictions: FoodRestrictions,
  previousRestrictions = restrictions,
): Recall[] {
  const snapshot = order.dishContent;
  if (!snapshot || !previousSnapshot) return [];
  const allergyNames = listAllergyConflicts(snapshot, restrictions);
  if (allergyNames.length === 0) return [];
  const isCausedByKitchen =
    intersection(
      listAddedAllergyConflicts(previousSnapshot, snapshot, restrictions),
      listAllergyConflicts(snapshot, previousRestrictions),
    ).length > 0;
  if (order.isRecalled && !isCausedByKitchen) return [];
  const creditCents =
    isCausedByKitchen && order.state === 'delivered'
      ? getCreditableCents(order)
      : 0;
  return [{ order, dishName: snapshot.name, allergyNames, creditCents }];
}

/**
 * Handles allergen conflicts that appear after the cutoff, and tells the customer not to eat the meal. An undelivered
 * order fails and is refunded. One delivered today is credited if the kitchen caused the conflict.
 * The caller has locked `orders`, and passes `previousRestrictions` during a preference edit.
 */
export async function recallConflictingOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  customersById: Map<string, PlanningCustomer>,
  previousRestrictions: FoodRestrictions | undefined,
  actorId: string | null,
  now: Date,
): Promise<PlanChange[]> {
  const views = await listRecallableOrders(transaction, orders, now);
  if (views.length === 0) return [];
  const previousViewsById = indexBy(views, view => view.id);
  const recalls = (await extendDishSnapshots(transaction, views, now)).flatMap(
    order =>
      findRecall(
        order,
        getRequired(previousViewsById, order.id).dishContent,
        getRequired(customersById, order.userId).preferences,
        previousRestrictions,
      ),
  );
  if (recalls.length === 0) return [];

  const [delivered, undelivered] = partition(
    recalls,
    ({ order }) => order.state === 'delivered',
  );
  await failOrders(
    transaction,
    undelivered.map(recall => ({
      order: recall.order,
      reason: 'allergen_conflict',
      causeSentence: `${describeConflict(recall)}.`,
    })),
    actorId,
    now,
  );
  await creditOrders(
    transaction,
    delivered
      .filter(recall => recall.creditCents > 0)
      .map(({ order, creditCents }) => ({ order, amountCents: creditCents })),
    now,
  );
  await applyOrderChanges(
    transaction,
    delivered.map(({ order }) => ({ order, patch: { isRecalled: true } })),
    actorId,
    now,
  );
  await enqueueNotifications(
    transaction,
    [
      ...delivered.map(buildDeliveredRecallNotification),
      ...(await buildStaffAlerts(transaction, recalls)),
    ],
    now,
  );
  return recalls.map(({ order, dishName }) => ({
    order,
    kind: 'do_not_eat',
    dishName,
    previousDishName: dishName,
  }));
}
