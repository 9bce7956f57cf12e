import { test as base, expect } from '@playwright/test';
import { preview } from 'vite';
import { createDevApi, type DevApi } from '../../dev/client/devApi';
import { createApiProxy } from '../../dev/vite.config';
import { createWorkerDatabase, startTestServer } from './seededDatabase';
import { createTestAccounts, type TestAccounts } from './testAccounts';
import { createTestClock, START_TIME, type TestClock } from './testClock';

interface TestFixtures {
  /** The dev API, with its data restored to the seed. */
  apiUrl: string;
  devApi: DevApi;
  accounts: TestAccounts;
  clock: TestClock;
}

interface WorkerFixtures {
  database: { url: string; restore: () => Promise<void> };
  serverUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const database = await createWorkerDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  serverUrl: [
    async ({ database }, use) => {
      await database.restore();
      const server = await startTestServer(database.url);
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],

  apiUrl: async ({ database, serverUrl }, use) => {
    const devApi = createDevApi(serverUrl);
    await database.restore();
    // The clock refuses an earlier time until it has polled the restored offset.
    await expect(() => devApi.setTime(START_TIME)).toPass({ intervals: [20] });
    await use(serverUrl);
  },

  baseURL: async ({ apiUrl }, use) => {
    const server = await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
      preview: {
        host: '127.0.0.1',
        port: 0,
        proxy: createApiProxy(apiUrl),
        // Otherwise Vite compresses the bundle again for each request.
        headers: { 'Content-Encoding': 'identity' },
      },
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
