import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { getWeekday } from '../../utils/time';
import type { FoodRestrictions } from '../catalog/findDishConflicts';
import { selectMetroOrders } from '../metros/metroOrderRepository';
import type { OrderRecord } from '../orders/orderRepository';

export type DishOrder = Pick<
  OrderRecord,
  'userId' | 'date' | 'state' | 'cutoffAt' | 'paymentStatus'
> &
  FoodRestrictions;

/** Lists the dates in a range whose menu has or had the dish. No other date has an order of it. */
export async function listDishDates(
  database: Database,
  dishId: string,
  firstDate: string,
  lastDate: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('menuDays')
    .select('date')
    .where('dishId', '=', dishId)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .execute();
  return rows.map(row => row.date);
}

/** Reads, in one pass over `dates`, the orders of `dishIds` and the customers for whom no dish was available. */
export async function readEditScope(
  database: Database,
  metroId: string,
  dishIds: string[],
  dates: string[],
): Promise<{ orders: DishOrder[]; userIdsWithoutMeal: string[] }> {
  if (dates.length === 0) return { orders: [], userIdsWithoutMeal: [] };
  const hasDish = sql<boolean | null>`dish_id IN ${toIdList(dishIds)}`;
  const isWithoutMeal = sql<
    boolean | null
  >`skip_reason IN ('no_safe_meal', 'sold_out')`;
  const rows = await selectMetroOrders(database, metroId, dates)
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
      hasDish.as('hasDish'),
      isWithoutMeal.as('isWithoutMeal'),
    ])
    .where(sql<boolean>`(${hasDish} OR ${isWithoutMeal})`)
    .execute();
  return {
    orders: rows.filter(row => row.hasDish),
    userIdsWithoutMeal: rows
      .filter(row => row.isWithoutMeal)
      .map(row => row.userId),
  };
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
    .modifyFront(sql`STRAIGHT_JOIN`)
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
