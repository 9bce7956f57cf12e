import { cp } from 'node:fs/promises';
import { subHours } from 'date-fns';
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
  const [tables] = await connection.query<RowDataPacket[]>(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  );
  const statements = tables
    .map(({ name }) => escapeId(name))
    .flatMap(table => [
      `DELETE FROM ${table}`,
      `INSERT INTO ${table} SELECT * FROM ${seedName}.${table}`,
    ]);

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
