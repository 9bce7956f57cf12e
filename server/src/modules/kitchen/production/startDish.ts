import type { KitchenDay } from '@noonplate/contracts';
import { chunk } from 'es-toolkit';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { enqueueNotifications } from '../../notifications/enqueue';
import { lockOrders } from '../../orders/orderRepository';
import { applyOrderChanges } from '../../orders/orderWrites';
import type { Actor } from '../../users/types';
import { requireMetroDish } from '../chefDishes';
import { getKitchenDay } from './getKitchenDay';
import {
  type DishDay,
  listUnsentOrders,
  type UnsentOrder,
} from './productionRepository';

const BATCH_SIZE = 500;

function isUnstarted(order: UnsentOrder): boolean {
  return order.state === 'locked';
}

async function markPreparing(
  transaction: Transaction,
  orderIds: string[],
  chefId: string,
  now: Date,
): Promise<void> {
  const orders = (await lockOrders(transaction, orderIds)).filter(isUnstarted);
  await applyOrderChanges(
    transaction,
    orders.map(order => ({ order, patch: { state: 'preparing' } })),
    chefId,
    now,
  );
  await enqueueNotifications(
    transaction,
    orders.map(order => ({
      userId: order.userId,
      orderId: order.id,
      kind: 'preparing',
      title: 'Your meal is being cooked',
      text: "The chef has started on today's meal.",
    })),
    now,
  );
}

/** Moves the dish's paid `locked` orders to `preparing`. A repeat starts only the orders that were paid since. */
export async function startDish(
  context: AppContext,
  chef: Actor,
  dishDay: DishDay,
): Promise<KitchenDay> {
  const { database, clock } = context;
  const { metroId } = await requireMetroDish(database, chef, dishDay.dishId);
  const orders = await listUnsentOrders(database, metroId, dishDay);
  const orderIds = orders.filter(isUnstarted).map(order => order.id);
  for (const batch of chunk(orderIds, BATCH_SIZE))
    await runTransaction(database, transaction =>
      markPreparing(transaction, batch, chef.id, clock.now()),
    );
  return getKitchenDay(context, chef, dishDay.date);
}
