import { randomUUID } from 'node:crypto';
import type { Selectable, Updateable } from 'kysely';
import { insertRows, updateRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { PaymentAttempts } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { leaseDueRows } from '../../database/workQueue';

export type PaymentAttempt = Selectable<PaymentAttempts>;
export type AttemptUpdate = [attemptId: string, Updateable<PaymentAttempts>];
export type NewPaymentAttempt = Pick<
  PaymentAttempt,
  'userId' | 'orderId' | 'providerToken' | 'amountCents'
>;

export function insertPendingAttempts(
  transaction: Transaction,
  attempts: NewPaymentAttempt[],
  now: Date,
): Promise<void> {
  return insertRows(
    transaction,
    'paymentAttempts',
    attempts.map(attempt => ({
      ...attempt,
      idempotencyKey: randomUUID(),
      status: 'pending',
      dueAt: now,
      createdAt: now,
    })),
  );
}

export function leaseAttempts(
  database: Database,
  status: 'pending' | 'abandoned',
  now: Date,
  limit: number,
): Promise<PaymentAttempt[]> {
  return leaseDueRows(database, 'paymentAttempts', { status }, now, limit);
}

/** Locks the attempts and returns the ids of those that still have `status`. */
export async function lockAttemptsWithStatus(
  transaction: Transaction,
  attemptIds: string[],
  status: PaymentAttempt['status'],
): Promise<Set<string>> {
  const rows = await transaction
    .selectFrom('paymentAttempts')
    .select(['id', 'status'])
    .where('id', 'in', toIdList(attemptIds))
    .forUpdate()
    .execute();
  return new Set(rows.filter(row => row.status === status).map(row => row.id));
}

export function updateAttempts(
  transaction: Transaction,
  updates: AttemptUpdate[],
): Promise<void> {
  return updateRows(transaction, 'paymentAttempts', 'id', updates);
}

export async function abandonPendingAttempts(
  transaction: Transaction,
  orderIds: string[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('paymentAttempts')
    .set({ status: 'abandoned', dueAt: now })
    .where('orderId', 'in', toIdList(orderIds))
    .where('status', '=', 'pending')
    .execute();
}
