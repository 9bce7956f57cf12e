import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { updateDevSettings } from '../../../dev/fakes/devTables';
import { FakeClock } from '../../../dev/fakes/fakeClock';
import { createDevContext } from '../../../dev/server/createDevContext';
import {
  clearDevDatabase,
  createTemporaryDatabaseUrl,
  dropDevDatabase,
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
  clock: FakeClock;
  /** A client without a token. */
  anonymous: ApiClient;
}

/**
 * Call once at the top of a test file. The file gets its own database. Each test starts with empty
 * tables at 08:00 on `TODAY` in New York, and ends with the data audit.
 */
export function setUpTestServer(): TestServer {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  const startTime = toInstant(TODAY, '08:00', NEW_YORK.timezone);
  const server = { clock: new FakeClock(startTime) } as TestServer;
  let closeContext: (() => Promise<void>) | undefined;

  beforeAll(async () => {
    server.database = await openDevDatabase(databaseUrl);
    const { context, close } = await createDevContext(
      server.database,
      databaseUrl,
      server.clock,
    );
    closeContext = close;
    server.context = { ...context, logger: createLogger('error') };
    server.app = await createApp(server.context);
    server.anonymous = createApiClient(server.app);
  });

  beforeEach(async () => {
    server.clock.setTime(startTime);
    await clearDevDatabase(server.database, databaseUrl);
    await updateDevSettings(server.database, {
      latencyMs: 0,
      failureMode: 'none',
    });
  });

  afterEach(() => assertInvariants(server.database, server.clock.now()));

  afterAll(async () => {
    await server.app?.close();
    await closeContext?.();
    await server.database?.destroy();
    await dropDevDatabase(databaseUrl);
  });

  return server;
}
