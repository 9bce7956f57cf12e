import type { FailReason, OrderState } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { forceIndex } from '../../../database/forceIndex';
import type { DB } from '../../../database/tables';
import { shiftDate } from '../../../utils/time';
import { selectMetroOrders } from '../../metros/metroOrderRepository';
import { selectDishOrders } from '../../orders/dishOrderRepository';
import type { OrderRecord } from '../../orders/orderRepository';
import { IN_KITCHEN_STATES } from '../../orders/orderStates';

export interface DishDay {
  date: string;
  dishId: string;
}

export interface OrderTotals extends Pick<
  OrderRecord,
  'state' | 'paymentStatus'
> {
  dishId: string;
  orderCount: number;
  portionCount: number;
}

export type UnsentOrder = Pick<
  OrderRecord,
  'id' | 'state' | 'quantity' | 'unitPriceCents'
>;

const INACTIVE_STATES: OrderState[] = ['skipped', 'cancelled', 'failed'];

const KITCHEN_FAIL_REASONS: FailReason[] = [
  'allergen_conflict',
  'kitchen_shortage',
];

const windowStart = sql<string>`CAST(JSON_UNQUOTE(JSON_EXTRACT(address_revisions.content, '$.windowStart')) AS CHAR(5))`;

function joinAddressRevisions(
  orders: SelectQueryBuilder<DB, 'orders', object>,
): SelectQueryBuilder<DB, 'orders' | 'addressRevisions', object> {
  return orders.innerJoin('addressRevisions', join =>
    // The subquery runs only for an order without a snapshot.
    join.on(
      'addressRevisions.id',
      '=',
      sql<string>`COALESCE(orders.address_revision_id,
        (SELECT revision_id FROM addresses WHERE addresses.id = orders.address_id))`,
    ),
  );
}

/** Returns the earliest window start of the active orders, which must be paid unless `isForecast`. */
export async function findFirstWindowStart(
  database: Database,
  metroId: string,
  date: string,
  isForecast: boolean,
): Promise<string | null> {
  const { firstWindowStart } = await joinAddressRevisions(
    selectMetroOrders(database, metroId, [date]),
  )
    .select(sql<string | null>`MIN(${windowStart})`.as('firstWindowStart'))
    .where('orders.state', 'not in', INACTIVE_STATES)
    .$if(!isForecast, query => query.where('orders.paymentStatus', '=', 'paid'))
    .executeTakeFirstOrThrow();
  return firstWindowStart;
}

/** Aggregates the active orders by dish, state and payment status. */
export function listOrderTotals(
  database: Database,
  metroId: string,
  date: string,
): Promise<OrderTotals[]> {
  const groupColumns = [
    'orders.dishId',
    'orders.state',
    'orders.paymentStatus',
  ] as const;
  return selectMetroOrders(database, metroId, [date])
    .where('orders.state', 'not in', INACTIVE_STATES)
    .select(groupColumns)
    .select([
      sql<number>`COUNT(*)`.as('orderCount'),
      sql<number>`CAST(SUM(orders.quantity) AS SIGNED)`.as('portionCount'),
    ])
    .groupBy(groupColumns)
    .$narrowType<{ dishId: string }>()
    .execute();
}

/** Returns the paid orders that a recall or a shortage failed. Their labels may already be printed. */
export function listWithdrawnOrders(
  database: Database,
  metroId: string,
  date: string,
): Promise<{ id: string; dishId: string; failReason: FailReason | null }[]> {
  // Failed orders are few, so this index range is much smaller than the metro's day.
  return database
    .selectFrom(forceIndex('orders', 'state_cutoff'))
    .where('state', '=', 'failed')
    .where('cutoffAt', '>=', new Date(shiftDate(date, -1)))
    .where('cutoffAt', '<', new Date(shiftDate(date, 1)))
    .where('metroId', '=', metroId)
    .where('date', '=', date)
    .select(['id', 'dishId', 'failReason'])
    .where('paymentStatus', '=', 'paid')
    .where('failReason', 'in', KITCHEN_FAIL_REASONS)
    .$narrowType<{ dishId: string }>()
    .execute();
}

/** Returns a dish's paid orders that no courier has started, latest delivery window first. */
export function listUnsentOrders(
  database: Database,
  metroId: string,
  { date, dishId }: DishDay,
): Promise<UnsentOrder[]> {
  return joinAddressRevisions(
    selectDishOrders(database, metroId, [dishId], [date]),
  )
    .select([
      'orders.id',
      'orders.state',
      'orders.quantity',
      'orders.unitPriceCents',
    ])
    .where('orders.paymentStatus', '=', 'paid')
    .where('orders.state', 'in', IN_KITCHEN_STATES)
    .orderBy(windowStart, 'desc')
    .orderBy('orders.id', 'desc')
    .execute();
}
