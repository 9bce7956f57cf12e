import { test as base, expect } from '@playwright/test';
import { subHours } from 'date-fns';
import { preview } from 'vite';
import { createDevApi, type DevApi } from '../../dev/client/devApi';
import { dropDevDatabase } from '../../dev/server/devDatabase';
import { startDevServer } from '../../dev/server/startDevServer';
import { createApiProxy } from '../../dev/vite.config';
import {
  createDatabaseSnapshot,
  createTemporaryDatabaseUrl,
} from './databaseSnapshot';
import { createTestAccounts, type TestAccounts } from './testAccounts';
import { createTestClock, START_TIME, type TestClock } from './testClock';

const SEED_TIMEOUT_MS = 120_000;

interface TestFixtures {
  /** The dev API, started for this test on the seeded data. */
  apiUrl: string;
  devApi: DevApi;
  accounts: TestAccounts;
  clock: TestClock;
}

interface WorkerFixtures {
  database: { url: string; restore: () => Promise<void> };
}

function startServer(databaseUrl: string) {
  return startDevServer({
    databaseUrl,
    port: 0,
    // The dev clock runs on between tests and only moves forward, so the seed precedes START_TIME.
    startTime: subHours(START_TIME, 1),
    isSchedulerEnabled: false,
    seed: 'full',
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const url = createTemporaryDatabaseUrl();
      try {
        const server = await startServer(url);
        await server.close();
        const snapshot = await createDatabaseSnapshot(url);
        await use({ url, restore: snapshot.restore });
        await snapshot.close();
      } finally {
        await dropDevDatabase(url);
      }
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],

  // A new server per test, so that no in-memory cache outlives the data.
  apiUrl: async ({ database }, use) => {
    await database.restore();
    const server = await startServer(database.url);
    await createDevApi(server.url).setTime(START_TIME);
    await use(server.url);
    await server.close();
  },

  baseURL: async ({ apiUrl }, use) => {
    const server = await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
      preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(apiUrl) },
    });
    await use(server.resolvedUrls?.local[0]);
    await server.close();
  },

  context: async ({ context }, use) => {
    const pageErrors: string[] = [];
    context.on('weberror', webError => {
      const error = webError.error();
      pageErrors.push(error.stack || error.message);
    });
    await use(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  devApi: ({ apiUrl }, use) => use(createDevApi(apiUrl)),
  accounts: ({ apiUrl, devApi }, use) =>
    use(createTestAccounts(apiUrl, devApi)),
  clock: ({ devApi }, use) => use(createTestClock(devApi)),
});
