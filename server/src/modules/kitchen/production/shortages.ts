import type { KitchenDay, ShortagePreview } from '@noonplate/contracts';
import { sumBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import {
  ConcurrentUpdateError,
  runTransaction,
} from '../../../database/transaction';
import { ApiError, createFieldError } from '../../../errors';
import { failOrders } from '../../billing/failOrders';
import { claimIdempotencyKey } from '../../idempotency/idempotencyRepository';
import { getSubtotalCents, lockOrders } from '../../orders/orderRepository';
import { IN_KITCHEN_STATES } from '../../orders/orderStates';
import type { Actor } from '../../users/types';
import { requireMetroDish } from '../chefDishes';
import { getKitchenDay } from './getKitchenDay';
import {
  type DishDay,
  listUnsentOrders,
  type UnsentOrder,
} from './productionRepository';
import { selectShortageOrders } from './selectShortageOrders';

function sumOrders(
  orders: UnsentOrder[],
): Omit<ShortagePreview, 'missingPortionCount'> {
  return {
    portionCount: sumBy(orders, order => order.quantity),
    orderCount: orders.length,
    refundCents: sumBy(orders, getSubtotalCents),
  };
}

export async function previewShortage(
  { database }: AppContext,
  chef: Actor,
  dishDay: DishDay,
  missingPortionCount: number,
): Promise<ShortagePreview> {
  const { metroId } = await requireMetroDish(database, chef, dishDay.dishId);
  const candidates = await listUnsentOrders(database, metroId, dishDay);
  const orders = selectShortageOrders(candidates, missingPortionCount);
  if (!orders)
    throw createFieldError(
      'missingPortionCount',
      'out_of_range',
      `must be at most ${sumOrders(candidates).portionCount}, received ${missingPortionCount}`,
    );
  return { missingPortionCount, ...sumOrders(orders) };
}

/** Fails and refunds the orders of a shortage, if their totals still equal those of `preview`. */
export async function reportShortage(
  context: AppContext,
  chef: Actor,
  dishDay: DishDay,
  preview: ShortagePreview,
  requestKey: string,
): Promise<KitchenDay> {
  const { metroId } = await requireMetroDish(
    context.database,
    chef,
    dishDay.dishId,
  );
  await runTransaction(context.database, async transaction => {
    const now = context.clock.now();
    const isFirstRequest = await claimIdempotencyKey(
      transaction,
      { userId: chef.id, requestKey },
      ['shortage', dishDay.date, dishDay.dishId, preview.missingPortionCount],
      now,
    );
    if (!isFirstRequest) return;

    const selection =
      selectShortageOrders(
        await listUnsentOrders(transaction, metroId, dishDay),
        preview.missingPortionCount,
      ) ?? [];
    const { orderCount, refundCents } = sumOrders(selection);
    if (
      orderCount !== preview.orderCount ||
      refundCents !== preview.refundCents
    )
      throw new ApiError(
        'shortage_changed',
        `orderCount is now ${orderCount} and refundCents ${refundCents}`,
      );

    const orders = await lockOrders(
      transaction,
      selection.map(order => order.id),
    );
    if (orders.some(order => !IN_KITCHEN_STATES.includes(order.state)))
      throw new ConcurrentUpdateError('a selected order changed its state');
    await failOrders(
      transaction,
      orders.map(order => ({ order, reason: 'kitchen_shortage' })),
      chef.id,
      now,
    );
  });
  return getKitchenDay(context, chef, dishDay.date);
}
