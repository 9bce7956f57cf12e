import type { CourierOrder, CourierRun } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { getRequired, indexBy } from '../../utils/collections';
import { toLocalDate } from '../../utils/time';
import {
  type OrderView,
  selectOrderViewById,
} from '../orders/orderViewRepository';
import { toOrder } from '../orders/toOrder';
import type { Actor } from '../users/types';
import { listUsers } from '../users/userRepository';
import { listRunOrders } from './deliveryRepository';

async function toCourierOrders(
  context: AppContext,
  views: OrderView[],
): Promise<CourierOrder[]> {
  const customersById = indexBy(
    await listUsers(
      context.database,
      views.map(view => view.userId),
    ),
    user => user.id,
  );
  return views.map(view => ({
    ...toOrder(context, view),
    customerName: getRequired(customersById, view.userId).name,
    stopNumber: view.stopNumber ?? 0,
  }));
}

export async function getCourierRun(
  context: AppContext,
  courier: Actor,
): Promise<CourierRun> {
  const now = context.clock.now();
  const date = toLocalDate(now, courier.timezone);
  return {
    date,
    serverTime: now.toISOString(),
    items: await toCourierOrders(
      context,
      await listRunOrders(context.database, courier.id, date),
    ),
  };
}

export async function getCourierOrder(
  context: AppContext,
  courierId: string,
  orderId: string,
): Promise<CourierOrder> {
  const views = await selectOrderViewById(context.database, { orderId });
  const [order] = await toCourierOrders(
    context,
    views.filter(view => view.courierId === courierId),
  );
  return requireFound(order, `order ${orderId}`);
}
