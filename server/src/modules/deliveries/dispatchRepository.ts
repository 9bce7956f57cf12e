import { PLANNED_STATES } from '@noonplate/contracts';
import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import { insertRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { DB, Deliveries } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { IN_KITCHEN_STATES } from '../orders/orderStates';
import type { OrderView } from '../orders/orderViewRepository';
import type { AttemptRecord } from '../payments/attemptRepository';

export interface MetroDate {
  metroId: string;
  date: string;
}

export interface DispatchCourier {
  userId: string;
  bagCapacity: number;
}

export interface DispatchOrder extends Pick<
  OrderView,
  | 'id'
  | 'date'
  | 'state'
  | 'quantity'
  | 'address'
  | 'dropOff'
  | 'courierId'
  | 'tripNumber'
  | 'stopNumber'
  | 'plannedAt'
  | 'deliveredAt'
> {
  /** When the order went out for delivery. It stays set after a delivery or a failure. */
  departedAt: Date | null;
}

export async function hasOrderAwaitingLock(
  database: Database,
  { metroId, date }: MetroDate,
  now: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('orders')
    .select('id')
    .where('metroId', '=', metroId)
    .where('date', '=', date)
    .where('state', 'in', PLANNED_STATES)
    .where('cutoffAt', '<=', now)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns a pending attempt that was never leased, or else the last one due of those created after `createdAfter`. */
export function findPendingAttempt(
  database: Database,
  { metroId, date }: MetroDate,
  createdAfter: Date,
): Promise<AttemptRecord | undefined> {
  const isUnsent = sql<boolean>`attempts.due_at = attempts.created_at`;
  return database
    .selectFrom('paymentAttempts as attempts')
    .innerJoin('orders', 'orders.id', 'attempts.orderId')
    .selectAll('attempts')
    .where('attempts.status', '=', 'pending')
    .where('orders.metroId', '=', metroId)
    .where('orders.date', '=', date)
    .where(builder =>
      builder.or([isUnsent, builder('attempts.createdAt', '>', createdAfter)]),
    )
    .orderBy(isUnsent, 'desc')
    .orderBy('attempts.dueAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function selectDispatchOrders(
  database: Database,
): SelectQueryBuilder<DB, 'orders' | 'deliveries', DispatchOrder> {
  return database
    .selectFrom('orders')
    .innerJoin('addresses', 'addresses.id', 'orders.addressId')
    .innerJoin(
      'addressRevisions',
      'addressRevisions.id',
      'orders.addressRevisionId',
    )
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .select([
      'orders.id',
      'orders.date',
      'state',
      'quantity',
      'content as address',
      'dropOff',
      'courierId',
      'tripNumber',
      'stopNumber',
      'plannedAt',
      'deliveredAt',
      // The condition skips the lookup for an order that cannot have the event.
      sql<Date | null>`IF(state IN (${IN_KITCHEN_STATES}), NULL, (
        SELECT occurred_at FROM order_events
        WHERE order_events.order_id = orders.id AND order_events.state = 'out_for_delivery' LIMIT 1))`.as(
        'departedAt',
      ),
    ])
    .orderBy('orders.id');
}

/** Also lists the assigned orders whose payment status has changed since. */
export function listPaidOrders(
  database: Database,
  { metroId, date }: MetroDate,
): Promise<DispatchOrder[]> {
  return selectDispatchOrders(database)
    .where('orders.metroId', '=', metroId)
    .where('orders.date', '=', date)
    .where(builder =>
      builder.or([
        builder('paymentStatus', '=', 'paid'),
        builder('deliveries.orderId', 'is not', null),
      ]),
    )
    .execute();
}

export function listAssignedOrders(
  database: Database,
  courierIds: string[],
  { metroId, date }: MetroDate,
): Promise<DispatchOrder[]> {
  return selectDispatchOrders(database)
    .where('courierId', 'in', toIdList(courierIds))
    .where('deliveries.date', '=', date)
    .where('orders.metroId', '=', metroId)
    .execute();
}

export function listDispatchOrders(
  database: Database,
  orderIds: string[],
): Promise<DispatchOrder[]> {
  return selectDispatchOrders(database)
    .where('orders.id', 'in', toIdList(orderIds))
    .execute();
}

export function listOnDutyCouriers(
  database: Database,
  metroId: string,
): Promise<DispatchCourier[]> {
  return database
    .selectFrom('couriers')
    .select(['userId', 'bagCapacity'])
    .where('metroId', '=', metroId)
    .where('isOnDuty', '=', true)
    .orderBy('userId')
    .execute();
}

/** These rows are the lock of a metro's dispatch. */
export async function lockMetroCouriers(
  transaction: Transaction,
  metroId: string,
): Promise<void> {
  await transaction
    .selectFrom('couriers')
    .selectAll()
    .where('metroId', '=', metroId)
    .forUpdate()
    .execute();
}

export function insertDeliveries(
  transaction: Transaction,
  deliveries: Insertable<Deliveries>[],
): Promise<void> {
  return insertRows(transaction, 'deliveries', deliveries);
}
