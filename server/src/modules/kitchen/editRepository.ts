import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { getWeekday } from '../../utils/time';
import type { FoodRestrictions } from '../catalog/findDishConflicts';
import type { OrderRecord } from '../orders/orderRepository';

export type DishOrder = Pick<
  OrderRecord,
  'userId' | 'date' | 'state' | 'cutoffAt' | 'paymentStatus'
> &
  FoodRestrictions;

/** Lists the orders of these dishes in a date range, with their customers' restrictions. */
export function listDishOrders(
  database: Database,
  metroId: string,
  dishIds: string[],
  firstDate: string,
  lastDate: string,
): Promise<DishOrder[]> {
  return database
    .selectFrom('orders')
    .innerJoin('preferences', 'preferences.userId', 'orders.userId')
    .select([
      'orders.userId',
      'date',
      'state',
      'cutoffAt',
      'paymentStatus',
      'diets',
      'allergens',
      'otherAllergies',
      'dislikes',
    ])
    .where('metroId', '=', metroId)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .where('dishId', 'in', toIdList(dishIds))
    .execute();
}

export type ScheduledCustomer = FoodRestrictions & { mealsPerDay: number };

/** Lists the customers whose schedule has a delivery in the metro on `date`. */
export function listScheduledCustomers(
  database: Database,
  metroId: string,
  date: string,
): Promise<ScheduledCustomer[]> {
  return database
    .selectFrom('addresses')
    .innerJoin('schedules', 'schedules.userId', 'addresses.userId')
    .innerJoin('preferences', 'preferences.userId', 'addresses.userId')
    .select(['diets', 'allergens', 'otherAllergies', 'dislikes', 'mealsPerDay'])
    .where('metroId', '=', metroId)
    .where('startDate', '<=', date)
    .where(
      sql<boolean>`JSON_CONTAINS(days, JSON_OBJECT('weekday', ${getWeekday(date)}, 'addressId', CAST(addresses.id AS CHAR)))`,
    )
    .where(
      sql<boolean>`(${date} BETWEEN pause_start_date AND COALESCE(pause_end_date, DATE(${date}))) IS NOT TRUE`,
    )
    .execute();
}
