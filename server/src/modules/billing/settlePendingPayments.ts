import { addMinutes, min } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { computeRetryTime } from '../../database/workQueue';
import type { ChargeResult } from '../../providers/types';
import { getRequired, indexBy } from '../../utils/collections';
import { enqueueNotifications } from '../notifications/enqueue';
import { lockOrders } from '../orders/orderRepository';
import { applyOrderChanges, type OrderChange } from '../orders/orderWrites';
import {
  type AttemptUpdate,
  leaseAttempts,
  type PaymentAttempt,
  updateAttempts,
} from '../payments/attemptRepository';
import {
  callGatewayForEach,
  getGatewayBatchSize,
} from '../payments/gatewayCalls';
import { buildPaidNotification } from './billingNotifications';
import { failOrders, type OrderFailure } from './failOrders';

const PAYMENT_TIMEOUT_MINUTES = 45;
const MAX_RETRY_DELAY_MS = 60_000;

interface ChargeOutcome {
  item: PaymentAttempt;
  result: ChargeResult | 'unknown';
}

function getPaymentDeadline(attempt: PaymentAttempt): Date {
  return addMinutes(attempt.createdAt, PAYMENT_TIMEOUT_MINUTES);
}

async function storeOutcomes(
  transaction: Transaction,
  outcomes: ChargeOutcome[],
  now: Date,
): Promise<void> {
  const ordersById = indexBy(
    await lockOrders(
      transaction,
      outcomes.map(outcome => outcome.item.orderId),
    ),
    order => order.id,
  );
  const updates: AttemptUpdate[] = [];
  const payments: OrderChange[] = [];
  const failures: OrderFailure[] = [];
  for (const { item: attempt, result } of outcomes) {
    const order = getRequired(ordersById, attempt.orderId);
    // Either another worker stored the result, or the order ended and reconciliation refunds any charge.
    if (order.paymentStatus !== 'pending') continue;
    if (result === 'unknown') {
      const deadline = getPaymentDeadline(attempt);
      if (now >= deadline) failures.push({ order, reason: 'payment_timeout' });
      else
        updates.push([
          attempt.id,
          {
            dueAt: min([
              computeRetryTime(attempt.createdAt, now, MAX_RETRY_DELAY_MS),
              deadline,
            ]),
          },
        ]);
    } else if (result.status === 'declined') {
      updates.push([attempt.id, { status: 'declined', dueAt: null }]);
      failures.push({ order, reason: 'card_declined' });
    } else {
      updates.push([
        attempt.id,
        { status: 'succeeded', chargeId: result.chargeId, dueAt: null },
      ]);
      payments.push({
        order,
        patch: { paymentStatus: 'paid', paymentIntentId: result.chargeId },
      });
    }
  }
  await updateAttempts(transaction, updates);
  await applyOrderChanges(transaction, payments, null, now);
  await enqueueNotifications(
    transaction,
    payments.map(payment => buildPaidNotification(payment.order)),
    now,
  );
  await failOrders(transaction, failures, null, now);
}

/** Sends one batch of stored card attempts to the gateway and stores the results. Returns the batch size. */
export async function settlePendingPayments(
  context: AppContext,
): Promise<number> {
  const { database, clock, settings } = context;
  const attempts = await leaseAttempts(
    database,
    'pending',
    clock.now(),
    getGatewayBatchSize(settings),
  );
  if (attempts.length === 0) return 0;
  const outcomes = await callGatewayForEach(
    context,
    'charge',
    attempts,
    async (gateway, attempt) =>
      clock.now() < getPaymentDeadline(attempt)
        ? gateway.charge(
            attempt.providerToken,
            attempt.amountCents,
            attempt.idempotencyKey,
          )
        : ('unknown' as const),
  );
  await runTransaction(database, transaction =>
    storeOutcomes(transaction, outcomes, clock.now()),
  );
  return attempts.length;
}
