import { partition } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { getRequired } from '../../utils/collections';
import { formatList } from '../../utils/format';
import { toLocalDate } from '../../utils/time';
import { buildDoNotEatNotification } from '../billing/billingNotifications';
import { failOrders } from '../billing/failOrders';
import { findDishConflicts } from '../catalog/findDishConflicts';
import {
  enqueueNotifications,
  type NewNotification,
} from '../notifications/enqueue';
import { getOrderCode } from '../orders/orderCodes';
import type { OrderRecord } from '../orders/orderRepository';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import { listOrderViews, type OrderView } from '../orders/orderViewRepository';
import { applyOrderChanges } from '../orders/orderWrites';
import { listAlertedStaff } from './allergenAlertRepository';
import { extendDishSnapshots } from './extendDishSnapshots';
import type { PlanningCustomer } from './planningData';
import type { PlanChange } from './planNotifications';

interface AllergenConflict {
  order: OrderView;
  dishName: string;
  allergenNames: string;
}

function findAllergenConflict(
  order: OrderView,
  { preferences }: PlanningCustomer,
): AllergenConflict[] {
  if (!order.dishContent) return [];
  const allergens = findDishConflicts(order.dishContent, preferences).filter(
    conflict => conflict.kind === 'allergen',
  );
  if (allergens.length === 0) return [];
  return [
    {
      order,
      dishName: order.dishContent.name,
      allergenNames: formatList(
        allergens.map(({ value }) => value.replace('_', ' ')),
      ),
    },
  ];
}

async function buildStaffAlerts(
  transaction: Transaction,
  conflicts: AllergenConflict[],
): Promise<NewNotification[]> {
  const staff = await listAlertedStaff(
    transaction,
    conflicts.map(({ order }) => order.metroId),
  );
  return conflicts.flatMap(({ order, dishName, allergenNames }) => {
    const isDelivered = order.state === 'delivered';
    const userIds = staff
      .filter(
        ({ role, metroId }) => role === 'admin' || metroId === order.metroId,
      )
      .map(({ id }) => id);
    if (order.courierId && !isDelivered) userIds.push(order.courierId);
    return userIds.map(userId => ({
      userId,
      orderId: order.id,
      kind: 'allergen_alert',
      title: `${isDelivered ? 'Allergy alert for delivered' : 'Do not deliver'} order ${getOrderCode(order.id)}`,
      text: `${dishName} contains ${allergenNames}, which the customer is allergic to. We told them not to eat it.`,
    }));
  });
}

/**
 * Handles allergen conflicts that appear after the cutoff: an undelivered order fails and is refunded, and the
 * customer is told not to eat the meal, also when it was delivered today. `orders` are locked by the caller.
 */
export async function recallConflictingOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  customersById: Map<string, PlanningCustomer>,
  actorId: string | null,
  now: Date,
): Promise<PlanChange[]> {
  const candidates = orders.filter(
    ({ state }) => state === 'delivered' || FULFILLMENT_STATES.includes(state),
  );
  if (candidates.length === 0) return [];
  const views = (
    await listOrderViews(
      transaction,
      candidates.map(order => order.id),
    )
  ).filter(
    order =>
      order.state !== 'delivered' ||
      order.date === toLocalDate(now, order.address.timezone),
  );
  const conflicts = (await extendDishSnapshots(transaction, views, now))
    .filter(order => !order.isRecalled)
    .flatMap(order =>
      findAllergenConflict(order, getRequired(customersById, order.userId)),
    );
  if (conflicts.length === 0) return [];

  const [delivered, undelivered] = partition(
    conflicts,
    ({ order }) => order.state === 'delivered',
  );
  await failOrders(
    transaction,
    undelivered.map(({ order }) => ({ order, reason: 'allergen_conflict' })),
    actorId,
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
      ...delivered.map(({ order, dishName, allergenNames }) =>
        buildDoNotEatNotification(
          order,
          `${dishName} contains ${allergenNames}. If you ate it and have signs of a serious reaction, call 911.`,
        ),
      ),
      ...(await buildStaffAlerts(transaction, conflicts)),
    ],
    now,
  );
  return conflicts.map(({ order, dishName }) => ({
    order,
    kind: 'do_not_eat',
    dishName,
    previousDishName: dishName,
  }));
}
