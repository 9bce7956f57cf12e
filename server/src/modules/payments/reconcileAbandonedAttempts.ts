import { differenceInHours } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { computeRetryTime } from '../../database/workQueue';
import { formatMoney } from '../../utils/format';
import {
  enqueueNotifications,
  type NewNotification,
} from '../notifications/enqueue';
import { listUsers } from '../users/userRepository';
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

/** Looks up the charges of orders and top-ups that ended unpaid, and queues a refund for each that exists. Returns the batch size. */
export async function reconcileAbandonedAttempts(
  context: AppContext,
): Promise<number> {
  const { database, clock, settings } = context;
  const attempts = await leaseAttempts(
    database,
    { status: 'abandoned' },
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
    const notifications: NewNotification[] = [];
    for (const { item: attempt, result: charge } of lookups.filter(lookup =>
      abandonedIds.has(lookup.item.id),
    )) {
      if (charge !== null && charge !== 'unknown') {
        updates.push([
          attempt.id,
          { status: 'reversed', chargeId: charge.id, dueAt: null },
        ]);
        refunds.push({
          paymentAttemptId: attempt.id,
          chargeId: charge.id,
          amountCents: charge.amountCents,
        });
        notifications.push({
          userId: attempt.userId,
          orderId: attempt.orderId,
          kind: 'card_refunded',
          title: "We're refunding your card",
          text: `Your bank confirmed a charge of ${formatMoney(charge.amountCents)} too late, so it goes back to your card.`,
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
    const users = await listUsers(
      transaction,
      notifications.map(notification => notification.userId),
    );
    await enqueueNotifications(
      transaction,
      notifications.filter(({ userId }) =>
        users.some(user => user.id === userId && user.deletedAt === null),
      ),
      now,
    );
  });
  return attempts.length;
}
