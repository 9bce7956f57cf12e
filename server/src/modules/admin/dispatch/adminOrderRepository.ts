import type { AdminOrderQuery, Page, PageQuery } from '@noonplate/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { toIdList } from '../../../database/idList';
import { readOffsetPage } from '../../../database/pagination';
import { toContainsPattern } from '../../../database/search';
import { shiftDate } from '../../../utils/time';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { FULFILLMENT_STATES } from '../../orders/orderStates';
import {
  type OrderView,
  selectOrderViews,
} from '../../orders/orderViewRepository';
import { listOrderIdsWithCode } from '../../orders/toOrder';
import { buildLateCondition, IS_UNASSIGNED } from './orderConditions';

const SEARCH_DAY_COUNT = 14;

export function countDelayedOrders(
  database: Database,
  { metroId, date }: MetroDate,
  now: Date,
): Promise<{ unassignedCount: number; lateCount: number }> {
  return database
    .selectFrom('orders')
    .leftJoin(
      'addressRevisions',
      'addressRevisions.id',
      'orders.addressRevisionId',
    )
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .select([
      sql<number>`COALESCE(SUM(${IS_UNASSIGNED}), 0)`.as('unassignedCount'),
      sql<number>`COALESCE(SUM(${buildLateCondition(now)}), 0)`.as('lateCount'),
    ])
    .where('orders.metroId', '=', metroId)
    .where('orders.date', '=', date)
    .where('state', 'in', FULFILLMENT_STATES)
    .executeTakeFirstOrThrow();
}

/** A code matches in any metro and on any date. A customer matches with their recent meals in the metro. */
async function searchOrderIds(
  database: Database,
  { metroId, date }: MetroDate,
  search: string,
  pageQuery: PageQuery,
): Promise<Page<{ id: string }>> {
  const lastOrder = await database
    .selectFrom('orders')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const codeIds = listOrderIdsWithCode(
    search.replace(/^(order)?[\s#]*/i, '').toUpperCase(),
    Number(lastOrder?.id ?? 0),
  );
  const pattern = toContainsPattern(search);
  const matches = sql<{ id: string; date: string }>`(
    SELECT id, date FROM orders WHERE id IN (${[0, ...codeIds]})
    UNION
    SELECT orders.id, orders.date FROM users STRAIGHT_JOIN orders ON orders.user_id = users.id
    WHERE (users.name LIKE ${pattern} OR users.email LIKE ${pattern.toLowerCase()})
      AND orders.metro_id = ${metroId} AND orders.state <> 'skipped'
      AND orders.date > ${shiftDate(date, -SEARCH_DAY_COUNT)} AND orders.date <= ${date})`;
  return readOffsetPage(
    database
      .selectFrom(matches.as('matches'))
      .select('id')
      .orderBy('date', 'desc')
      .orderBy('id'),
    pageQuery,
  );
}

export async function readOrderPage(
  database: Database,
  today: MetroDate,
  { filter, search, ...pageQuery }: AdminOrderQuery,
  now: Date,
): Promise<Page<OrderView & { customerName: string }>> {
  const query = selectOrderViews(database)
    .innerJoin('users', 'users.id', 'orders.userId')
    .select('users.name as customerName')
    .orderBy('orders.date', 'desc')
    .orderBy('orders.id');
  if (search?.trim()) {
    const { items, nextCursor } = await searchOrderIds(
      database,
      today,
      search.trim(),
      pageQuery,
    );
    const ids = toIdList(items.map(({ id }) => id));
    return {
      items: await query.where('orders.id', 'in', ids).execute(),
      nextCursor,
    };
  }
  return readOffsetPage(
    query
      .where('orders.metroId', '=', today.metroId)
      .where('orders.date', '=', today.date)
      .$if(filter === 'unassigned', builder => builder.where(IS_UNASSIGNED))
      .$if(filter === 'late', builder =>
        builder.where(buildLateCondition(now)),
      ),
    pageQuery,
  );
}
