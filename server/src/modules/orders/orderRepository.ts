import type { DeliveryAddress, OrderState } from '@noonplate/contracts';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { sql } from 'kysely';
import { insertRows, updateRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { OrderEvents, Orders } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

export type OrderRecord = Selectable<Orders>;
export type NewOrder = Insertable<Orders>;
export type OrderPatch = Omit<
  Updateable<Orders>,
  'id' | 'userId' | 'date' | 'createdAt'
>;

export function getSubtotalCents(
  order: Pick<OrderRecord, 'quantity' | 'unitPriceCents'>,
): number {
  return order.quantity * order.unitPriceCents;
}

export function findCustomerOrder(
  database: Database,
  userId: string,
  orderId: string,
): Promise<OrderRecord | undefined> {
  return database
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function lockCustomerOrderBy(
  transaction: Transaction,
  userId: string,
  column: 'id' | 'date',
  value: string,
): Promise<OrderRecord | undefined> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where(column, '=', value)
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

export function lockOrders(
  transaction: Transaction,
  orderIds: string[],
): Promise<OrderRecord[]> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where('id', 'in', toIdList(orderIds))
    .forUpdate()
    .execute();
}

/** Claims along the index without ORDER BY: a filesort would lock every due row. */
export async function claimOrdersPastCutoff(
  transaction: Transaction,
  states: readonly OrderState[],
  cutoffAt: Date,
  limit: number,
): Promise<OrderRecord[]> {
  const { rows } = await sql<OrderRecord>`
    SELECT * FROM orders FORCE INDEX (state_cutoff) WHERE state IN (${states}) AND cutoff_at <= ${cutoffAt}
    LIMIT ${limit} FOR UPDATE SKIP LOCKED`.execute(transaction);
  return rows;
}

type OrderSummary = Pick<OrderRecord, 'userId' | 'date' | 'dishId' | 'state'>;

export function listOrderSummaries(
  database: Database,
  userIds: string[],
  firstDate: string,
): Promise<OrderSummary[]> {
  return database
    .selectFrom('orders')
    .select(['userId', 'date', 'dishId', 'state'])
    .where('userId', 'in', toIdList(userIds))
    .where('date', '>=', firstDate)
    .execute();
}

export function insertOrderRows(
  transaction: Transaction,
  orders: NewOrder[],
): Promise<void> {
  return insertRows(transaction, 'orders', orders);
}

export function updateOrderRows(
  transaction: Transaction,
  patches: [orderId: string, OrderPatch][],
): Promise<void> {
  return updateRows(transaction, 'orders', 'id', patches);
}

export async function deleteOrderRow(
  transaction: Transaction,
  orderId: string,
): Promise<void> {
  await transaction.deleteFrom('orders').where('id', '=', orderId).execute();
}

export function insertOrderEvents(
  transaction: Transaction,
  events: Insertable<OrderEvents>[],
): Promise<void> {
  return insertRows(transaction, 'orderEvents', events);
}

export function listOrderEvents(
  database: Database,
  orderId: string,
): Promise<Selectable<OrderEvents>[]> {
  return database
    .selectFrom('orderEvents')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('id')
    .execute();
}

export function lockOrdersFromDate(
  transaction: Transaction,
  userIds: string[],
  firstDate: string,
): Promise<OrderRecord[]> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .where('date', '>=', firstDate)
    .forUpdate()
    .execute();
}

/** Pins an address's revision on the orders past their cutoff that the cutoff job has not locked. */
export async function pinAddressRevision(
  transaction: Transaction,
  address: { id: string; userId: string; revisionId: string },
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('orders')
    .set({ addressRevisionId: address.revisionId })
    .where('userId', '=', address.userId)
    .where('addressId', '=', address.id)
    .where('addressRevisionId', 'is', null)
    .where('cutoffAt', '<=', now)
    .execute();
}

/** Returns the address revision that each order shows. */
export function listOrderAddresses(
  database: Database,
  orderIds: string[],
): Promise<
  {
    orderId: string;
    revisionId: string;
    isServed: boolean;
    content: DeliveryAddress;
  }[]
> {
  return database
    .selectFrom('orders')
    .innerJoin('addresses', 'addresses.id', 'orders.addressId')
    .innerJoin('addressRevisions', join =>
      join.on('addressRevisions.id', '=', builder =>
        builder.fn.coalesce('orders.addressRevisionId', 'addresses.revisionId'),
      ),
    )
    .select([
      'orders.id as orderId',
      'addressRevisions.id as revisionId',
      'isServed',
      'content',
    ])
    .where('orders.id', 'in', toIdList(orderIds))
    .execute();
}

/** For each order, returns the fail reason of its customer's previous order that reached payment. */
export function listPreviousFailReasons(
  database: Database,
  orderIds: string[],
): Promise<Pick<OrderRecord, 'userId' | 'failReason'>[]> {
  return database
    .selectFrom('orders')
    .select(builder => [
      'userId',
      builder
        .selectFrom('orders as previous')
        .select('previous.failReason')
        .whereRef('previous.userId', '=', 'orders.userId')
        .whereRef('previous.date', '<', 'orders.date')
        .where('previous.paymentStatus', 'is not', null)
        .orderBy('previous.date', 'desc')
        .limit(1)
        .as('failReason'),
    ])
    .where('id', 'in', toIdList(orderIds))
    .execute();
}
