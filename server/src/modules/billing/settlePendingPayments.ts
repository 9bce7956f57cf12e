import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import type { ChargeResult } from '../../providers/types';
import { getRequired, indexBy } from '../../utils/collections';
import { lockOrders } from '../orders/orderRepository';
import { applyOrderChanges, type OrderChange } from '../orders/orderWrites';
import {
  type AttemptUpdate,
  leaseOrderAttempts,
  lockAttemptsWithStatus,
  type OrderAttempt,
  updateAttempts,
} from '../payments/attemptRepository';
import {
  computeChargeRetryTime,
  getPaymentDeadline,
} from '../payments/chargeTiming';
import {
  callGatewayForEach,
  getGatewayBatchSize,
} from '../payments/gatewayCalls';
import { enqueueReceipts } from './enqueueReceipts';
import { failOrders, type OrderFailure } from './failOrders';

const STATUS_MAX_AGE_MS = 1000;

interface ChargeOutcome {
  item: OrderAttempt;
  result: ChargeResult | 'unknown';
}

/**
 * An order can end while its leased attempt waits behind slow calls. The predicate reads the
 * batch's statuses again once they are `STATUS_MAX_AGE_MS` old, so a fast batch adds no query.
 */
function createPendingPredicate(
  { database, clock }: AppContext,
  attemptIds: string[],
): (attemptId: string) => Promise<boolean> {
  let readAt = clock.now();
  let pendingIds = Promise.resolve(new Set(attemptIds));
  return async attemptId => {
    if (clock.now().getTime() - readAt.getTime() >= STATUS_MAX_AGE_MS) {
      readAt = clock.now();
      pendingIds = runTransaction(database, transaction =>
        lockAttemptsWithStatus(transaction, attemptIds, 'pending'),
      );
    }
    return (await pendingIds).has(attemptId);
  };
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
            dueAt: computeChargeRetryTime(attempt, now),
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
  await enqueueReceipts(
    transaction,
    payments.map(({ order, patch }) => ({ ...order, ...patch })),
    now,
  );
  await failOrders(transaction, failures, null, now);
}

/** Sends one batch of stored card attempts to the gateway and stores the results. Returns the batch size. */
export async function settlePendingPayments(
  context: AppContext,
): Promise<number> {
  const { database, clock, settings } = context;
  const attempts = await leaseOrderAttempts(
    database,
    clock.now(),
    getGatewayBatchSize(settings),
  );
  if (attempts.length === 0) return 0;
  const isPending = createPendingPredicate(
    context,
    attempts.map(attempt => attempt.id),
  );
  const outcomes = await callGatewayForEach(
    context,
    'charge',
    attempts,
    async (gateway, attempt) =>
      clock.now() < getPaymentDeadline(attempt) && (await isPending(attempt.id))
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
