import { uniqBy } from 'es-toolkit';
import { type Selectable, sql, type Updateable } from 'kysely';
import { updateRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { precompileQuery } from '../../database/precompiledQuery';
import type { Deliveries } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import {
  type OrderView,
  selectOrderViews,
} from '../orders/orderViewRepository';
import { resetDispatchCheck } from './dispatchCheckRepository';
import type { MetroDate } from './dispatchRepository';

type Assignment = Pick<
  Selectable<Deliveries>,
  'courierId' | 'stopNumber' | 'tripNumber' | 'plannedAt' | 'hasArrived'
>;
export type AssignedOrderView = OrderView & Assignment;

export function listRunOrders(
  database: Database,
  courierId: string,
  date: string,
): Promise<AssignedOrderView[]> {
  return selectOrderViews(database)
    .where('deliveries.courierId', '=', courierId)
    .where('deliveries.date', '=', date)
    .orderBy('deliveries.stopNumber')
    .orderBy('orders.id')
    .$narrowType<Assignment>()
    .execute();
}

export type RunStop = Pick<
  AssignedOrderView,
  'id' | 'date' | 'state' | 'stopNumber' | 'address' | 'dropOff'
>;

/** One row per order of the run, in route order, with only what positions and estimates need. */
export const selectRunStops = precompileQuery(
  (database, { courierId, date }: { courierId: string; date: string }) =>
    database
      .selectFrom('deliveries')
      .innerJoin('orders', 'orders.id', 'deliveries.orderId')
      .innerJoin('addresses', 'addresses.id', 'orders.addressId')
      .innerJoin(
        'addressRevisions',
        'addressRevisions.id',
        'orders.addressRevisionId',
      )
      .select([
        'orders.id',
        'orders.date',
        'state',
        'stopNumber',
        'content as address',
        'dropOff',
      ])
      .where('courierId', '=', courierId)
      .where('deliveries.date', '=', date)
      .orderBy('stopNumber'),
);

export async function hasOrderOutForDelivery(
  database: Database,
  courierId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('deliveries')
    .innerJoin('orders', 'orders.id', 'deliveries.orderId')
    .select('orders.id')
    .where('courierId', '=', courierId)
    .where('state', '=', 'out_for_delivery')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Lists the unfinished orders that precede the `date` of their metro in `currentDays`, which must not be empty. */
export async function listOverdueOrderIds(
  database: Database,
  currentDays: MetroDate[],
  cutoffBefore: Date,
  limit: number,
): Promise<string[]> {
  const conditions = currentDays.map(
    ({ metroId, date }) => sql`(metro_id = ${metroId} AND date < ${date})`,
  );
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM orders FORCE INDEX (state_cutoff)
    WHERE state IN (${FULFILLMENT_STATES}) AND cutoff_at < ${cutoffBefore} AND (${sql.join(conditions, sql` OR `)})
    LIMIT ${limit}`.execute(database);
  return rows.map(row => row.id);
}

/** Removes `orders` from the courier's run, and makes the next dispatch poll look for them. */
export async function deleteDeliveries(
  transaction: Transaction,
  courierId: string,
  orders: Pick<OrderView, 'id' | 'cutoffAt'>[],
): Promise<void> {
  await transaction
    .deleteFrom('deliveries')
    .where('orderId', 'in', toIdList(orders.map(order => order.id)))
    .where('courierId', '=', courierId)
    .execute();
  for (const { cutoffAt } of uniqBy(orders, order => order.cutoffAt.getTime()))
    await resetDispatchCheck(transaction, cutoffAt);
}

export function updateDeliveries(
  transaction: Transaction,
  updates: [orderId: string, Updateable<Deliveries>][],
): Promise<void> {
  return updateRows(transaction, 'deliveries', 'orderId', updates);
}

export function listProofPhotos(
  database: Database,
  userId: string,
): Promise<{ orderId: string; proofPhotoKey: string }[]> {
  return database
    .selectFrom('orders')
    .innerJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .select(['orderId', 'proofPhotoKey'])
    .where('userId', '=', userId)
    .where('proofPhotoKey', 'is not', null)
    .$narrowType<{ proofPhotoKey: string }>()
    .execute();
}
