import type { Order } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import { listAddresses } from '../customers/addressRepository';
import type { PreferenceRecord } from '../customers/preferenceRepository';
import { getCustomerOrder } from '../orders/orderReads';
import type { OrderPatch, OrderRecord } from '../orders/orderRepository';
import { assertOrderOpen, holdsPortions } from '../orders/orderStates';
import { applyOrderChanges, type OrderDecision } from '../orders/orderWrites';
import { lockOrderWithPreferences } from './openOrderRepository';

export interface OpenOrder {
  transaction: Transaction;
  order: OrderRecord;
  preferences: PreferenceRecord;
  now: Date;
}

/** Only a change that adds a delivery or moves it needs this check. */
async function assertAddressServed(
  transaction: Transaction,
  order: OrderRecord,
  { state = order.state, addressId = order.addressId }: OrderPatch,
): Promise<void> {
  if (
    addressId === order.addressId &&
    (holdsPortions(order.state) || !holdsPortions(state))
  )
    return;
  const addresses = await listAddresses(transaction, [order.userId]);
  if (!addresses.some(address => address.id === addressId && address.isServed))
    throw new ApiError(
      'zip_not_served',
      `address ${addressId} is outside the service area`,
    );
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
    const [row] = await lockOrderWithPreferences(transaction, {
      userId,
      orderId,
    });
    const order = requireFound(row, `order ${orderId}`);
    const now = context.clock.now();
    assertOrderOpen(order, now);
    const decision = await decide({
      transaction,
      order,
      preferences: order,
      now,
    });
    await assertAddressServed(transaction, order, decision.patch);
    await applyOrderChanges(
      transaction,
      [{ order, ...decision }],
      actorId,
      now,
    );
  });
  return getCustomerOrder(context, userId, orderId);
}
