import { daysInWeek } from 'date-fns/constants';
import { memoize, range } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getWeekday } from '../../utils/time';
import type { FoodRestrictions } from '../catalog/findDishConflicts';
import { selectDishOrders } from '../orders/dishOrderRepository';
import type { OrderRecord } from '../orders/orderRepository';
import { holdsPortions } from '../orders/orderStates';

const ORDER_COLUMNS = [
  'orders.userId',
  'date',
  'state',
  'cutoffAt',
  'paymentStatus',
] as const;

type DishOrder = Pick<
  OrderRecord,
  'userId' | 'date' | 'state' | 'cutoffAt' | 'paymentStatus'
>;

/** Rows of one result share the `restrictions` object when its values are equal, so checks can be memoized. */
type WithRestrictions<Row> = Row & { restrictions: FoodRestrictions };

// JSON_OBJECT would build a document for each row.
const restrictionsJson =
  sql<string>`CONCAT('{"diets":', diets, ',"allergens":', allergens,
  ',"otherAllergies":', other_allergies, ',"dislikes":', dislikes, '}')`.as(
    'restrictions',
  );

function parseRestrictions<Row extends { restrictions: string }>(
  rows: Row[],
): WithRestrictions<Omit<Row, 'restrictions'>>[] {
  const parseJson = memoize(
    (json: string) => JSON.parse(json) as FoodRestrictions,
  );
  return rows.map(row => ({
    ...row,
    restrictions: parseJson(row.restrictions),
  }));
}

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

export function listDishOrders(
  database: Database,
  metroId: string,
  dishIds: string[],
  date: string,
): Promise<DishOrder[]> {
  return selectDishOrders(database, metroId, dishIds, [date])
    .select(ORDER_COLUMNS)
    .execute();
}

export async function listOrdersWithRestrictions(
  database: Database,
  metroId: string,
  dishId: string,
  dates: string[],
): Promise<WithRestrictions<DishOrder>[]> {
  const rows = await selectDishOrders(database, metroId, [dishId], dates)
    .innerJoin('preferences', 'preferences.userId', 'orders.userId')
    .select([...ORDER_COLUMNS, restrictionsJson])
    .execute();
  return parseRestrictions(rows);
}

export type Reservation = WithRestrictions<
  DishOrder & Pick<OrderRecord, 'id' | 'dishId' | 'quantity'>
>;

/** Lists the orders that hold portions of the dish on `date`. */
export async function listReservations(
  database: Database,
  metroId: string,
  dishId: string,
  date: string,
): Promise<Reservation[]> {
  const rows = await selectDishOrders(database, metroId, [dishId], [date])
    .innerJoin('preferences', 'preferences.userId', 'orders.userId')
    .select([
      ...ORDER_COLUMNS,
      'orders.id',
      'dishId',
      'quantity',
      restrictionsJson,
    ])
    .execute();
  return parseRestrictions(rows.filter(row => holdsPortions(row.state)));
}

/** Tests each element of `schedules.days`, which takes half the time of JSON_CONTAINS. */
function buildScheduledCondition(date: string): RawBuilder<boolean> {
  const conditions = range(daysInWeek).map(
    index => sql`JSON_EXTRACT(days, ${`$[${index}].weekday`}) = ${getWeekday(date)}
      AND JSON_UNQUOTE(JSON_EXTRACT(days, ${`$[${index}].addressId`})) = addresses.id`,
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Lists the customers whose schedule has a delivery in the metro on `date`. */
export async function listScheduledCustomers(
  database: Database,
  metroId: string,
  date: string,
): Promise<WithRestrictions<{ mealsPerDay: number }>[]> {
  const rows = await database
    .selectFrom('addresses')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin('schedules', 'schedules.userId', 'addresses.userId')
    .innerJoin('preferences', 'preferences.userId', 'addresses.userId')
    .select(['mealsPerDay', restrictionsJson])
    .where('metroId', '=', metroId)
    .where('startDate', '<=', date)
    .where(buildScheduledCondition(date))
    .where(
      sql<boolean>`(${date} BETWEEN pause_start_date AND COALESCE(pause_end_date, DATE(${date}))) IS NOT TRUE`,
    )
    .execute();
  return parseRestrictions(rows);
}
