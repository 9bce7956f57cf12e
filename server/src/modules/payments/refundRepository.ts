import { randomUUID } from 'node:crypto';
import { type Selectable, sql, type Updateable } from 'kysely';
import { insertRows, updateRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { CardRefunds } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { leaseDueRows } from '../../database/workQueue';

type CardRefund = Selectable<CardRefunds>;
export type NewCardRefund = Pick<
  CardRefund,
  'paymentAttemptId' | 'chargeId' | 'amountCents'
>;

export function insertPendingRefunds(
  transaction: Transaction,
  refunds: NewCardRefund[],
  now: Date,
): Promise<void> {
  return insertRows(
    transaction,
    'cardRefunds',
    refunds.map(refund => ({
      ...refund,
      idempotencyKey: randomUUID(),
      status: 'pending',
      dueAt: now,
      createdAt: now,
    })),
  );
}

export function leasePendingRefunds(
  database: Database,
  now: Date,
  limit: number,
): Promise<CardRefund[]> {
  return leaseDueRows(
    database,
    'cardRefunds',
    { status: 'pending' },
    now,
    limit,
  );
}

/** Locks the refunds and returns the ids of those that are still pending. */
export async function lockPendingRefunds(
  transaction: Transaction,
  refundIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .selectFrom('cardRefunds')
    .select('id')
    .where('id', 'in', toIdList(refundIds))
    .where('status', '=', 'pending')
    .forUpdate()
    .execute();
  return new Set(rows.map(row => row.id));
}

export function updateRefunds(
  database: Database,
  updates: [refundId: string, Updateable<CardRefunds>][],
): Promise<void> {
  return updateRows(database, 'cardRefunds', 'id', updates);
}

/** Returns what remains refundable of each successful charge, newest first. */
export function listRefundableCharges(
  database: Database,
  userId: string,
): Promise<NewCardRefund[]> {
  return database
    .selectFrom('paymentAttempts')
    .select([
      'id as paymentAttemptId',
      'chargeId',
      sql<number>`amount_cents - (SELECT COALESCE(SUM(amount_cents), 0) FROM card_refunds WHERE payment_attempt_id = payment_attempts.id)`.as(
        'amountCents',
      ),
    ])
    .where('userId', '=', userId)
    .where('status', '=', 'succeeded')
    .$narrowType<{ chargeId: string }>()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}
