import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { DB } from '../../database/tables';
import { MENU_SKIP_REASONS } from './orderStates';

/**
 * Selects a metro's orders of `dishIds`, or for null those without a dish, on `dates`.
 * The index yields only ids, and the rows are read by primary key: MySQL 8.4 can omit a concurrently
 * updated row that it reads through a secondary index, and a recall must reach every order.
 */
export function selectDishOrders(
  database: Database,
  metroId: string,
  dishIds: string[] | null,
  dates: string[],
): SelectQueryBuilder<DB, 'orders', object> {
  if (dates.length === 0 || dishIds?.length === 0)
    return database.selectFrom('orders').where(sql.lit(false));
  const dishCondition = dishIds ? sql`IN ${toIdList(dishIds)}` : sql`IS NULL`;
  const orderIds = sql`
    SELECT id FROM orders FORCE INDEX (dish_date)
    WHERE dish_id ${dishCondition} AND metro_id = ${metroId} AND date IN (${dates})`;
  return database
    .selectFrom(
      sql<DB['orders']>`(
        SELECT orders.* FROM (${orderIds}) AS order_ids STRAIGHT_JOIN orders ON orders.id = order_ids.id)`.as(
        'orders',
      ),
    )
    .modifyFront(sql`STRAIGHT_JOIN`);
}

/** Lists the customers for whom no dish was available on one of `dates`. */
export async function listUserIdsWithoutMeal(
  database: Database,
  metroId: string,
  dates: string[],
): Promise<string[]> {
  const rows = await selectDishOrders(database, metroId, null, dates)
    .select('userId')
    .where('skipReason', 'in', MENU_SKIP_REASONS)
    .execute();
  return rows.map(row => row.userId);
}
