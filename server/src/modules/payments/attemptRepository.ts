import { randomUUID } from 'node:crypto';
import type { Selectable, Updateable } from 'kysely';
import { insertRow, insertRows, updateRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { PaymentAttempts } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { leaseDueRows } from '../../database/workQueue';

export type AttemptRecord = Selectable<PaymentAttempts>;
/** The card attempt of an order. */
export type OrderAttempt = AttemptRecord & { orderId: string };
export type AttemptUpdate = [attemptId: string, Updateable<PaymentAttempts>];
export type NewPaymentAttempt = Pick<
  OrderAttempt,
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
      purpose: 'order',
      idempotencyKey: randomUUID(),
      status: 'pending',
      dueAt: now,
      createdAt: now,
    })),
  );
}

export function leaseAttempts(
  database: Database,
  filter: Partial<Pick<AttemptRecord, 'status' | 'purpose'>>,
  now: Date,
  limit: number,
): Promise<AttemptRecord[]> {
  return leaseDueRows(database, 'paymentAttempts', filter, now, limit);
}

export async function leaseOrderAttempts(
  database: Database,
  now: Date,
  limit: number,
): Promise<OrderAttempt[]> {
  return (await leaseAttempts(
    database,
    { status: 'pending', purpose: 'order' },
    now,
    limit,
  )) as OrderAttempt[];
}

/** Locks the attempts and returns the ids of those that still have `status`. */
export async function lockAttemptsWithStatus(
  transaction: Transaction,
  attemptIds: string[],
  status: OrderAttempt['status'],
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

export async function insertTopUpAttempt(
  transaction: Transaction,
  topUp: Pick<
    AttemptRecord,
    | 'userId'
    | 'requestKey'
    | 'providerToken'
    | 'amountCents'
    | 'dueAt'
    | 'createdAt'
  >,
): Promise<AttemptRecord> {
  const attempt = {
    ...topUp,
    purpose: 'top_up',
    status: 'pending',
    orderId: null,
    chargeId: null,
    idempotencyKey: randomUUID(),
  } as const;
  return {
    id: await insertRow(transaction, 'paymentAttempts', attempt),
    ...attempt,
  };
}

/** Returns the user's newest attempt that matches `filter`. */
export function findAttempt(
  database: Database,
  userId: string,
  filter: Partial<
    Pick<
      AttemptRecord,
      'id' | 'requestKey' | 'status' | 'purpose' | 'providerToken'
    >
  >,
): Promise<AttemptRecord | undefined> {
  return database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where(builder => builder.and({ userId, ...filter }))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}
