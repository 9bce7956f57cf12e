import type { FailReason, OrderState } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB } from '../../../database/tables';
import { selectMetroOrders } from '../../metros/metroOrderRepository';
import type { OrderRecord } from '../../orders/orderRepository';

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

/** States of an order whose meal is still in the kitchen. */
export const UNSENT_STATES: readonly OrderState[] = ['locked', 'preparing'];

const INACTIVE_STATES: OrderState[] = ['skipped', 'cancelled', 'failed'];

const KITCHEN_FAIL_REASONS: FailReason[] = [
  'allergen_conflict',
  'kitchen_shortage',
];

const windowStart = sql<string>`CAST(JSON_UNQUOTE(JSON_EXTRACT(address_revisions.content, '$.windowStart')) AS CHAR(5))`;

function selectOrdersWithAddress(
  database: Database,
  metroId: string,
  date: string,
): SelectQueryBuilder<DB, 'orders' | 'addresses' | 'addressRevisions', object> {
  return selectMetroOrders(database, metroId, [date])
    .innerJoin('addresses', 'addresses.id', 'orders.addressId')
    .innerJoin('addressRevisions', join =>
      join.on('addressRevisions.id', '=', builder =>
        builder.fn.coalesce('orders.addressRevisionId', 'addresses.revisionId'),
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
  const { firstWindowStart } = await selectOrdersWithAddress(
    database,
    metroId,
    date,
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
  return selectMetroOrders(database, metroId, [date])
    .select(['id', 'dishId', 'failReason'])
    .where('paymentStatus', '=', 'paid')
    .where('failReason', 'in', KITCHEN_FAIL_REASONS)
    .$narrowType<{ dishId: string }>()
    .execute();
}

/** Returns a dish's paid orders in `UNSENT_STATES`, latest delivery window first. */
export function listUnsentOrders(
  database: Database,
  metroId: string,
  { date, dishId }: DishDay,
): Promise<UnsentOrder[]> {
  return selectOrdersWithAddress(database, metroId, date)
    .select([
      'orders.id',
      'orders.state',
      'orders.quantity',
      'orders.unitPriceCents',
    ])
    .where('orders.dishId', '=', dishId)
    .where('orders.paymentStatus', '=', 'paid')
    .where('orders.state', 'in', UNSENT_STATES)
    .orderBy(windowStart, 'desc')
    .orderBy('orders.id', 'desc')
    .execute();
}
