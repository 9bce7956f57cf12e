import type { Insertable, Selectable } from 'kysely';
import { insertRow } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import type { Metros } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

export type MetroRecord = Selectable<Metros>;

export function insertMetro(
  database: Database,
  metro: Insertable<Metros>,
): Promise<string> {
  return insertRow(database, 'metros', metro);
}

/** A ZIP that another metro already serves stays with that metro. */
export async function insertServiceZips(
  database: Database,
  metroId: string,
  zips: string[],
): Promise<void> {
  await database
    .insertInto('serviceZips')
    .ignore()
    .values(zips.map(zip => ({ zip, metroId })))
    .execute();
}

export function getMetro(
  database: Database,
  metroId: string,
): Promise<MetroRecord> {
  return database
    .selectFrom('metros')
    .selectAll()
    .where('id', '=', metroId)
    .executeTakeFirstOrThrow();
}

export function findServingMetro(
  database: Database,
  zip: string,
): Promise<MetroRecord | undefined> {
  return database
    .selectFrom('serviceZips')
    .innerJoin('metros', 'metros.id', 'serviceZips.metroId')
    .selectAll('metros')
    .where('zip', '=', zip)
    .where('serviceZips.isActive', '=', true)
    .where('metros.isActive', '=', true)
    .executeTakeFirst();
}

/** Serializes the edits of a metro and of its dishes and menus. */
export async function lockMetro(
  transaction: Transaction,
  metroId: string,
): Promise<void> {
  await transaction
    .selectFrom('metros')
    .select('id')
    .where('id', '=', metroId)
    .forUpdate()
    .execute();
}
