import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { CourierPings, Couriers } from '../../database/tables';

type CourierPing = Selectable<CourierPings>;

export async function insertCourier(
  database: Database,
  courier: Insertable<Couriers>,
): Promise<void> {
  await database.insertInto('couriers').values(courier).execute();
}

export async function insertPing(
  database: Database,
  ping: CourierPing,
): Promise<void> {
  await database
    .insertInto('courierPings')
    .values(ping)
    .onDuplicateKeyUpdate(ping)
    .execute();
}

export function findLatestPing(
  database: Database,
  courierId: string,
  since: Date,
): Promise<CourierPing | undefined> {
  return database
    .selectFrom('courierPings')
    .selectAll()
    .where('courierId', '=', courierId)
    .where('capturedAt', '>=', since)
    .orderBy('capturedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function isCourierOnDuty(
  database: Database,
  courierId: string,
): Promise<boolean> {
  const courier = await database
    .selectFrom('couriers')
    .select('isOnDuty')
    .where('userId', '=', courierId)
    .executeTakeFirst();
  return courier?.isOnDuty ?? false;
}

export async function updateCourier(
  database: Database,
  courierId: string,
  values: Updateable<Couriers>,
): Promise<void> {
  await database
    .updateTable('couriers')
    .set(values)
    .where('userId', '=', courierId)
    .execute();
}
