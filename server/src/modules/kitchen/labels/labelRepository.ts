import { LIMITS } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB } from '../../../database/tables';
import { selectMetroOrders } from '../../metros/metroOrderRepository';
import { selectDishOrders } from '../dishOrderRepository';

export interface LabelFilter {
  metroId: string;
  date: string;
  dishId?: string | undefined;
}

interface LabelOrder {
  id: string;
  dishId: string;
  quantity: number;
  partNumber: number;
}

/**
 * Selects the paid, active orders, each with its part number within its dish. Parts are ranges of order ids that
 * count unpaid and failed orders too, so no later payment, failure or dispatch moves an order to another part.
 */
function selectLabelOrders(
  database: Database,
  { metroId, date, dishId }: LabelFilter,
): SelectQueryBuilder<DB & { labelOrders: LabelOrder }, 'labelOrders', object> {
  const orders = dishId
    ? selectDishOrders(database, metroId, [dishId], [date])
    : selectMetroOrders(database, metroId, [date]);
  const labelOrders = orders
    .where('state', 'not in', ['skipped', 'cancelled'])
    .select([
      'id',
      'dishId',
      'quantity',
      sql`payment_status = 'paid' AND state <> 'failed'`.as('hasLabel'),
      sql`1 + (ROW_NUMBER() OVER (PARTITION BY dish_id ORDER BY id) - 1) DIV ${LIMITS.labelPartOrderCount}`.as(
        'partNumber',
      ),
    ])
    .$castTo<LabelOrder>();
  return database
    .selectFrom(labelOrders.as('labelOrders'))
    .where(sql<boolean>`has_label`);
}

/** Counts the labels of each part that has any. */
export function listPartTotals(
  database: Database,
  filter: LabelFilter,
): Promise<{ dishId: string; partNumber: number; labelCount: number }[]> {
  return selectLabelOrders(database, filter)
    .select([
      'dishId',
      'partNumber',
      sql<number>`CAST(SUM(quantity) AS SIGNED)`.as('labelCount'),
    ])
    .groupBy(['dishId', 'partNumber'])
    .execute();
}

/** Returns the orders in packing order: by dish, trip, courier and stop, with unassigned orders last. */
export async function listLabelOrderIds(
  database: Database,
  filter: LabelFilter,
  partNumber: number | undefined,
): Promise<string[]> {
  const query = selectLabelOrders(database, filter)
    .leftJoin('deliveries', 'deliveries.orderId', 'labelOrders.id')
    .select('labelOrders.id')
    .orderBy('labelOrders.dishId')
    .orderBy(builder => builder('deliveries.courierId', 'is', null))
    .orderBy('deliveries.tripNumber')
    .orderBy('deliveries.courierId')
    .orderBy('deliveries.stopNumber')
    .orderBy('labelOrders.id');
  const rows = await (
    partNumber ? query.where('partNumber', '=', partNumber) : query
  ).execute();
  return rows.map(row => row.id);
}
