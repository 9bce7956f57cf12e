import type { CourierOrder, CourierRun } from '@noonplate/contracts';
import { max, subMinutes } from 'date-fns';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { requireFound } from '../../errors';
import { getRequired, indexBy } from '../../utils/collections';
import { getDayEnd, toLocalDate, toLocalTime } from '../../utils/time';
import { getMetro, type MetroRecord } from '../metros/metroRepository';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import { type OrderView, listOrderViews } from '../orders/orderViewRepository';
import { toOrder } from '../orders/toOrder';
import type { Actor } from '../users/types';
import { listUsers, type UserRecord } from '../users/userRepository';
import { isCourierOnDuty } from './courierRepository';
import { type AssignedOrderView, listRunOrders } from './deliveryRepository';
import { computeSharingEnd } from './locationSharing';
import {
  estimateTravelMinutes,
  getDeliveryWindow,
  getOrderPosition,
} from './travelModel';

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
  metro: MetroRecord,
): CourierOrder {
  const travelMinutes = estimateTravelMinutes(
    { lat: metro.kitchenLat, lng: metro.kitchenLng },
    getOrderPosition(view),
  );
  return {
    ...toOrder(context, view),
    customerName: customer.name,
    customerPhone: FULFILLMENT_STATES.includes(view.state)
      ? customer.phone
      : null,
    stopNumber: view.stopNumber,
    tripNumber: view.tripNumber,
    plannedLocalTime: toLocalTime(view.plannedAt, view.address.timezone),
    pickupLocalTime: toLocalTime(
      subMinutes(view.plannedAt, travelMinutes),
      metro.timezone,
    ),
    isLate: isOrderLate(view, context.clock.now()),
    hasArrived: view.hasArrived,
  };
}

/** `views` belong to one metro. */
async function toCourierOrders(
  context: AppContext,
  views: AssignedOrderView[],
): Promise<CourierOrder[]> {
  if (!views[0]) return [];
  const [metro, customers] = await Promise.all([
    getMetro(context.database, views[0].metroId),
    listUsers(
      context.database,
      views.map(view => view.userId),
    ),
  ]);
  const customersById = indexBy(customers, user => user.id);
  return views.map(view =>
    toCourierOrder(
      context,
      view,
      getRequired(customersById, view.userId),
      metro,
    ),
  );
}

export async function getCourierRun(
  context: AppContext,
  courier: Pick<Actor, 'id' | 'metroId' | 'timezone'>,
): Promise<CourierRun> {
  const { database, clock } = context;
  const now = clock.now();
  const date = toLocalDate(now, courier.timezone);
  const [assignedViews, isOnDuty] = await Promise.all([
    listRunOrders(database, courier.id, date),
    isCourierOnDuty(database, courier.id),
  ]);
  // A courier who changed metro today is still assigned their finished orders in the previous one.
  const views = assignedViews.filter(view => view.metroId === courier.metroId);
  return {
    date,
    serverTime: clock.now().toISOString(),
    dayEndsAt: getDayEnd(date, courier.timezone).toISOString(),
    isOnDuty,
    sharingEndsAt:
      views.length > 0 ? computeSharingEnd(views).toISOString() : null,
    items: await toCourierOrders(context, views),
  };
}

export interface CourierOrderKey {
  courierId: string;
  /** The courier's current metro. */
  metroId: string;
  orderId: string;
}

export async function getAssignedOrderView(
  database: Database,
  { courierId, metroId, orderId }: CourierOrderKey,
): Promise<AssignedOrderView> {
  const views = await listOrderViews(database, [orderId]);
  return requireFound(
    views.find(
      (view): view is AssignedOrderView =>
        view.courierId === courierId && view.metroId === metroId,
    ),
    `order ${orderId}`,
  );
}

export async function getCourierOrder(
  context: AppContext,
  key: CourierOrderKey,
): Promise<CourierOrder> {
  const view = await getAssignedOrderView(context.database, key);
  return requireFound(
    (await toCourierOrders(context, [view]))[0],
    `order ${key.orderId}`,
  );
}
