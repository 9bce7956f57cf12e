import type { Database } from '../../../database/connection';
import { toLocalDate } from '../../../utils/time';
import { listAssignedOrders } from '../../deliveries/dispatchRepository';
import { filterDepartedOrders } from '../../deliveries/dispatchRuns';
import { FULFILLMENT_STATES } from '../../orders/orderStates';
import {
  listOrderViews,
  type OrderView,
} from '../../orders/orderViewRepository';

/** A run shows only today's orders, and an order with a proof photo is already at its address. */
export function canReassignOrder(order: OrderView, now: Date): boolean {
  return (
    order.paymentStatus === 'paid' &&
    FULFILLMENT_STATES.includes(order.state) &&
    order.proofPhotoKey === null &&
    order.date === toLocalDate(now, order.address.timezone)
  );
}

/** Lists the reassignable orders of the courier's departed trips. */
export async function listCarriedOrders(
  database: Database,
  courier: { id: string; metroId: string; timezone: string },
  now: Date,
): Promise<OrderView[]> {
  const runOrders = await listAssignedOrders(database, [courier.id], {
    metroId: courier.metroId,
    date: toLocalDate(now, courier.timezone),
  });
  const orders = await listOrderViews(
    database,
    filterDepartedOrders(runOrders).map(order => order.id),
  );
  return orders.filter(order => canReassignOrder(order, now));
}
