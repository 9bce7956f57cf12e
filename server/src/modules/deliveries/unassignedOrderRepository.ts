import { PLANNED_STATES } from '@noonplate/contracts';
import { isEqual, uniqWith } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { OrderRecord } from '../orders/orderRepository';
import { IN_KITCHEN_STATES } from '../orders/orderStates';

export async function listOnDutyMetroIds(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('couriers')
    .select('metroId')
    .distinct()
    .where('isOnDuty', '=', true)
    .execute();
  return rows.map(row => row.metroId);
}

/** Grouping by both columns of the index allows a loose index scan, which reads one entry per group. */
export async function listUnstartedCutoffs(
  database: Database,
): Promise<Date[]> {
  const { rows } = await sql<{ cutoffAt: Date }>`
    SELECT state, cutoff_at FROM orders FORCE INDEX (state_cutoff)
    WHERE state IN (${IN_KITCHEN_STATES}) GROUP BY state, cutoff_at`.execute(
    database,
  );
  return uniqWith(
    rows.map(row => row.cutoffAt),
    isEqual,
  );
}

export async function hasPlannedOrder(
  database: Database,
  cutoffAt: Date,
): Promise<boolean> {
  const { rows } = await sql`
    SELECT id FROM orders FORCE INDEX (state_cutoff)
    WHERE state IN (${PLANNED_STATES}) AND cutoff_at = ${cutoffAt} LIMIT 1`.execute(
    database,
  );
  return rows.length > 0;
}

type UnassignedDay = Pick<OrderRecord, 'metroId' | 'date' | 'paymentStatus'>;

/** The index covers `candidates`, so only the rows of unassigned orders are read. */
export async function listUnassignedDays(
  database: Database,
  cutoffAt: Date,
): Promise<UnassignedDay[]> {
  const { rows } = await sql<UnassignedDay>`
    SELECT DISTINCT STRAIGHT_JOIN orders.metro_id, orders.date, orders.payment_status
    FROM orders candidates FORCE INDEX (state_cutoff)
    LEFT JOIN deliveries ON deliveries.order_id = candidates.id
    JOIN orders ON orders.id = candidates.id
    WHERE candidates.state IN (${IN_KITCHEN_STATES}) AND candidates.cutoff_at = ${cutoffAt}
      AND deliveries.order_id IS NULL`.execute(database);
  return rows;
}
