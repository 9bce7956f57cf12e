import { PLANNED_STATES } from '@noonplate/contracts';
import { sortBy, uniqBy } from 'es-toolkit';
import { type Selectable, sql } from 'kysely';
import { insertRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { ReminderScans } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

type ReminderScan = Selectable<ReminderScans>;

export interface ReminderOrder {
  id: string;
  userId: string;
  date: string;
  dishId: string;
  quantity: number;
  unitPriceCents: number;
}

/** The earliest cutoff after `now`, per planned state. One query per state reads one range of the index `state_cutoff`. */
export async function listNextCutoffs(
  database: Database,
  now: Date,
): Promise<Date[]> {
  const rows = await Promise.all(
    PLANNED_STATES.map(state =>
      database
        .selectFrom('orders')
        .select('cutoffAt')
        .where('state', '=', state)
        .where('cutoffAt', '>', now)
        .orderBy('cutoffAt')
        .limit(1)
        .execute(),
    ),
  );
  return rows.flat().map(row => row.cutoffAt);
}

/** Keeps an existing scan of `cutoffAt`. */
export async function insertScan(
  database: Database,
  cutoffAt: Date,
  dueAt: Date,
): Promise<void> {
  await database
    .insertInto('reminderScans')
    .ignore()
    .values({ cutoffAt, dueAt })
    .execute();
}

export function claimDueScan(
  transaction: Transaction,
  now: Date,
): Promise<ReminderScan | undefined> {
  return transaction
    .selectFrom('reminderScans')
    .selectAll()
    .where('cutoffAt', '>', now)
    .where('dueAt', '<=', now)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export async function updateScan(
  transaction: Transaction,
  { cutoffAt, ...values }: ReminderScan,
): Promise<void> {
  await transaction
    .updateTable('reminderScans')
    .set(values)
    .where('cutoffAt', '=', cutoffAt)
    .execute();
}

/** The first `limit` planned orders after the scan's cursor that have no reminder, in id order. */
export async function listUnremindedOrders(
  transaction: Transaction,
  { cutoffAt, lastOrderId }: ReminderScan,
  limit: number,
): Promise<ReminderOrder[]> {
  const orders: ReminderOrder[] = [];
  // One query per state reads one range of the index.
  for (const state of PLANNED_STATES) {
    const { rows } = await sql<ReminderOrder>`
      SELECT id, user_id, date, dish_id, quantity, unit_price_cents
      FROM orders FORCE INDEX (state_cutoff)
      LEFT JOIN order_reminders ON order_id = id
      WHERE state = ${state} AND orders.cutoff_at = ${cutoffAt} AND id > ${Number(lastOrderId)} AND order_id IS NULL
      ORDER BY id LIMIT ${limit}`.execute(transaction);
    orders.push(...rows);
  }
  // An order that is confirmed between the queries appears in both results.
  return sortBy(
    uniqBy(orders, order => order.id),
    [order => Number(order.id)],
  ).slice(0, limit);
}

export async function getDishNames(
  database: Database,
  dishIds: Set<string>,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('dishes')
    .innerJoin('dishRevisions', 'dishRevisions.id', 'dishes.revisionId')
    .select(['dishes.id', 'content'])
    .where('dishes.id', 'in', toIdList(dishIds))
    .execute();
  return new Map(rows.map(row => [row.id, row.content.name]));
}

export function insertReminders(
  transaction: Transaction,
  orders: ReminderOrder[],
  cutoffAt: Date,
): Promise<void> {
  return insertRows(
    transaction,
    'orderReminders',
    orders.map(order => ({ orderId: order.id, cutoffAt })),
  );
}

/** Returns the number of deleted reminder rows. */
export async function deleteReminders(
  database: Database,
  maxCutoffAt: Date,
  limit: number,
): Promise<number> {
  await database
    .deleteFrom('reminderScans')
    .where('cutoffAt', '<=', maxCutoffAt)
    .execute();
  const { numDeletedRows } = await database
    .deleteFrom('orderReminders')
    .where('cutoffAt', '<=', maxCutoffAt)
    .limit(limit)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
