import { differenceInHours } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { computeRetryTime } from '../../database/workQueue';
import {
  type AttemptUpdate,
  leaseAttempts,
  lockAttemptsWithStatus,
  updateAttempts,
} from './attemptRepository';
import { callGatewayForEach, getGatewayBatchSize } from './gatewayCalls';
import { insertPendingRefunds, type NewCardRefund } from './refundRepository';

// A charge that timed out can still complete at the gateway, so it is looked up repeatedly for this long.
const LOOKUP_PERIOD_HOURS = 24;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Looks up the charges of orders that ended unpaid, and queues a refund for each that exists. Returns the batch size. */
export async function reconcileAbandonedAttempts(
  context: AppContext,
): Promise<number> {
  const { database, clock, settings } = context;
  const attempts = await leaseAttempts(
    database,
    'abandoned',
    clock.now(),
    getGatewayBatchSize(settings),
  );
  if (attempts.length === 0) return 0;
  const lookups = await callGatewayForEach(
    context,
    'findCharge',
    attempts,
    (gateway, attempt) => gateway.findCharge(attempt.idempotencyKey),
  );

  await runTransaction(database, async transaction => {
    const abandonedIds = await lockAttemptsWithStatus(
      transaction,
      attempts.map(attempt => attempt.id),
      'abandoned',
    );
    const now = clock.now();
    const updates: AttemptUpdate[] = [];
    const refunds: NewCardRefund[] = [];
    for (const { item: attempt, result: charge } of lookups.filter(lookup =>
      abandonedIds.has(lookup.item.id),
    )) {
      if (charge !== null && charge !== 'unknown') {
        updates.push([
          attempt.id,
          { status: 'succeeded', chargeId: charge.id, dueAt: null },
        ]);
        refunds.push({
          paymentAttemptId: attempt.id,
          chargeId: charge.id,
          amountCents: charge.amountCents,
        });
      } else if (
        charge === null &&
        differenceInHours(now, attempt.createdAt) >= LOOKUP_PERIOD_HOURS
      ) {
        updates.push([attempt.id, { status: 'void', dueAt: null }]);
      } else {
        updates.push([
          attempt.id,
          {
            dueAt: computeRetryTime(attempt.createdAt, now, MAX_RETRY_DELAY_MS),
          },
        ]);
      }
    }
    await updateAttempts(transaction, updates);
    await insertPendingRefunds(transaction, refunds, now);
  });
  return attempts.length;
}
