import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/tables';

/**
 * Selects a metro's orders on `dates`, which must not be empty. The index and the join order are fixed,
 * because a plan that starts at `state_cutoff` or at a joined table reads the rows of every metro.
 */
export function selectMetroOrders(
  database: Database,
  metroId: string,
  dates: string[],
): SelectQueryBuilder<DB, 'orders', object> {
  const table = sql<DB['orders']>`orders`.as<'orders'>(
    sql`orders FORCE INDEX (metro_date)`,
  );
  return database
    .selectFrom(table)
    .modifyFront(sql`STRAIGHT_JOIN`)
    .where('orders.metroId', '=', metroId)
    .where('orders.date', 'in', dates);
}
