import { PLANNED_STATES } from '@noonplate/contracts';
import { chunk, compact, difference, partition, uniq } from 'es-toolkit';
import pluralize from 'pluralize';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { formatDate } from '../../../utils/format';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { buildCutoffSkipNotification } from '../../billing/billingNotifications';
import { failOrders } from '../../billing/failOrders';
import { lockMetroCouriers } from '../../deliveries/dispatchRepository';
import { enqueueNotifications } from '../../notifications/enqueue';
import { lockOrders, type OrderRecord } from '../../orders/orderRepository';
import { applyOrderChanges, buildSkipPatch } from '../../orders/orderWrites';
import {
  filterStoppableOrders,
  listStoppableOrderIds,
} from './adminOrderRepository';
import { getMetroToday } from './metroToday';
import { notifyCouriers } from './notifyCouriers';

const BATCH_SIZE = 500;

/** Skips the orders that the cutoff job has not locked, and fails the others. */
async function stopOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  adminId: string,
  now: Date,
): Promise<void> {
  const [plannedOrders, lockedOrders] = partition(orders, order =>
    PLANNED_STATES.includes(order.state),
  );
  await failOrders(
    transaction,
    lockedOrders.map(order => ({ order, reason: 'not_delivered' })),
    adminId,
    now,
  );
  await enqueueNotifications(
    transaction,
    plannedOrders.map(order =>
      buildCutoffSkipNotification(order, 'service_outage'),
    ),
    now,
  );
  await applyOrderChanges(
    transaction,
    plannedOrders.map(order => ({
      order,
      patch: buildSkipPatch('service_outage'),
    })),
    adminId,
    now,
  );
}

/** Ends the metro's stoppable orders of today, in one transaction per batch. A repeated call ends those that remain. */
export async function stopDeliveries(
  { database, clock }: AppContext,
  adminId: string,
  metroId: string,
): Promise<void> {
  const today = await getMetroToday(database, metroId, clock.now());
  const orderIds = await listStoppableOrderIds(database, today, clock.now());
  let progress = { isLogged: false, notifiedCourierIds: [] as string[] };
  for (const batchIds of chunk(orderIds, BATCH_SIZE)) {
    const { isLogged, notifiedCourierIds } = progress;
    // `progress` changes only after the commit, because a deadlock repeats the callback.
    progress = await runTransaction(database, async transaction => {
      await lockMetroCouriers(transaction, metroId);
      const orders = await lockOrders(transaction, batchIds);
      const now = clock.now();
      // An order can finish or gain a photo before its lock is acquired.
      const stoppableOrders = await filterStoppableOrders(
        transaction,
        batchIds,
        now,
      );
      if (stoppableOrders.length === 0) return { isLogged, notifiedCourierIds };
      const stoppableIds = new Set(stoppableOrders.map(order => order.id));
      await stopOrders(
        transaction,
        orders.filter(order => stoppableIds.has(order.id)),
        adminId,
        now,
      );
      const courierIds = difference(
        uniq(compact(stoppableOrders.map(order => order.courierId))),
        notifiedCourierIds,
      );
      await notifyCouriers(
        transaction,
        courierIds,
        `Deliveries for ${formatDate(today.date)} are stopped. Your remaining orders were refunded, so don't deliver them.`,
        now,
      );
      if (!isLogged)
        await recordAdminAction(
          transaction,
          {
            adminId,
            action: 'order_failed',
            summary: `Stopped ${pluralize('delivery', orderIds.length, true)} in ${today.name}`,
          },
          now,
        );
      return {
        isLogged: true,
        notifiedCourierIds: [...notifiedCourierIds, ...courierIds],
      };
    });
  }
}
