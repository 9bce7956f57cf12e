import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { computeRetryTime } from '../../database/workQueue';
import { callGatewayForEach, getGatewayBatchSize } from './gatewayCalls';
import {
  leasePendingRefunds,
  lockPendingRefunds,
  type NewCardRefund,
  updateRefunds,
} from './refundRepository';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Sends one batch of stored refunds. An unknown result is retried with the same key.
 * `recordRejection` runs in the transaction that stores a rejection. Returns the batch size.
 */
export async function sendCardRefunds(
  context: AppContext,
  recordRejection: (
    transaction: Transaction,
    refund: NewCardRefund,
  ) => Promise<void>,
): Promise<number> {
  const { database, clock, settings } = context;
  const refunds = await leasePendingRefunds(
    database,
    clock.now(),
    getGatewayBatchSize(settings),
  );
  if (refunds.length === 0) return 0;
  const outcomes = await callGatewayForEach(
    context,
    'refund',
    refunds,
    (gateway, refund) =>
      gateway.refund(
        refund.chargeId,
        refund.amountCents,
        refund.idempotencyKey,
      ),
  );
  await runTransaction(database, async transaction => {
    const pendingIds = await lockPendingRefunds(
      transaction,
      refunds.map(refund => refund.id),
    );
    const newOutcomes = outcomes.filter(({ item }) => pendingIds.has(item.id));
    await updateRefunds(
      transaction,
      newOutcomes.map(({ item: refund, result }) => [
        refund.id,
        result === 'unknown'
          ? {
              dueAt: computeRetryTime(
                refund.createdAt,
                clock.now(),
                MAX_RETRY_DELAY_MS,
              ),
            }
          : { status: result.status, dueAt: null },
      ]),
    );
    for (const { item: refund, result } of newOutcomes) {
      if (result !== 'unknown' && result.status === 'rejected')
        await recordRejection(transaction, refund);
    }
  });
  return refunds.length;
}
