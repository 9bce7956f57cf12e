import type { AdminOrder, CourierFailReason } from '@noonplate/contracts';
import { chunk, compact, uniq } from 'es-toolkit';
import pluralize from 'pluralize';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { failOrders } from '../../billing/failOrders';
import { lockMetroCouriers } from '../../deliveries/dispatchRepository';
import { setCourierDuty } from '../../deliveries/setCourierDuty';
import { getOrderCode } from '../../orders/orderCodes';
import { lockOrders } from '../../orders/orderRepository';
import { FULFILLMENT_STATES } from '../../orders/orderStates';
import { getActiveCourier } from './adminCourierRepository';
import { listUndeliveredOrders } from './adminOrderRepository';
import { getAdminOrder, getOrderView } from './dispatchReads';
import { getMetroToday } from './metroDayRepository';
import { notifyCouriers } from './notifyCouriers';

const FAILURE_BATCH_SIZE = 500;

export function changeCourierDuty(
  { database, clock }: AppContext,
  adminId: string,
  courierId: string,
  isOnDuty: boolean,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const { metroId } = await getActiveCourier(transaction, courierId);
    await lockMetroCouriers(transaction, metroId);
    // Duty and deactivation can change before the lock is acquired.
    const courier = await getActiveCourier(transaction, courierId);
    if (courier.isOnDuty === isOnDuty) return;
    const now = clock.now();
    const dutyLabel = isOnDuty ? 'on duty' : 'off duty';
    await setCourierDuty(transaction, courier, isOnDuty, now);
    await notifyCouriers(
      transaction,
      [courierId],
      `You're now ${dutyLabel}.`,
      now,
    );
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'duty_changed',
        summary: `Set ${courier.name} ${dutyLabel}`,
      },
      now,
    );
  });
}

export async function failOrderAsAdmin(
  context: AppContext,
  adminId: string,
  orderId: string,
  reason: CourierFailReason,
): Promise<AdminOrder> {
  await runTransaction(context.database, async transaction => {
    await lockOrders(transaction, [orderId]);
    const order = await getOrderView(transaction, orderId);
    const now = context.clock.now();
    const code = getOrderCode(orderId);
    await failOrders(transaction, [{ order, reason }], adminId, now);
    await notifyCouriers(
      transaction,
      compact([order.courierId]),
      `Don't deliver order ${code}. It was stopped and refunded.`,
      now,
    );
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'order_failed',
        customerId: order.userId,
        summary: `Failed order ${code}`,
      },
      now,
    );
  });
  return getAdminOrder(context, orderId);
}

/** Fails all of the metro's undelivered orders of today, in one transaction. Later dates are not affected. */
export function stopDeliveries(
  { database, clock }: AppContext,
  adminId: string,
  metroId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockMetroCouriers(transaction, metroId);
    const now = clock.now();
    const today = await getMetroToday(transaction, metroId, now);
    const candidates = await listUndeliveredOrders(transaction, today);
    // An order can finish before its lock is acquired.
    const orders = (
      await lockOrders(
        transaction,
        candidates.map(order => order.id),
      )
    ).filter(order => FULFILLMENT_STATES.includes(order.state));
    if (orders.length === 0) return;
    for (const batch of chunk(orders, FAILURE_BATCH_SIZE))
      await failOrders(
        transaction,
        batch.map(order => ({ order, reason: 'other' })),
        adminId,
        now,
      );
    await notifyCouriers(
      transaction,
      uniq(compact(candidates.map(order => order.courierId))),
      "Today's deliveries are stopped. Your remaining orders were refunded, so don't deliver them.",
      now,
    );
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'order_failed',
        summary: `Stopped ${pluralize('delivery', orders.length, true)} in ${today.name}`,
      },
      now,
    );
  });
}
