import { PLANNED_STATES } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import type { Transaction } from '../../database/transaction';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import type { NewCardRefund } from '../payments/refundRepository';

const ACTIVE_STATES = [...PLANNED_STATES, ...FULFILLMENT_STATES];

export async function insertDeletion(
  database: Database,
  userId: string,
  payoutReference: string,
): Promise<void> {
  await database
    .insertInto('accountDeletions')
    .values({ userId, payoutReference })
    .execute();
}

/** Claims a deletion for which no order, payment or confirmation mail is outstanding. */
export async function claimReadyDeletion(
  transaction: Transaction,
): Promise<string | undefined> {
  const row = await transaction
    .selectFrom('accountDeletions as deletion')
    .select('userId')
    .where('completedAt', 'is', null)
    .where(builder =>
      builder.not(
        builder.or([
          builder.exists(
            builder
              .selectFrom('orders')
              .select('id')
              .whereRef('orders.userId', '=', 'deletion.userId')
              .where('state', 'in', ACTIVE_STATES),
          ),
          builder.exists(
            builder
              .selectFrom('paymentAttempts')
              .select('id')
              .whereRef('paymentAttempts.userId', '=', 'deletion.userId')
              .where('status', '=', 'pending'),
          ),
          builder.exists(
            builder
              .selectFrom('outboxMessages')
              .select('id')
              // `user_id` has no index, so these conditions select a range of `channel_due`.
              .where('channel', '=', 'mail')
              .where('isBulk', '=', false)
              .whereRef('outboxMessages.userId', '=', 'deletion.userId')
              .where('kind', '=', 'account_deleted')
              .where('dueAt', 'is not', null),
          ),
        ]),
      ),
    )
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  return row?.userId;
}

/** A locking read, since MySQL 8.4 can omit a row from the subqueries of `claimReadyDeletion` (docs/audit.md). */
export async function hasOutstandingWork(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const orders = await transaction
    .selectFrom('orders')
    .select('state')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  if (orders.some(order => ACTIVE_STATES.includes(order.state))) return true;
  const attempts = await transaction
    .selectFrom('paymentAttempts')
    .select('status')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  return attempts.some(attempt => attempt.status === 'pending');
}

export async function markDeletionCompleted(
  transaction: Transaction,
  userId: string,
  unrefundedCents: number,
  completedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('accountDeletions')
    .set({ unrefundedCents, completedAt })
    .where('userId', '=', userId)
    .execute();
}

/** Adds a rejected balance refund to `unrefundedCents`. A late charge's attempt is `reversed` and was never part of the balance. */
export async function addRefundToRemainder(
  transaction: Transaction,
  { paymentAttemptId, amountCents }: NewCardRefund,
): Promise<void> {
  await transaction
    .updateTable('accountDeletions')
    .set(builder => ({
      unrefundedCents: builder('unrefundedCents', '+', amountCents),
    }))
    .where('userId', '=', builder =>
      builder
        .selectFrom('paymentAttempts')
        .select('paymentAttempts.userId')
        .where('id', '=', paymentAttemptId)
        .where('status', '=', 'succeeded'),
    )
    .execute();
}
