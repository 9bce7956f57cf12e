import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { CourierPings, Couriers } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

export type CourierPing = Selectable<CourierPings>;

export async function insertCourier(
  database: Database,
  courier: Insertable<Couriers>,
): Promise<void> {
  await database.insertInto('couriers').values(courier).execute();
}

/** These rows are the lock of a metro's dispatch. */
export async function lockOnDutyCourierIds(
  transaction: Transaction,
  metroId: string,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('couriers')
    .select('userId')
    .where('metroId', '=', metroId)
    .where('isOnDuty', '=', true)
    .forUpdate()
    .execute();
  return rows.map(row => row.userId);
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
