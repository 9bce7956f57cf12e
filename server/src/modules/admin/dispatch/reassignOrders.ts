import type { AdminOrder } from '@noonplate/contracts';
import pluralize from 'pluralize';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { ApiError, createFieldError } from '../../../errors';
import { toLocalDate } from '../../../utils/time';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { deleteDeliveries } from '../../deliveries/deliveryRepository';
import { markOutForDelivery } from '../../deliveries/deliveryTransitions';
import { storeAssignments } from '../../deliveries/dispatchOrders';
import { listAssignedOrders } from '../../deliveries/dispatchRepository';
import { planDispatch } from '../../deliveries/planDispatch';
import { planHandover } from '../../deliveries/planHandover';
import { runInTimeSlices } from '../../deliveries/routing/runInTimeSlices';
import { setCourierDuty } from '../../deliveries/setCourierDuty';
import { getMetro } from '../../metros/metroRepository';
import { getOrderCode } from '../../orders/orderCodes';
import type { OrderView } from '../../orders/orderViewRepository';
import {
  getUserIncludingDeleted,
  type UserRecord,
} from '../../users/userRepository';
import { type ActiveCourier, getActiveCourier } from './adminCourierRepository';
import { canReassignOrder, listCarriedOrders } from './carriedOrders';
import { getAdminOrder, getOrderView } from './dispatchReads';
import { lockRuns } from './lockRuns';
import { notifyCouriers } from './notifyCouriers';

async function getTargetCourier(
  transaction: Transaction,
  metroId: string,
  courierId: string,
): Promise<ActiveCourier> {
  const courier = await getActiveCourier(transaction, courierId);
  if (courier.metroId !== metroId)
    throw createFieldError(
      'courierId',
      'invalid',
      `must be a courier of metro ${metroId}, received ${courierId}`,
    );
  if (!courier.isOnDuty)
    throw new ApiError('stale_version', `courier ${courierId} is off duty`);
  return courier;
}

interface OrderMove {
  adminId: string;
  /** They must have no `deliveries` row. */
  orders: OrderView[];
  courier: ActiveCourier;
  date: string;
  /** True if `orders` are in another courier's bag. */
  isCarried: boolean;
}

async function insertOrdersIntoRun(
  transaction: Transaction,
  { adminId, orders, courier, date, isCarried }: OrderMove,
  now: Date,
): Promise<void> {
  const metro = await getMetro(transaction, courier.metroId);
  const kitchen = { lat: metro.kitchenLat, lng: metro.kitchenLng };
  const target = { userId: courier.id, bagCapacity: courier.bagCapacity };
  const runOrders = [
    ...(await listAssignedOrders(transaction, [courier.id], {
      metroId: metro.id,
      date,
    })),
    ...orders.map(order => ({ ...order, courierId: null, departedAt: null })),
  ];
  const plans = await runInTimeSlices(
    isCarried
      ? planHandover(target, runOrders, kitchen, now)
      : planDispatch({ kitchen, couriers: [target], orders: runOrders, now }),
  );
  await storeAssignments(transaction, plans);
  // A trip without a started order would count as waiting at the kitchen.
  if (isCarried)
    await markOutForDelivery(
      transaction,
      orders.filter(order => order.state !== 'out_for_delivery'),
      adminId,
      now,
    );
}

async function notifyBothCouriers(
  transaction: Transaction,
  { courier, isCarried }: OrderMove,
  previousCourier: UserRecord | null,
  code: string,
  now: Date,
): Promise<void> {
  const pickup =
    previousCourier && isCarried
      ? `from ${previousCourier.name}`
      : 'at the kitchen';
  await notifyCouriers(
    transaction,
    [courier.id],
    `Order ${code} is now yours. Pick it up ${pickup}.`,
    now,
  );
  if (previousCourier)
    await notifyCouriers(
      transaction,
      [previousCourier.id],
      isCarried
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
    await lockRuns(
      transaction,
      await getOrderView(transaction, orderId),
      [courierId],
      [orderId],
    );
    const order = await getOrderView(transaction, orderId);
    if (order.courierId === courierId) return;
    const courier = await getTargetCourier(
      transaction,
      order.metroId,
      courierId,
    );
    const now = context.clock.now();
    if (!canReassignOrder(order, now))
      throw new ApiError(
        'invalid_state',
        `order ${orderId} must be paid, unfinished, due today and without a proof photo`,
      );
    const code = getOrderCode(orderId);
    const previousCourier = order.courierId
      ? await getUserIncludingDeleted(transaction, order.courierId)
      : null;
    const isCarried =
      previousCourier !== null &&
      (
        await listCarriedOrders(
          transaction,
          { ...previousCourier, metroId: order.metroId },
          now,
        )
      ).some(({ id }) => id === orderId);
    const move = {
      adminId,
      orders: [order],
      courier,
      date: order.date,
      isCarried,
    };
    await notifyBothCouriers(transaction, move, previousCourier, code, now);
    if (order.courierId)
      await deleteDeliveries(transaction, order.courierId, [order]);
    await insertOrdersIntoRun(transaction, move, now);
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'order_reassigned',
        customerId: order.userId,
        summary: `Assigned order ${code} to ${courier.name}`,
      },
      now,
    );
  });
  return getAdminOrder(context, orderId);
}

/** Moves the source courier's carried orders to the target, and ends the source's duty, which returns the rest to dispatch. */
export function handOverRun(
  { database, clock }: AppContext,
  adminId: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    if (targetId === sourceId)
      throw createFieldError(
        'courierId',
        'invalid',
        `must differ from the source courier, received ${targetId}`,
      );
    const now = clock.now();
    const source = await getActiveCourier(transaction, sourceId);
    const { metroId } = source;
    const date = toLocalDate(now, source.timezone);
    await lockRuns(transaction, { metroId, date }, [sourceId, targetId]);
    const target = await getTargetCourier(transaction, metroId, targetId);
    const orders = await listCarriedOrders(transaction, source, now);
    if (orders.length === 0)
      throw new ApiError(
        'stale_version',
        `courier ${sourceId} carries no order`,
      );
    await deleteDeliveries(transaction, sourceId, orders);
    await insertOrdersIntoRun(
      transaction,
      { adminId, orders, courier: target, date, isCarried: true },
      now,
    );
    await setCourierDuty(transaction, source, false, now);
    const countText = pluralize('order', orders.length, true);
    await notifyCouriers(
      transaction,
      [targetId],
      `Pick up ${countText} from ${source.name}, who is going off duty.`,
      now,
    );
    await notifyCouriers(
      transaction,
      [sourceId],
      `Hand the ${countText} in your bag to ${target.name}. You're now off duty.`,
      now,
    );
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'order_reassigned',
        summary: `Set ${source.name} off duty and handed ${countText} to ${target.name}`,
      },
      now,
    );
  });
}
