import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts';
import { type RawBuilder, sql } from 'kysely';
import { FULFILLMENT_STATES } from '../../orders/orderStates';

// These expressions read `orders`, `deliveries` and `address_revisions`.

/** `cutoff_at` is a fixed local time in the address's zone, so an offset from it needs no time zone tables. */
export const WINDOW_END = sql<Date>`(orders.cutoff_at + INTERVAL
  (TIME_TO_SEC(JSON_VALUE(address_revisions.content, '$.windowEnd')) - TIME_TO_SEC(${CUTOFF_LOCAL_TIME})) SECOND)`;

const IS_UNFINISHED = sql<boolean>`(orders.payment_status = 'paid' AND orders.state IN (${FULFILLMENT_STATES}))`;

export const IS_UNASSIGNED = sql<boolean>`(${IS_UNFINISHED} AND deliveries.order_id IS NULL)`;

/** Matches the paid, unfinished orders for which `isOrderLate` is true. */
export function buildLateCondition(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(${IS_UNFINISHED} AND ${WINDOW_END} < IF(deliveries.planned_at > ${now}, deliveries.planned_at, CAST(${now} AS DATETIME(3))))`;
}
