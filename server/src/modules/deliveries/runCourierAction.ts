import type { CourierOrder } from '@noonplate/contracts';
import { clamp } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { listOrderEvents, lockOrders } from '../orders/orderRepository';
import type { OrderView } from '../orders/orderViewRepository';
import {
  type CourierOrderKey,
  getAssignedOrderView,
  getCourierOrder,
} from './courierRun';
import type { AssignedOrderView } from './deliveryRepository';

export interface CourierAction extends CourierOrderKey {
  requestKey: string | undefined;
}

type Operation = (
  transaction: Transaction,
  order: AssignedOrderView,
  now: Date,
) => Promise<void>;

/** Runs `operation` under the order's lock, if the order is assigned to this courier and the request is no repeat. */
export async function runCourierAction(
  context: AppContext,
  action: CourierAction,
  parameters: unknown[],
  operation: Operation,
): Promise<CourierOrder> {
  const { courierId, orderId, requestKey } = action;
  await runTransaction(context.database, async transaction => {
    await lockOrders(transaction, [orderId]);
    const order = await getAssignedOrderView(transaction, action);
    const now = context.clock.now();
    if (
      await claimIdempotencyKey(
        transaction,
        { userId: courierId, requestKey },
        [orderId, ...parameters],
        now,
      )
    )
      await operation(transaction, order, now);
  });
  return getCourierOrder(context, action);
}

/** A queued action reports when it happened. That time lies between the order's previous event and now. */
export async function resolveCaptureTime(
  transaction: Transaction,
  order: OrderView,
  at: string | undefined,
  now: Date,
): Promise<Date> {
  if (at === undefined) return now;
  const previousEvent = (await listOrderEvents(transaction, order.id)).at(-1);
  return clamp(at, {
    start: previousEvent?.occurredAt ?? order.cutoffAt,
    end: now,
  });
}
