import type { CourierProgress } from '@noonplate/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { requireFound } from '../../../errors';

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
