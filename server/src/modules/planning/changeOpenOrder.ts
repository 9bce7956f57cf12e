import type { Order } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';
import {
  lockPreferences,
  type PreferenceRecord,
  requirePreferences,
} from '../customers/preferenceRepository';
import { getCustomerOrder } from '../orders/orderReads';
import {
  lockCustomerOrderBy,
  type OrderRecord,
} from '../orders/orderRepository';
import { assertOrderOpen } from '../orders/orderStates';
import { applyOrderChanges, type OrderDecision } from '../orders/orderWrites';

export interface OpenOrder {
  transaction: Transaction;
  order: OrderRecord;
  preferences: PreferenceRecord;
  now: Date;
}

/** Locks a customer's order, checks its cutoff under the lock, and stores what `decide` returns. */
export async function changeOpenOrder(
  context: AppContext,
  userId: string,
  orderId: string,
  decide: (openOrder: OpenOrder) => OrderDecision | Promise<OrderDecision>,
  actorId = userId,
): Promise<Order> {
  await runTransaction(context.database, async transaction => {
    const [preferences] = await lockPreferences(transaction, [userId]);
    const order = requireFound(
      await lockCustomerOrderBy(transaction, userId, 'id', orderId),
      `order ${orderId}`,
    );
    const now = context.clock.now();
    assertOrderOpen(order, now);
    const decision = await decide({
      transaction,
      order,
      preferences: requirePreferences(preferences),
      now,
    });
    await applyOrderChanges(
      transaction,
      [{ order, ...decision }],
      actorId,
      now,
    );
  });
  return getCustomerOrder(context, userId, orderId);
}
