import { type Insertable, sql } from 'kysely';
import { insertRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import type { Deliveries } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { PLANNED_STATES } from '../orders/orderStates';
import {
  type OrderView,
  selectOrderViews,
} from '../orders/orderViewRepository';
import type { AttemptRecord } from '../payments/attemptRepository';

export interface MetroDate {
  metroId: string;
  date: string;
}

export interface DispatchCourier {
  userId: string;
  bagCapacity: number;
}

export interface DispatchOrder extends OrderView {
  /** When the order went out for delivery. It stays set after a delivery or a failure. */
  departedAt: Date | null;
}

/** Lists the metro days that have a paid, unassigned order and a courier on duty. */
export async function listDispatchableDays(
  database: Database,
): Promise<MetroDate[]> {
  const metros = await database
    .selectFrom('couriers')
    .select('metroId')
    .distinct()
    .where('isOnDuty', '=', true)
    .execute();
  if (metros.length === 0) return [];
  // `candidates` is covered by the state_cutoff index, so only the rows of unassigned orders are read.
  return database
    .selectFrom('orders as candidates')
    .leftJoin('deliveries', 'deliveries.orderId', 'candidates.id')
    .innerJoin('orders', 'orders.id', 'candidates.id')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .select(['orders.metroId', 'orders.date'])
    .distinct()
    .where('candidates.state', 'in', ['locked', 'preparing'])
    .where('deliveries.orderId', 'is', null)
    .where('orders.paymentStatus', '=', 'paid')
    .where(
      'orders.metroId',
      'in',
      metros.map(metro => metro.metroId),
    )
    .execute();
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

/** `courierId` limits the list to one run. */
export function listPaidOrders(
  database: Database,
  { metroId, date }: MetroDate,
  courierId?: string,
): Promise<DispatchOrder[]> {
  const views = selectOrderViews(database);
  return (courierId ? views.where('courierId', '=', courierId) : views)
    .select(builder =>
      builder
        .selectFrom('orderEvents')
        .select('occurredAt')
        .whereRef('orderEvents.orderId', '=', 'orders.id')
        .where('orderEvents.state', '=', 'out_for_delivery')
        .limit(1)
        .as('departedAt'),
    )
    .where('orders.metroId', '=', metroId)
    .where('orders.date', '=', date)
    .where(builder =>
      builder.or([
        builder('paymentStatus', '=', 'paid'),
        builder('deliveries.orderId', 'is not', null),
      ]),
    )
    .orderBy('orders.id')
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
