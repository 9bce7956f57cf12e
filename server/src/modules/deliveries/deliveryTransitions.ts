import type { Transaction } from '../../database/transaction';
import { advanceOrders } from '../orders/advanceOrders';
import type { OrderRecord } from '../orders/orderRepository';
import { creditLoyaltyOrders } from '../rewards/loyalty';
import { qualifyReferrals } from '../rewards/referrals';
import { updateDeliveries } from './deliveryRepository';

export function markOutForDelivery(
  transaction: Transaction,
  orders: OrderRecord[],
  actorId: string,
  now: Date,
): Promise<void> {
  return advanceOrders(transaction, orders, 'out_for_delivery', actorId, now);
}

export async function markDelivered(
  transaction: Transaction,
  orders: OrderRecord[],
  courierId: string,
  now: Date,
): Promise<void> {
  await advanceOrders(transaction, orders, 'delivered', courierId, now);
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
