import { randomUUID } from 'node:crypto';
import type { Selectable, Updateable } from 'kysely';
import { insertRows, updateRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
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

export function updateRefunds(
  database: Database,
  updates: [refundId: string, Updateable<CardRefunds>][],
): Promise<void> {
  return updateRows(database, 'cardRefunds', 'id', updates);
}
