import type { DailyTotal, OrderState } from '@noonplate/contracts';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DailyTotals } from '../../../database/tables';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { selectMetroOrders } from '../../metros/metroOrderRepository';
import {
  type OrderCounts,
  selectOrderCounts,
} from '../dispatch/adminOrderRepository';
import {
  buildWindowJoinCondition,
  WINDOW_END,
} from '../dispatch/orderConditions';

const IS_PAID = sql<boolean>`orders.payment_status = 'paid'`;
const IS_DELIVERED = sql<boolean>`orders.state = 'delivered'`;
// A NULL key skips the lookup for an undelivered order.
const DELIVERED_ORDER_ID = sql<string>`IF(${IS_DELIVERED}, orders.id, NULL)`;

const ZERO_TOTALS = {
  orderCount: 0,
  revenueCents: 0,
  refundedCents: 0,
  failedCount: 0,
  deliveredCount: 0,
  onTimeCount: 0,
  ratingCount: 0,
  starSum: 0,
};

/** Returns one entry per date, in the order of `dates`. */
export async function computeDailyTotals(
  database: Database,
  metroId: string,
  dates: string[],
): Promise<DailyTotal[]> {
  if (dates.length === 0) return [];
  const totals = await selectMetroOrders(database, metroId, dates)
    .leftJoin('deliveries', join =>
      join.on('deliveries.orderId', '=', DELIVERED_ORDER_ID),
    )
    .leftJoin('addressRevisions', join =>
      join.on(buildWindowJoinCondition(IS_DELIVERED)),
    )
    .leftJoin('ratings', join =>
      join.on('ratings.orderId', '=', DELIVERED_ORDER_ID),
    )
    .select([
      'orders.date',
      sql<number>`SUM(${IS_PAID})`.as('orderCount'),
      sql<number>`SUM(IF(${IS_PAID}, quantity * unit_price_cents - refunded_cents, 0))`.as(
        'revenueCents',
      ),
      sql<number>`SUM(refunded_cents)`.as('refundedCents'),
      sql<number>`SUM(orders.state = 'failed')`.as('failedCount'),
      sql<number>`COUNT(delivered_at)`.as('deliveredCount'),
      sql<number>`COALESCE(SUM(delivered_at <= ${WINDOW_END}), 0)`.as(
        'onTimeCount',
      ),
      sql<number>`COUNT(stars)`.as('ratingCount'),
      sql<number>`COALESCE(SUM(stars), 0)`.as('starSum'),
    ])
    .where('paymentStatus', 'is not', null)
    .groupBy('orders.date')
    .execute();
  return dates.map(
    date =>
      totals.find(total => total.date === date) ?? { date, ...ZERO_TOTALS },
  );
}

export type StateGroup = OrderCounts & { state: OrderState; cutoffAt: Date };

export function countOrdersByState(
  database: Database,
  today: MetroDate,
  now: Date,
): Promise<StateGroup[]> {
  return selectOrderCounts(database, today, now)
    .select(['state', 'cutoffAt'])
    .groupBy(['state', 'cutoffAt'])
    .execute();
}

export function listStoredTotals(
  database: Database,
  metroId: string,
  dates: string[],
): Promise<Selectable<DailyTotals>[]> {
  return database
    .selectFrom('dailyTotals')
    .selectAll()
    .where('metroId', '=', metroId)
    .where('date', 'in', dates)
    .execute();
}

export async function storeDailyTotals(
  database: Database,
  totals: Insertable<DailyTotals>[],
): Promise<void> {
  await database.replaceInto('dailyTotals').values(totals).execute();
}
