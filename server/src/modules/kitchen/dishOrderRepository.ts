import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { DB } from '../../database/tables';

/**
 * Selects a metro's orders of `dishIds`, or for null those without a dish, on `dates`.
 * The index and the join order are fixed, as in `selectMetroOrders`.
 */
export function selectDishOrders(
  database: Database,
  metroId: string,
  dishIds: string[] | null,
  dates: string[],
): SelectQueryBuilder<DB, 'orders', object> {
  const table = sql<DB['orders']>`orders`.as<'orders'>(
    sql`orders FORCE INDEX (dish_date)`,
  );
  const query = database
    .selectFrom(table)
    .modifyFront(sql`STRAIGHT_JOIN`)
    .where('orders.metroId', '=', metroId);
  if (dates.length === 0 || dishIds?.length === 0)
    return query.where(sql.lit(false));
  return query
    .where('orders.date', 'in', dates)
    .where(builder =>
      dishIds
        ? builder('orders.dishId', 'in', toIdList(dishIds))
        : builder('orders.dishId', 'is', null),
    );
}
