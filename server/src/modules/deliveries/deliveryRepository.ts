import type { Selectable, Updateable } from 'kysely';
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

export function listUnfinishedOrders(
  database: Database,
  cutoffBefore: Date,
): Promise<{ id: string; date: string; timezone: string }[]> {
  return database
    .selectFrom('orders')
    .innerJoin('metros', 'metros.id', 'orders.metroId')
    .select(['orders.id', 'date', 'timezone'])
    .where('state', 'in', FULFILLMENT_STATES)
    .where('cutoffAt', '<', cutoffBefore)
    .execute();
}

export async function deleteDeliveries(
  transaction: Transaction,
  courierId: string,
  orderIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('deliveries')
    .where('orderId', 'in', toIdList(orderIds))
    .where('courierId', '=', courierId)
    .execute();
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
