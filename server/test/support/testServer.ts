import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { sql } from 'kysely';
import { afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { updateDevSettings } from '../../../dev/fakes/devTables';
import { FakeClock } from '../../../dev/fakes/fakeClock';
import { createDevContext } from '../../../dev/server/createDevContext';
import {
  clearDevDatabase,
  createTemporaryDatabaseUrl,
  openDevDatabase,
} from '../../../dev/server/devDatabase';
import { createApp } from '../../src/app';
import type { AppContext } from '../../src/context';
import type { Database } from '../../src/database/connection';
import type { App } from '../../src/http/types';
import { createLogger } from '../../src/logger';
import { toInstant } from '../../src/utils/time';
import { type ApiClient, createApiClient } from './apiClient';
import { NEW_YORK, TODAY } from './constants';
import { assertInvariants } from './invariants';

export interface TestServer {
  app: App;
  context: AppContext;
  database: Database;
  databaseUrl: string;
  clock: FakeClock;
  /** A client without a token. */
  anonymous: ApiClient;
}

const START_TIME = toInstant(TODAY, '08:00', NEW_YORK.timezone);

/** The server runs until its worker process exits. */
const startWorkerServer = once(async (): Promise<TestServer> => {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await writeFile(
    join(inject('databaseUrlDirectory'), randomUUID()),
    databaseUrl,
  );
  const database = await openDevDatabase(databaseUrl);
  const clock = new FakeClock(START_TIME);
  const devContext = await createDevContext(database, databaseUrl, clock);
  const context = { ...devContext.context, logger: createLogger('error') };
  const app = await createApp(context);
  return {
    app,
    context,
    database,
    databaseUrl,
    clock,
    anonymous: createApiClient(app),
  };
});

/** Makes a file's generated ids independent of the files that its worker ran earlier. */
async function resetIdCounters({ database, databaseUrl }: TestServer) {
  await clearDevDatabase(database, databaseUrl);
  const { rows } = await sql<{ name: string }>`
    SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = DATABASE() AND extra = 'auto_increment'`.execute(
    database,
  );
  for (const { name } of rows)
    await sql`ALTER TABLE ${sql.table(name)} AUTO_INCREMENT = 1`.execute(
      database,
    );
}

/**
 * Call once at the top of a test file. Each test starts with empty tables at 08:00 on `TODAY`
 * in New York, and ends with the data audit.
 */
export function setUpTestServer(): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startWorkerServer());
    await resetIdCounters(server);
  });

  beforeEach(async () => {
    server.clock.setTime(START_TIME);
    await clearDevDatabase(server.database, server.databaseUrl);
    await updateDevSettings(server.database, {
      latencyMs: 0,
      failureMode: 'none',
    });
  });

  afterEach(() => assertInvariants(server.database, server.clock.now()));

  return server;
}
