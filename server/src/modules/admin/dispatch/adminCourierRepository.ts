import type { CourierProgress } from '@noonplate/contracts';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { requireFound } from '../../../errors';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { IN_KITCHEN_STATES } from '../../orders/orderStates';

// Allows for packing an order that was assigned just before its planned time.
const PICKUP_GRACE_MINUTES = 10;
// Planned times do not follow a delayed run, whose courier still has to return to the kitchen.
const RETURN_GRACE_MINUTES = 30;

export interface ActiveCourier {
  id: string;
  name: string;
  timezone: string;
  metroId: string;
  isOnDuty: boolean;
  bagCapacity: number;
}

export async function getActiveCourier(
  database: Database,
  courierId: string,
): Promise<ActiveCourier> {
  return requireFound(
    await database
      .selectFrom('couriers')
      .innerJoin('users', 'users.id', 'couriers.userId')
      .select([
        'id',
        'name',
        'timezone',
        'couriers.metroId',
        'isOnDuty',
        'bagCapacity',
      ])
      .where('id', '=', courierId)
      .where('role', '=', 'courier')
      .where('users.deactivatedAt', 'is', null)
      .executeTakeFirst(),
    `courier ${courierId}`,
  );
}

export function listMetroCouriers(
  database: Database,
  metroId: string,
): Promise<
  Pick<CourierProgress, 'id' | 'name' | 'phone' | 'isInvited' | 'isOnDuty'>[]
> {
  return database
    .selectFrom('couriers')
    .innerJoin('users', 'users.id', 'couriers.userId')
    .select([
      'id',
      'name',
      'phone',
      'isOnDuty',
      sql<boolean>`password_hash IS NULL`.as('isInvited'),
    ])
    .where('couriers.metroId', '=', metroId)
    .where('role', '=', 'courier')
    .where('deactivatedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Lists the couriers with no order out and no recent delivery, whose next stop is past its planned time. */
export async function listOverduePickupCourierIds(
  database: Database,
  { metroId, date }: MetroDate,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('couriers')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin('deliveries', 'deliveries.courierId', 'couriers.userId')
    .innerJoin('orders', 'orders.id', 'deliveries.orderId')
    .select('couriers.userId')
    .where('couriers.metroId', '=', metroId)
    .where('deliveries.date', '=', date)
    .groupBy('couriers.userId')
    .having(
      sql<boolean>`SUM(state = 'out_for_delivery') = 0
        AND MIN(IF(state IN (${IN_KITCHEN_STATES}), planned_at, NULL)) <= ${subMinutes(now, PICKUP_GRACE_MINUTES)}
        AND COALESCE(MAX(delivered_at) <= ${subMinutes(now, RETURN_GRACE_MINUTES)}, TRUE)`,
    )
    .execute();
  return rows.map(row => row.userId);
}
