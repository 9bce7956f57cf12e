import type { Selectable } from 'kysely';
import { insertRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { LoyaltyOrders } from '../../database/tables';

export type LoyaltyOrder = Selectable<LoyaltyOrders>;

export function insertLoyaltyOrders(
  database: Database,
  orders: LoyaltyOrder[],
): Promise<void> {
  return insertRows(database, 'loyaltyOrders', orders);
}

export function listLoyaltyOrders(
  database: Database,
  userIds: string[],
): Promise<LoyaltyOrder[]> {
  return database
    .selectFrom('loyaltyOrders')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .orderBy('deliveredAt')
    .execute();
}

export async function deleteLoyaltyOrders(
  database: Database,
  orderIds: string[],
): Promise<void> {
  if (orderIds.length > 0)
    await database
      .deleteFrom('loyaltyOrders')
      .where('orderId', 'in', toIdList(orderIds))
      .execute();
}
