import { sql } from 'kysely';
import { runWithoutForeignKeys } from '../../../../dev/server/devDatabase';
import type { Database } from '../../../src/database/connection';

/** Copies every table to a temporary table, so `connection` must be a single connection. */
export async function createTableSnapshot(
  connection: Database,
  tableNames: string[],
) {
  const getCopy = (name: string) => sql.table(`snapshot_${name}`);
  const checksumQuery =
    sql`CHECKSUM TABLE ${sql.join(tableNames.map(sql.table))}`.compile(
      connection,
    );
  const readChecksums = async () =>
    (await connection.executeQuery(checksumQuery)).rows.map(row =>
      JSON.stringify(row),
    );

  for (const name of tableNames)
    await sql`CREATE TEMPORARY TABLE ${getCopy(name)} SELECT * FROM ${sql.table(name)}`.execute(
      connection,
    );
  const initialChecksums = await readChecksums();

  async function listChangedTables() {
    const checksums = await readChecksums();
    return tableNames.filter(
      (_, index) => checksums[index] !== initialChecksums[index],
    );
  }

  async function restoreTables(names: string[]) {
    if (names.length === 0) return;
    await runWithoutForeignKeys(connection, async transaction => {
      for (const name of names) {
        await sql`DELETE FROM ${sql.table(name)}`.execute(transaction);
        await sql`INSERT INTO ${sql.table(name)} SELECT * FROM ${getCopy(name)}`.execute(
          transaction,
        );
      }
    });
  }

  return { listChangedTables, restoreTables };
}
