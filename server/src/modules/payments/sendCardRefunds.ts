import type { AppContext } from '../../context';
import { computeRetryTime } from '../../database/workQueue';
import { callGatewayForEach, getGatewayBatchSize } from './gatewayCalls';
import { leasePendingRefunds, updateRefunds } from './refundRepository';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Sends one batch of stored refunds. An unknown result is retried with the same key. Returns the batch size. */
export async function sendCardRefunds(context: AppContext): Promise<number> {
  const { database, clock, settings } = context;
  const refunds = await leasePendingRefunds(
    database,
    clock.now(),
    getGatewayBatchSize(settings),
  );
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
  await updateRefunds(
    database,
    outcomes.map(({ item: refund, result }) => [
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
  return refunds.length;
}
