import { LIMITS, type Page, type PageQuery } from '@noonplate/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { toIdList } from '../../../database/idList';
import { readOffsetPage } from '../../../database/pagination';
import { buildUserSearchCondition } from '../../../database/search';
import { listDates, shiftDate } from '../../../utils/time';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { selectMetroOrders } from '../../metros/metroOrderRepository';
import { listOrderIdsWithCode } from '../../orders/orderCodes';

const SEARCH_DAY_COUNT = 14;
// With this many matching users, a scan of the metro's orders fills a page sooner than a lookup per user.
const BROAD_SEARCH_USER_COUNT = 1000;

async function listCodeMatches(
  database: Database,
  search: string,
): Promise<string[]> {
  const lastOrder = await database
    .selectFrom('orders')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return listOrderIdsWithCode(
    search.replace(/^(order)?[\s#]*/i, '').toUpperCase(),
    Number(lastOrder?.id ?? 0),
  ).map(String);
}

/** Returns the first `limit` order ids, by descending date and then by id. */
async function listCustomerMatches(
  database: Database,
  today: MetroDate,
  search: string,
  limit: number,
): Promise<string[]> {
  const isMatch = buildUserSearchCondition(search);
  const users = await database
    .selectFrom('users')
    .select('id')
    .where(isMatch)
    .limit(BROAD_SEARCH_USER_COUNT)
    .execute();
  if (users.length === 0) return [];
  const firstDate = shiftDate(today.date, 1 - SEARCH_DAY_COUNT);
  const orderIds: string[] = [];
  for (const date of listDates(firstDate, SEARCH_DAY_COUNT).reverse()) {
    const query =
      users.length < BROAD_SEARCH_USER_COUNT
        ? database
            .selectFrom('users')
            .modifyFront(sql`STRAIGHT_JOIN`)
            .innerJoin('orders', 'orders.userId', 'users.id')
            .where('users.id', 'in', toIdList(users.map(user => user.id)))
            .where('orders.date', '=', date)
        : selectMetroOrders(database, today.metroId, [date])
            .innerJoin('users', 'users.id', 'orders.userId')
            .where(isMatch);
    const orders = await query
      .select('orders.id')
      .$if(date !== today.date, pastQuery =>
        pastQuery.where('state', '!=', 'skipped'),
      )
      .orderBy('orders.id')
      .limit(limit - orderIds.length)
      .execute();
    for (const { id } of orders) orderIds.push(id);
    if (orderIds.length === limit) break;
  }
  return orderIds;
}

/**
 * A code matches on any date, and a customer with today's order and their recent meals. Both match in any
 * metro, except that a text with BROAD_SEARCH_USER_COUNT matching users is limited to `today.metroId`.
 */
export async function searchOrderIds(
  database: Database,
  today: MetroDate,
  search: string,
  pageQuery: PageQuery,
): Promise<Page<{ id: string }>> {
  const { cursor = '0', limit = LIMITS.pageSize.default } = pageQuery;
  const orderIds = await Promise.all([
    listCodeMatches(database, search),
    listCustomerMatches(database, today, search, Number(cursor) + limit + 1),
  ]);
  return readOffsetPage(
    database
      .selectFrom('orders')
      .select('id')
      .where('id', 'in', toIdList(orderIds.flat()))
      .orderBy('date', 'desc')
      .orderBy('id'),
    pageQuery,
  );
}
