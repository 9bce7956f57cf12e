import type { KitchenDay } from '@noonplate/contracts';
import { chunk, sortBy } from 'es-toolkit';
import pMap from 'p-map';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { advanceOrders } from '../../orders/advanceOrders';
import { lockOrders } from '../../orders/orderRepository';
import type { Actor } from '../../users/types';
import { requireMetroDish } from '../chefDishes';
import { getFirstWindowStart, getProductionTotals } from './getKitchenDay';
import {
  type DishDay,
  listUnsentOrders,
  type UnsentOrder,
} from './productionRepository';

const BATCH_SIZE = 250;
const BATCH_CONCURRENCY = 3;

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
  await advanceOrders(transaction, orders, 'preparing', chefId, now);
}

async function startOrders(
  { database, clock }: AppContext,
  chefId: string,
  metroId: string,
  dishDay: DishDay,
): Promise<void> {
  const orders = await listUnsentOrders(database, metroId, dishDay);
  // Batches of adjacent ids write to different pages.
  const orderIds = sortBy(orders.filter(isUnstarted), [
    order => Number(order.id),
  ]).map(order => order.id);
  await pMap(
    chunk(orderIds, BATCH_SIZE),
    batch =>
      runTransaction(database, transaction =>
        markPreparing(transaction, batch, chefId, clock.now()),
      ),
    { concurrency: BATCH_CONCURRENCY },
  );
}

/** Moves the dish's paid `locked` orders to `preparing`. A repeat starts only the orders that were paid since. */
export async function startDish(
  context: AppContext,
  chef: Actor,
  dishDay: DishDay,
): Promise<KitchenDay> {
  const { metroId } = await requireMetroDish(
    context.database,
    chef,
    dishDay.dishId,
  );
  const [totals, firstWindowStart] = await Promise.all([
    startOrders(context, chef.id, metroId, dishDay).then(() =>
      getProductionTotals(context, chef, dishDay.date),
    ),
    // Starting orders does not change this value.
    getFirstWindowStart(context, chef, dishDay.date),
  ]);
  return { ...totals, firstWindowStart };
}
