import type { AdminOrderQuery, Page } from '@noonplate/contracts';
import { sumBy } from 'es-toolkit';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { toIdList } from '../../../database/idList';
import { readOffsetPage } from '../../../database/pagination';
import type { DB } from '../../../database/tables';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { selectMetroOrders } from '../../metros/metroOrderRepository';
import { FULFILLMENT_STATES } from '../../orders/orderStates';
import {
  type OrderView,
  selectOrderViews,
} from '../../orders/orderViewRepository';
import {
  buildLateCondition,
  buildStoppableCondition,
  buildWindowJoinCondition,
  HAS_COMPLAINT,
  IS_UNASSIGNED,
  IS_UNFINISHED,
} from './orderConditions';
import { searchOrderIds } from './orderSearchRepository';

export type OrderCounts = Record<
  'orderCount' | 'unassignedCount' | 'lateCount',
  number
>;

/** Counts the date's orders. The caller adds the grouping. */
export function selectOrderCounts(
  database: Database,
  { metroId, date }: MetroDate,
  now: Date,
): SelectQueryBuilder<DB, 'orders', OrderCounts> {
  return selectMetroOrders(database, metroId, [date])
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .leftJoin('addressRevisions', join =>
      join.on(buildWindowJoinCondition(IS_UNFINISHED)),
    )
    .select([
      sql<number>`COUNT(*)`.as('orderCount'),
      sql<number>`COALESCE(SUM(${IS_UNASSIGNED}), 0)`.as('unassignedCount'),
      sql<number>`COALESCE(SUM(${buildLateCondition(now)}), 0)`.as('lateCount'),
    ]);
}

export function countOrdersByCourier(
  database: Database,
  today: MetroDate,
  now: Date,
): Promise<
  (OrderCounts & {
    courierId: string | null;
    undeliveredCount: number;
    stoppableCount: number;
  })[]
> {
  return selectOrderCounts(database, today, now)
    .select([
      sql<string | null>`deliveries.courier_id`.as('courierId'),
      sql<number>`SUM(orders.state IN (${FULFILLMENT_STATES}))`.as(
        'undeliveredCount',
      ),
      sql<number>`SUM(${buildStoppableCondition(now)})`.as('stoppableCount'),
    ])
    .groupBy('courierId')
    .execute();
}

export function sumDelayedCounts(
  groups: OrderCounts[],
): Omit<OrderCounts, 'orderCount'> {
  return {
    unassignedCount: sumBy(groups, group => group.unassignedCount),
    lateCount: sumBy(groups, group => group.lateCount),
  };
}

export async function listStoppableOrderIds(
  database: Database,
  { metroId, date }: MetroDate,
  now: Date,
): Promise<string[]> {
  const rows = await selectMetroOrders(database, metroId, [date])
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .select('orders.id')
    .where(buildStoppableCondition(now))
    .orderBy('orders.id')
    .execute();
  return rows.map(row => row.id);
}

export function filterStoppableOrders(
  database: Database,
  orderIds: string[],
  now: Date,
): Promise<{ id: string; courierId: string | null }[]> {
  return database
    .selectFrom('orders')
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .select(['orders.id', 'deliveries.courierId'])
    .where('orders.id', 'in', toIdList(orderIds))
    .where(buildStoppableCondition(now))
    .execute();
}

export async function findOrderThreadId(
  database: Database,
  orderId: string,
): Promise<string | null> {
  const message = await database
    .selectFrom('supportMessages')
    .select('threadId')
    .where('orderId', '=', orderId)
    .where('fromRole', '=', 'customer')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return message?.threadId ?? null;
}

function filterOrderIds(
  database: Database,
  today: MetroDate,
  { date = today.date, filter, ...pageQuery }: AdminOrderQuery,
  now: Date,
): Promise<Page<{ id: string }>> {
  return readOffsetPage(
    selectMetroOrders(database, today.metroId, [date])
      .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
      .select('orders.id')
      .$if(filter === 'unassigned', query => query.where(IS_UNASSIGNED))
      .$if(filter === 'failed', query =>
        query.where('orders.state', '=', 'failed'),
      )
      .$if(filter === 'refunded', query => query.where('refundedCents', '>', 0))
      .$if(filter === 'complaint', query => query.where(HAS_COMPLAINT))
      .$if(filter === 'late', query =>
        query
          .leftJoin('addressRevisions', join =>
            join.on(buildWindowJoinCondition(IS_UNFINISHED)),
          )
          .where(buildLateCondition(now)),
      )
      .orderBy('orders.id'),
    pageQuery,
  );
}

/** Selects the page's ids first, so that only those orders are joined into views. */
export async function readOrderPage(
  database: Database,
  today: MetroDate,
  { search, ...query }: AdminOrderQuery,
  now: Date,
): Promise<
  Page<OrderView & { customerName: string; courierName: string | null }>
> {
  const { items, nextCursor } = await (search?.trim()
    ? searchOrderIds(database, today, search.trim(), query)
    : filterOrderIds(database, today, query, now));
  return {
    items: await selectOrderViews(database)
      .innerJoin('users', 'users.id', 'orders.userId')
      .leftJoin('users as courier', 'courier.id', 'deliveries.courierId')
      .select(['users.name as customerName', 'courier.name as courierName'])
      .where('orders.id', 'in', toIdList(items.map(({ id }) => id)))
      .orderBy('orders.date', 'desc')
      .orderBy('orders.id')
      .execute(),
    nextCursor,
  };
}
