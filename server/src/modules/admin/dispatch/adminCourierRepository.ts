import type { CourierProgress } from '@noonplate/contracts';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { requireFound } from '../../../errors';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { FULFILLMENT_STATES } from '../../orders/orderStates';

// Allows for packing an order that was assigned just before its planned time.
const PICKUP_GRACE_MINUTES = 10;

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

/** Lists the couriers who have no order out, although their next stop is past its planned time. */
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
    .where('deliveredAt', 'is', null)
    .where('state', 'in', FULFILLMENT_STATES)
    .groupBy('couriers.userId')
    .having(sql`SUM(state = 'out_for_delivery')`, '=', 0)
    .having(
      ({ fn }) => fn.min('plannedAt'),
      '<=',
      subMinutes(now, PICKUP_GRACE_MINUTES),
    )
    .execute();
  return rows.map(row => row.userId);
}
