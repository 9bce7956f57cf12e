import type { FailReason, OrderState } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB } from '../../../database/tables';
import { listMenuDishIds } from '../../catalog/menuRepository';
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
  'state' | 'paymentStatus' | 'failReason'
> {
  dishId: string;
  failedOrderId: string | null;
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

/**
 * Aggregates the active orders by dish, state and payment status. Each paid order that a recall or a
 * shortage failed has its own row, since its labels may already be printed.
 */
export async function listOrderTotals(
  database: Database,
  metroId: string,
  date: string,
): Promise<OrderTotals[]> {
  const dishIds = await listMenuDishIds(database, metroId, date);
  const groupColumns = [
    'dishId',
    'state',
    'paymentStatus',
    'failReason',
  ] as const;
  return selectDishOrders(database, metroId, dishIds, [date])
    .where(builder =>
      builder('state', 'not in', INACTIVE_STATES).or(
        builder('failReason', 'in', KITCHEN_FAIL_REASONS).and(
          'paymentStatus',
          '=',
          'paid',
        ),
      ),
    )
    .select(groupColumns)
    .select([
      sql<string | null>`IF(state = 'failed', id, NULL)`.as('failedOrderId'),
      sql<number>`COUNT(*)`.as('orderCount'),
      sql<number>`CAST(SUM(quantity) AS SIGNED)`.as('portionCount'),
    ])
    .groupBy([...groupColumns, 'failedOrderId'])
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
