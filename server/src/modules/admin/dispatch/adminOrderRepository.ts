import type { AdminOrderQuery, Page } from '@noonplate/contracts';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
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
async function buildSearchMatches(
  database: Database,
  { metroId, date }: MetroDate,
  search: string,
): Promise<{ matches: RawBuilder<{ id: string }> }> {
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
  return {
    matches: sql`(
      SELECT id FROM orders WHERE id IN (${[0, ...codeIds]})
      UNION
      SELECT orders.id FROM users STRAIGHT_JOIN orders ON orders.user_id = users.id
      WHERE (users.name LIKE ${pattern} OR users.email LIKE ${pattern.toLowerCase()})
        AND orders.metro_id = ${metroId} AND orders.state <> 'skipped'
        AND orders.date > ${shiftDate(date, -SEARCH_DAY_COUNT)} AND orders.date <= ${date})`,
  };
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
    .$if(filter === 'unassigned', builder => builder.where(IS_UNASSIGNED))
    .$if(filter === 'late', builder => builder.where(buildLateCondition(now)))
    .orderBy('orders.date', 'desc')
    .orderBy('orders.id');
  if (!search?.trim())
    return readOffsetPage(
      query
        .where('orders.metroId', '=', today.metroId)
        .where('orders.date', '=', today.date),
      pageQuery,
    );
  const { matches } = await buildSearchMatches(database, today, search.trim());
  return readOffsetPage(
    query.innerJoin(matches.as('matches'), 'matches.id', 'orders.id'),
    pageQuery,
  );
}
