import axios from 'axios';
import { afterAll, beforeAll } from 'vitest';
import {
  createTemporaryDatabaseUrl,
  dropDevDatabase,
} from '../server/devDatabase';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../server/startDevServer';

/** Runs a dev server without a scheduler for one test file, from 08:15 on Monday 2027-03-08 in New York. */
export function setUpDevServer(seed: DevServerOptions['seed']) {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  const api = axios.create({ proxy: false, validateStatus: null });
  let server: DevServer | undefined;

  async function restartServer() {
    await server?.close();
    server = await startDevServer({
      databaseUrl,
      seed,
      port: 0,
      isSchedulerEnabled: false,
      startTime: new Date('2027-03-08T13:15:00Z'),
    });
    api.defaults.baseURL = server.url;
  }

  beforeAll(restartServer);
  afterAll(async () => {
    await server?.close();
    await dropDevDatabase(databaseUrl);
  });
  return { api, databaseUrl, restartServer };
}
