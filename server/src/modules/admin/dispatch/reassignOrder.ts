import type { AdminOrder } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { ApiError, createFieldError } from '../../../errors';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { deleteDeliveries } from '../../deliveries/deliveryRepository';
import { storeAssignments } from '../../deliveries/dispatchOrders';
import {
  listAssignedOrders,
  lockMetroCouriers,
} from '../../deliveries/dispatchRepository';
import { planDispatch } from '../../deliveries/planDispatch';
import { runInTimeSlices } from '../../deliveries/routing/runInTimeSlices';
import { getMetro } from '../../metros/metroRepository';
import { lockOrders } from '../../orders/orderRepository';
import type { OrderView } from '../../orders/orderViewRepository';
import { getOrderCode } from '../../orders/toOrder';
import { getUserIncludingDeleted } from '../../users/userRepository';
import { type ActiveCourier, getActiveCourier } from './adminCourierRepository';
import { canReassignOrder, getAdminOrder, getOrderView } from './dispatchReads';
import { notifyCourier } from './notifyCourier';

/** Also locks the orders of the new run, so that none of its trips starts during the insertion. */
async function lockReassignment(
  transaction: Transaction,
  orderId: string,
  courierId: string,
): Promise<void> {
  const order = await getOrderView(transaction, orderId);
  await lockMetroCouriers(transaction, order.metroId);
  const runOrders = await listAssignedOrders(
    transaction,
    [courierId],
    order.date,
  );
  await lockOrders(transaction, [orderId, ...runOrders.map(({ id }) => id)]);
}

function assertReassignable(
  order: OrderView,
  courier: ActiveCourier,
  now: Date,
): void {
  if (courier.metroId !== order.metroId)
    throw createFieldError(
      'courierId',
      'invalid',
      `must be a courier of metro ${order.metroId}, received ${courier.id}`,
    );
  if (!canReassignOrder(order, now))
    throw new ApiError(
      'invalid_state',
      `order ${order.id} must be paid, unfinished, due today and without a proof photo`,
    );
  if (!courier.isOnDuty)
    throw new ApiError('stale_version', `courier ${courier.id} is off duty`);
}

async function moveOrderToRun(
  transaction: Transaction,
  order: OrderView,
  courier: ActiveCourier,
  now: Date,
): Promise<void> {
  if (order.courierId)
    await deleteDeliveries(transaction, order.courierId, [order]);
  const metro = await getMetro(transaction, order.metroId);
  const runOrders = await listAssignedOrders(
    transaction,
    [courier.id],
    order.date,
  );
  const plans = await runInTimeSlices(
    planDispatch({
      kitchen: { lat: metro.kitchenLat, lng: metro.kitchenLng },
      couriers: [{ userId: courier.id, bagCapacity: courier.bagCapacity }],
      orders: [...runOrders, { ...order, courierId: null, departedAt: null }],
      now,
    }),
  );
  await storeAssignments(transaction, plans);
}

async function notifyBothCouriers(
  transaction: Transaction,
  order: OrderView,
  courier: ActiveCourier,
  now: Date,
): Promise<void> {
  const code = getOrderCode(order.id);
  const previousCourier =
    order.courierId &&
    (await getUserIncludingDeleted(transaction, order.courierId));
  const isStarted = order.state === 'out_for_delivery';
  const pickup =
    previousCourier && isStarted
      ? `from ${previousCourier.name}`
      : 'at the kitchen';
  await notifyCourier(
    transaction,
    courier.id,
    `Order ${code} is now yours. Pick it up ${pickup}.`,
    now,
  );
  if (previousCourier)
    await notifyCourier(
      transaction,
      previousCourier.id,
      isStarted
        ? `Hand order ${code} to ${courier.name}, who will deliver it.`
        : `Order ${code} moved to ${courier.name}. Leave it at the kitchen.`,
      now,
    );
}

/** Assigning an order to its current courier changes nothing. */
export async function reassignOrder(
  context: AppContext,
  adminId: string,
  orderId: string,
  courierId: string,
): Promise<AdminOrder> {
  await runTransaction(context.database, async transaction => {
    await lockReassignment(transaction, orderId, courierId);
    const order = await getOrderView(transaction, orderId);
    if (order.courierId === courierId) return;
    const courier = await getActiveCourier(transaction, courierId);
    const now = context.clock.now();
    assertReassignable(order, courier, now);
    await moveOrderToRun(transaction, order, courier, now);
    await notifyBothCouriers(transaction, order, courier, now);
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'order_reassigned',
        customerId: order.userId,
        summary: `Assigned order ${getOrderCode(orderId)} to ${courier.name}`,
      },
      now,
    );
  });
  return getAdminOrder(context, orderId);
}
