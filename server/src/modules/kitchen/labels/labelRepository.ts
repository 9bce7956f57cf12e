import type { Database } from '../../../database/connection';
import { listMenuDishIds } from '../../catalog/menuRepository';
import { selectDishOrders } from '../../orders/dishOrderRepository';

export interface LabelFilter {
  metroId: string;
  date: string;
  dishId?: string | undefined;
}

/** Returns the paid, active orders in packing order: by dish, trip, courier and stop, with unassigned orders last. */
export async function listLabelOrderIds(
  database: Database,
  { metroId, date, dishId }: LabelFilter,
): Promise<string[]> {
  const dishIds = dishId
    ? [dishId]
    : await listMenuDishIds(database, metroId, date);
  const rows = await selectDishOrders(database, metroId, dishIds, [date])
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .select('orders.id')
    .where('orders.paymentStatus', '=', 'paid')
    .where('orders.state', '!=', 'failed')
    .orderBy('orders.dishId')
    .orderBy(builder => builder('deliveries.courierId', 'is', null))
    .orderBy('deliveries.tripNumber')
    .orderBy('deliveries.courierId')
    .orderBy('deliveries.stopNumber')
    .orderBy('orders.id')
    .execute();
  return rows.map(row => row.id);
}
