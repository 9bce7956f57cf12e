import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { insertRow } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { Metros } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';

export type MetroRecord = Selectable<Metros>;

export function insertMetro(
  database: Database,
  metro: Insertable<Metros>,
): Promise<string> {
  return insertRow(database, 'metros', metro);
}

/** A ZIP that another metro already serves stays with that metro. Returns the inserted count. */
export async function insertServiceZips(
  database: Database,
  metroId: string,
  zips: string[],
): Promise<number> {
  await database
    .deleteFrom('serviceZips')
    .where('zip', 'in', zips)
    .where('isActive', '=', false)
    .execute();
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('serviceZips')
    .ignore()
    .values(zips.map(zip => ({ zip, metroId })))
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

export async function getMetro(
  database: Database,
  metroId: string,
): Promise<MetroRecord> {
  const metro = await database
    .selectFrom('metros')
    .selectAll()
    .where('id', '=', metroId)
    .executeTakeFirst();
  return requireFound(metro, `metro ${metroId}`);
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

/** Blocks `lockMetro`, but not other callers of this function. */
export async function lockMetrosShared(
  transaction: Transaction,
  metroIds: string[],
): Promise<void> {
  // MariaDB has no FOR SHARE. Selecting only `id` could lock a secondary index instead of the rows.
  await sql`SELECT is_active FROM metros WHERE id IN ${toIdList(metroIds)} LOCK IN SHARE MODE`.execute(
    transaction,
  );
}

export async function updateMetro(
  database: Database,
  metroId: string,
  values: Updateable<Metros>,
): Promise<void> {
  await database
    .updateTable('metros')
    .set(values)
    .where('id', '=', metroId)
    .execute();
}

export async function listServiceZips(
  database: Database,
  metroId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('serviceZips')
    .select('zip')
    .where('metroId', '=', metroId)
    .where('isActive', '=', true)
    .orderBy('zip')
    .execute();
  return rows.map(row => row.zip);
}

/** Includes inactive metros, which keep their ZIPs. */
export async function getMetrosByZip(
  database: Database,
  zips: string[],
): Promise<Map<string, Pick<MetroRecord, 'id' | 'name'>>> {
  if (zips.length === 0) return new Map();
  const rows = await database
    .selectFrom('serviceZips')
    .innerJoin('metros', 'metros.id', 'serviceZips.metroId')
    .select(['zip', 'id', 'name'])
    .where('zip', 'in', zips)
    .where('serviceZips.isActive', '=', true)
    .execute();
  return new Map(rows.map(row => [row.zip, row]));
}

export async function deactivateServiceZips(
  database: Database,
  zips: string[],
): Promise<void> {
  await database
    .updateTable('serviceZips')
    .set({ isActive: false })
    .where('zip', 'in', zips)
    .execute();
}

export function listMetroRecords(database: Database): Promise<MetroRecord[]> {
  return database.selectFrom('metros').selectAll().orderBy('id').execute();
}

export function listMetroTimezones(
  database: Database,
): Promise<Pick<MetroRecord, 'id' | 'timezone'>[]> {
  return database.selectFrom('metros').select(['id', 'timezone']).execute();
}
