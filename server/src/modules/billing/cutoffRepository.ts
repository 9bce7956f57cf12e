import { uniq } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { OrderRecord } from '../orders/orderRepository';

/** Returns the menu entries that the kitchen has removed, among the dates and dishes of the non-empty `orders`. */
export function listRemovedMenuEntries(
  database: Database,
  orders: OrderRecord[],
): Promise<{ date: string; dishId: string }[]> {
  return database
    .selectFrom('menuDays')
    .select(['date', 'dishId'])
    .where('date', 'in', uniq(orders.map(order => order.date)))
    .where(
      'dishId',
      'in',
      toIdList(new Set(orders.flatMap(order => order.dishId ?? []))),
    )
    .where('isOffered', '=', false)
    .execute();
}
