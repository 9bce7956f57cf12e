import { LOYALTY_ORDER_COUNT, LOYALTY_PERIOD_DAYS } from '@noonplate/contracts';
import { subHours } from 'date-fns';
import { partition } from 'es-toolkit';
import type { Database } from '../../database/connection';
import type { Transaction } from '../../database/transaction';
import { groupToMap } from '../../utils/collections';
import type { OrderRecord } from '../orders/orderRepository';
import { lockWallets } from '../wallet/walletRepository';
import { grantReward } from './grantReward';
import {
  deleteLoyaltyOrders,
  insertLoyaltyOrders,
  listLoyaltyOrders,
  type LoyaltyOrder,
} from './loyaltyRepository';

function isInPeriod({ deliveredAt }: LoyaltyOrder, now: Date): boolean {
  return deliveredAt > subHours(now, LOYALTY_PERIOD_DAYS * 24);
}

export async function countLoyaltyOrders(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  return (await listLoyaltyOrders(database, [userId])).filter(order =>
    isInPeriod(order, now),
  ).length;
}

/** Counts newly delivered orders. A reward deletes its `loyalty_orders` rows, so each counts toward one reward only. */
export async function creditLoyaltyOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  now: Date,
): Promise<void> {
  const userIds = orders.map(order => order.userId);
  await lockWallets(transaction, userIds);
  await insertLoyaltyOrders(
    transaction,
    orders.map(({ id, userId }) => ({ orderId: id, userId, deliveredAt: now })),
  );
  const [currentOrders, obsoleteOrders] = partition(
    await listLoyaltyOrders(transaction, userIds),
    order => isInPeriod(order, now),
  );
  for (const [userId, userOrders] of groupToMap(
    currentOrders,
    order => order.userId,
  )) {
    if (userOrders.length < LOYALTY_ORDER_COUNT) continue;
    obsoleteOrders.push(...userOrders.slice(0, LOYALTY_ORDER_COUNT));
    await grantReward(transaction, userId, 'loyalty', now);
  }
  await deleteLoyaltyOrders(
    transaction,
    obsoleteOrders.map(order => order.orderId),
  );
}
