import type { Transaction } from '../../database/transaction';
import { enqueueNotifications } from '../notifications/enqueue';
import type { OrderRecord } from '../orders/orderRepository';
import { applyOrderChanges } from '../orders/orderWrites';
import { creditLoyaltyOrders } from '../rewards/loyalty';
import { qualifyReferrals } from '../rewards/referrals';
import { updateDeliveries } from './deliveryRepository';

const NOTIFICATIONS_BY_STATE = {
  out_for_delivery: {
    title: 'Your meal is on the way',
    text: 'Follow your courier on the map.',
  },
  delivered: {
    title: 'Your meal is here',
    text: 'See the photo of where we left it. Enjoy!',
  },
};

async function transitionAndNotify(
  transaction: Transaction,
  orders: OrderRecord[],
  state: keyof typeof NOTIFICATIONS_BY_STATE,
  courierId: string,
  now: Date,
): Promise<void> {
  await applyOrderChanges(
    transaction,
    orders.map(order => ({ order, patch: { state } })),
    courierId,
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

export function markOutForDelivery(
  transaction: Transaction,
  orders: OrderRecord[],
  courierId: string,
  now: Date,
): Promise<void> {
  return transitionAndNotify(
    transaction,
    orders,
    'out_for_delivery',
    courierId,
    now,
  );
}

export async function markDelivered(
  transaction: Transaction,
  orders: OrderRecord[],
  courierId: string,
  now: Date,
): Promise<void> {
  await transitionAndNotify(transaction, orders, 'delivered', courierId, now);
  await updateDeliveries(
    transaction,
    orders.map(order => [order.id, { deliveredAt: now }]),
  );
  await creditLoyaltyOrders(transaction, orders, now);
  await qualifyReferrals(
    transaction,
    orders.map(order => order.userId),
    now,
  );
}
