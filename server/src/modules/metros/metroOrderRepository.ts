import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { forceIndex } from '../../database/forceIndex';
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
  return database
    .selectFrom(forceIndex('orders', 'metro_date'))
    .modifyFront(sql`STRAIGHT_JOIN`)
    .where('orders.metroId', '=', metroId)
    .where('orders.date', 'in', dates);
}
