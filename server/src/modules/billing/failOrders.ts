import type { FailReason } from '@noonplate/contracts';
import { partition } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { insertPauseRequests } from '../customers/scheduleRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  getSubtotalCents,
  listPreviousFailReasons,
  type OrderPatch,
  type OrderRecord,
} from '../orders/orderRepository';
import { assertTransition } from '../orders/orderStates';
import { applyOrderChanges } from '../orders/orderWrites';
import { abandonPendingAttempts } from '../payments/attemptRepository';
import { creditCash } from '../wallet/credits';
import { reverseOrderDebits } from '../wallet/orderDebits';
import { buildFailureNotification } from './billingNotifications';

export interface OrderFailure {
  /** The row as read under its lock. */
  order: OrderRecord;
  reason: FailReason;
  /** Opens the customer's notification of a failed delivery. */
  causeSentence?: string;
}

function buildFailurePatch({ order, reason }: OrderFailure): OrderPatch {
  const patch: OrderPatch = {
    state: 'failed',
    failReason: reason,
    isRecalled: reason === 'allergen_conflict',
  };
  return order.paymentStatus === 'paid'
    ? { ...patch, refundedCents: getSubtotalCents(order) }
    : {
        ...patch,
        paymentStatus: 'failed',
        coinsUsed: 0,
        walletCents: 0,
        cardCents: 0,
      };
}

function isDecline(reason: FailReason | null | undefined): boolean {
  return reason === 'card_declined' || reason === 'no_card';
}

/** Two declines in a row pause the schedule. */
async function requestPausesAfterDeclines(
  transaction: Transaction,
  failures: OrderFailure[],
): Promise<void> {
  const declinedOrderIds = failures
    .filter(failure => isDecline(failure.reason))
    .map(failure => failure.order.id);
  if (declinedOrderIds.length === 0) return;
  const previousOrders = await listPreviousFailReasons(
    transaction,
    declinedOrderIds,
  );
  await insertPauseRequests(
    transaction,
    previousOrders
      .filter(order => isDecline(order.failReason))
      .map(order => order.userId),
    'payment_failed',
  );
}

/**
 * The only way to fail orders. A paid order returns its subtotal as wallet cash. An unpaid order
 * returns its cash and coins, and its card attempt is never sent again.
 */
export async function failOrders(
  transaction: Transaction,
  failures: OrderFailure[],
  actorId: string | null,
  now: Date,
): Promise<void> {
  if (failures.length === 0) return;
  const orders = failures.map(failure => failure.order);
  // Rejects an order that has already failed, which would be refunded twice.
  for (const order of orders) assertTransition(order.state, 'failed');
  await applyOrderChanges(
    transaction,
    failures.map(failure => ({
      order: failure.order,
      patch: buildFailurePatch(failure),
    })),
    actorId,
    now,
  );

  const [paidOrders, unpaidOrders] = partition(
    orders,
    order => order.paymentStatus === 'paid',
  );
  const unpaidOrderIds = unpaidOrders.map(order => order.id);
  await abandonPendingAttempts(transaction, unpaidOrderIds, now);
  await reverseOrderDebits(transaction, unpaidOrderIds, now);
  await creditCash(
    transaction,
    paidOrders.map(order => ({
      userId: order.userId,
      orderId: order.id,
      type: 'refund',
      amountCents: getSubtotalCents(order),
    })),
    now,
  );
  await requestPausesAfterDeclines(transaction, failures);
  await enqueueNotifications(
    transaction,
    failures.map(({ order, reason, causeSentence }) =>
      buildFailureNotification(order, reason, causeSentence),
    ),
    now,
  );
}
