import assert from 'node:assert';
import { cp } from 'node:fs/promises';
import { subHours } from 'date-fns';
import { groupBy } from 'es-toolkit';
import { createConnection, escapeId, type RowDataPacket } from 'mysql2/promise';
import {
  createTemporaryDatabaseUrl,
  dropDevDatabase,
  getPhotoDirectory,
  openDevDatabase,
} from '../../dev/server/devDatabase';
import { startDevServer } from '../../dev/server/startDevServer';
import { getConnectionOptions } from '../../server/src/database/connection';
import { START_TIME } from './testClock';

interface Column {
  tableName: string;
  name: string;
  isPrimaryKey: 0 | 1;
}

const SEED_TIME = subHours(START_TIME, 1);

export function startTestServer(databaseUrl: string) {
  return startDevServer({
    databaseUrl,
    port: 0,
    startTime: SEED_TIME,
    isSchedulerEnabled: false,
    seed: 'full',
  });
}

/** Global setup. Seeds once; workers copy the database at E2E_SEED_DATABASE_URL. */
export default async function seedDatabase() {
  const url = createTemporaryDatabaseUrl('e2e');
  try {
    await (await startTestServer(url)).close();
  } catch (error) {
    await dropDevDatabase(url);
    throw error;
  }
  process.env.E2E_SEED_DATABASE_URL = url;
  return () => dropDevDatabase(url);
}

/** Rewrites only the rows that differ from the seed's, which is several times faster than copying the table. */
function buildRestoreStatements(
  table: string,
  columns: Column[],
  seedName: string,
) {
  const isSameRow = columns
    .map(({ name, isPrimaryKey }) => {
      const column = escapeId(name);
      return isPrimaryKey
        ? `target.${column} = seed.${column}`
        : `CAST(target.${column} AS BINARY) <=> CAST(seed.${column} AS BINARY)`;
    })
    .join(' AND ');
  const keyColumn = columns.find(column => column.isPrimaryKey);
  assert(keyColumn, `table ${table} has no primary key`);
  const key = escapeId(keyColumn.name);
  const seedTable = `${seedName}.${table} AS seed`;
  return [
    `DELETE target FROM ${table} AS target LEFT JOIN ${seedTable} ON ${isSameRow} WHERE seed.${key} IS NULL`,
    `INSERT INTO ${table} SELECT seed.* FROM ${seedTable} LEFT JOIN ${table} AS target ON ${isSameRow} WHERE target.${key} IS NULL`,
  ];
}

/** Creates a worker's database. `restore` resets its rows, clock and photos to the seed. */
export async function createWorkerDatabase() {
  const seedUrl = String(process.env.E2E_SEED_DATABASE_URL);
  const seedName = escapeId(new URL(seedUrl).pathname.slice(1));
  const url = createTemporaryDatabaseUrl('e2e');
  await (await openDevDatabase(url)).destroy();

  const connection = await createConnection({
    ...getConnectionOptions(url),
    multipleStatements: true,
  });
  await connection.query('SET foreign_key_checks = 0');
  const [columns] = await connection.query<(Column & RowDataPacket)[]>(
    `SELECT table_name AS tableName, column_name AS name, column_key = 'PRI' AS isPrimaryKey
     FROM information_schema.columns WHERE table_schema = DATABASE()`,
  );
  const statements = Object.entries(
    groupBy(columns, column => column.tableName),
  ).flatMap(([tableName, tableColumns]) =>
    buildRestoreStatements(escapeId(tableName), tableColumns, seedName),
  );

  return {
    url,
    restore: async () => {
      await Promise.all([
        connection.query(
          [
            'BEGIN',
            ...statements,
            `UPDATE dev_settings SET clock_offset_ms = ${SEED_TIME.getTime() - Date.now()}`,
            'COMMIT',
          ].join(';'),
        ),
        cp(getPhotoDirectory(seedUrl), getPhotoDirectory(url), {
          recursive: true,
          force: false,
        }),
      ]);
    },
    drop: async () => {
      await connection.end();
      await dropDevDatabase(url);
    },
  };
}
