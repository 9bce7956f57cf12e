import {
  COMPLAINT_MAX_STARS,
  CUTOFF_LOCAL_TIME,
  PLANNED_STATES,
} from '@noonplate/contracts';
import { type RawBuilder, sql } from 'kysely';
import { FULFILLMENT_STATES } from '../../orders/orderStates';

// These expressions read `orders`, `deliveries` and `address_revisions`.

/**
 * Without `window_end_at`, the end comes from the address. `cutoff_at` is a fixed local time in the
 * address's zone, so an offset from it needs no time zone tables.
 */
export const WINDOW_END = sql<Date>`COALESCE(deliveries.window_end_at, orders.cutoff_at + INTERVAL
  (TIME_TO_SEC(JSON_VALUE(address_revisions.content, '$.windowEnd')) - TIME_TO_SEC(${CUTOFF_LOCAL_TIME})) SECOND)`;

/** Joins `address_revisions` only where `isNeeded` is true and `WINDOW_END` reads it. A NULL key skips the lookup. */
export function buildWindowJoinCondition(
  isNeeded: RawBuilder<boolean>,
): RawBuilder<boolean> {
  return sql<boolean>`address_revisions.id = IF(deliveries.window_end_at IS NULL AND ${isNeeded}, orders.address_revision_id, NULL)`;
}

export const IS_UNFINISHED = sql<boolean>`(orders.state IN (${FULFILLMENT_STATES}) AND orders.payment_status = 'paid')`;

export const IS_UNASSIGNED = sql<boolean>`(deliveries.order_id IS NULL AND ${IS_UNFINISHED})`;

// When few messages have an `order_id`, MySQL would otherwise scan `support_messages` once per order.
export const HAS_COMPLAINT = sql<boolean>`(
  EXISTS (SELECT 1 FROM ratings WHERE ratings.order_id = orders.id AND stars <= ${COMPLAINT_MAX_STARS})
  OR EXISTS (SELECT 1 FROM support_messages FORCE INDEX (order_id)
    WHERE support_messages.order_id = orders.id AND from_role = 'customer'))`;

/** Matches the unfinished orders past their cutoff, except those with a proof photo, which are at their address. */
export function buildStoppableCondition(now: Date): RawBuilder<boolean> {
  return sql<boolean>`((orders.state IN (${FULFILLMENT_STATES}) AND deliveries.proof_photo_key IS NULL)
    OR (orders.state IN (${PLANNED_STATES}) AND orders.cutoff_at <= TIMESTAMP ${now}))`;
}

/** Matches the paid, unfinished orders for which `isOrderLate` is true. */
export function buildLateCondition(now: Date): RawBuilder<boolean> {
  // A TIMESTAMP literal is parsed once, and a string once per row.
  const time = sql`TIMESTAMP ${now}`;
  return sql<boolean>`(${IS_UNFINISHED} AND ${WINDOW_END} < IF(deliveries.planned_at > ${time}, deliveries.planned_at, ${time}))`;
}
