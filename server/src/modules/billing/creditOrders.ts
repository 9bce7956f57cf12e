import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import {
  getSubtotalCents,
  type OrderRecord,
  updateOrderRows,
} from '../orders/orderRepository';
import { creditCash } from '../wallet/credits';

interface OrderCredit {
  /** The row as read under its lock. */
  order: OrderRecord;
  amountCents: number;
}

export function getCreditableCents(order: OrderRecord): number {
  return getSubtotalCents(order) - order.refundedCents;
}

function assertCreditable({ order, amountCents }: OrderCredit): void {
  if (order.state !== 'delivered')
    throw new ApiError(
      'invalid_state',
      `order state must be delivered, found ${order.state}`,
    );
  const creditableCents = getCreditableCents(order);
  if (amountCents > creditableCents)
    throw new ApiError(
      'credit_exceeds_subtotal',
      `amountCents must be at most ${creditableCents}, received ${amountCents}`,
    );
}

/** The only way to credit delivered orders with wallet cash. An order's credits never exceed its subtotal. */
export async function creditOrders(
  transaction: Transaction,
  credits: OrderCredit[],
  now: Date,
): Promise<void> {
  if (credits.length === 0) return;
  credits.forEach(assertCreditable);
  await updateOrderRows(
    transaction,
    credits.map(({ order, amountCents }) => [
      order.id,
      { refundedCents: order.refundedCents + amountCents },
    ]),
  );
  await creditCash(
    transaction,
    credits.map(({ order, amountCents }) => ({
      userId: order.userId,
      orderId: order.id,
      type: 'refund',
      amountCents,
    })),
    now,
  );
}
