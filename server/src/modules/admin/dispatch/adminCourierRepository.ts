import type { CourierProgress } from '@noonplate/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { requireFound } from '../../../errors';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { buildLateCondition } from './orderConditions';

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
      .where('users.deactivatedAt', 'is', null)
      .executeTakeFirst(),
    `courier ${courierId}`,
  );
}

export function listCourierProgress(
  database: Database,
  { metroId, date }: MetroDate,
  now: Date,
): Promise<CourierProgress[]> {
  return database
    .selectFrom('couriers')
    .innerJoin('users', 'users.id', 'couriers.userId')
    .leftJoin('deliveries', join =>
      join
        .onRef('deliveries.courierId', '=', 'users.id')
        .on('deliveries.date', '=', date),
    )
    .leftJoin('orders', 'orders.id', 'deliveries.orderId')
    .leftJoin(
      'addressRevisions',
      'addressRevisions.id',
      'orders.addressRevisionId',
    )
    .select([
      'users.id',
      'users.name',
      'isOnDuty',
      sql<number>`COUNT(orders.id)`.as('orderCount'),
      sql<number>`COALESCE(SUM(orders.state IN ('delivered', 'failed')), 0)`.as(
        'finishedCount',
      ),
      sql<number>`COALESCE(SUM(${buildLateCondition(now)}), 0)`.as('lateCount'),
    ])
    .where('couriers.metroId', '=', metroId)
    .where('users.deactivatedAt', 'is', null)
    .groupBy(['users.id', 'users.name', 'isOnDuty'])
    .orderBy('users.name')
    .orderBy('users.id')
    .execute();
}
