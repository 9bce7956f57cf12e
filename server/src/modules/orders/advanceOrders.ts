import type { Transaction } from '../../database/transaction';
import { enqueueNotifications } from '../notifications/enqueue';
import type { OrderRecord } from './orderRepository';
import { applyOrderChanges } from './orderWrites';

const NOTIFICATIONS_BY_STATE = {
  preparing: {
    title: 'Your meal is being cooked',
    text: 'The chef has started on your dish.',
  },
  out_for_delivery: {
    title: 'Your meal is on the way',
    text: 'Follow your courier on the map.',
  },
  delivered: {
    title: 'Your meal is here',
    text: 'See the photo of where we left it. Enjoy!',
  },
};

/** Moves `orders` to `state` and notifies their customers. The caller holds the row locks. */
export async function advanceOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  state: keyof typeof NOTIFICATIONS_BY_STATE,
  actorId: string,
  now: Date,
): Promise<void> {
  await applyOrderChanges(
    transaction,
    orders.map(order => ({ order, patch: { state } })),
    actorId,
    now,
  );
  await enqueueNotifications(
    transaction,
    orders.map(order => ({
      userId: order.userId,
      orderId: order.id,
      kind: state,
      ...NOTIFICATIONS_BY_STATE[state],
    })),
    now,
  );
}
