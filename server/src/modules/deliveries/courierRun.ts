import type { CourierOrder, CourierRun } from '@noonplate/contracts';
import { max } from 'date-fns';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { requireFound } from '../../errors';
import { getRequired, indexBy } from '../../utils/collections';
import { toLocalDate, toLocalTime } from '../../utils/time';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import {
  type OrderView,
  selectOrderViewById,
} from '../orders/orderViewRepository';
import { toOrder } from '../orders/toOrder';
import type { Actor } from '../users/types';
import {
  getUserIncludingDeleted,
  listUsers,
  type UserRecord,
} from '../users/userRepository';
import { isCourierOnDuty } from './courierRepository';
import { type AssignedOrderView, listRunOrders } from './deliveryRepository';
import { computeSharingEnd } from './locationSharing';
import { getDeliveryWindow } from './travelModel';

/** An unfinished order is late once its planned time or the clock passes its window. */
export function isOrderLate(order: OrderView, now: Date): boolean {
  return (
    order.state !== 'failed' &&
    (order.deliveredAt ?? max([order.plannedAt ?? now, now])) >
      getDeliveryWindow(order).end
  );
}

function toCourierOrder(
  context: AppContext,
  view: AssignedOrderView,
  customer: UserRecord,
): CourierOrder {
  return {
    ...toOrder(context, view),
    customerName: customer.name,
    customerPhone: FULFILLMENT_STATES.includes(view.state)
      ? customer.phone
      : null,
    stopNumber: view.stopNumber,
    tripNumber: view.tripNumber,
    plannedLocalTime: toLocalTime(view.plannedAt, view.address.timezone),
    isLate: isOrderLate(view, context.clock.now()),
    hasArrived: view.hasArrived,
  };
}

export async function getCourierRun(
  context: AppContext,
  courier: Pick<Actor, 'id' | 'timezone'>,
): Promise<CourierRun> {
  const { database, clock } = context;
  const date = toLocalDate(clock.now(), courier.timezone);
  const [views, isOnDuty] = await Promise.all([
    listRunOrders(database, courier.id, date),
    isCourierOnDuty(database, courier.id),
  ]);
  const customersById = indexBy(
    await listUsers(
      database,
      views.map(view => view.userId),
    ),
    user => user.id,
  );
  return {
    date,
    serverTime: clock.now().toISOString(),
    isOnDuty,
    sharingEndsAt:
      views.length > 0 ? computeSharingEnd(views).toISOString() : null,
    items: views.map(view =>
      toCourierOrder(context, view, getRequired(customersById, view.userId)),
    ),
  };
}

export async function getAssignedOrderView(
  database: Database,
  courierId: string,
  orderId: string,
): Promise<AssignedOrderView> {
  const views = await selectOrderViewById(database, { orderId });
  return requireFound(
    views.find(
      (view): view is AssignedOrderView => view.courierId === courierId,
    ),
    `order ${orderId}`,
  );
}

export async function getCourierOrder(
  context: AppContext,
  courierId: string,
  orderId: string,
): Promise<CourierOrder> {
  const view = await getAssignedOrderView(context.database, courierId, orderId);
  return toCourierOrder(
    context,
    view,
    await getUserIncludingDeleted(context.database, view.userId),
  );
}
