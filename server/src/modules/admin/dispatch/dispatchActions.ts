import type { AdminOrder, CourierFailReason } from '@noonplate/contracts';
import { compact } from 'es-toolkit';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { failOrders } from '../../billing/failOrders';
import { lockMetroCouriers } from '../../deliveries/dispatchRepository';
import { setCourierDuty } from '../../deliveries/setCourierDuty';
import { getOrderCode } from '../../orders/orderCodes';
import { lockOrders } from '../../orders/orderRepository';
import { getActiveCourier } from './adminCourierRepository';
import { getAdminOrder, getOrderView } from './dispatchReads';
import { notifyCouriers } from './notifyCouriers';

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
