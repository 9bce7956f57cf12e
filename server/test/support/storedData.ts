import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { listTableNames } from '../../../dev/server/devDatabase';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/logger';
import { createApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** Returns the rows of each of the server's tables. The fakes' tables are left out. */
export async function readAllTables({ database }: TestServer) {
  const entries = (await listTableNames(database))
    .filter(name => !name.startsWith('dev_'))
    .map(async name => [
      name,
      (await sql`SELECT * FROM ${sql.table(name)}`.execute(database)).rows,
    ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Names the tables in which any column holds `text`, in any case. */
export async function findTablesContaining(server: TestServer, text: string) {
  return Object.entries(await readAllTables(server)).flatMap(([name, rows]) =>
    JSON.stringify(rows).toLowerCase().includes(text.toLowerCase()) ? name : [],
  );
}

/** Returns a second API and worker on the same database, which log everything into `logLines`. */
export async function createLoggedServer(server: TestServer) {
  const logLines: string[] = [];
  const context = {
    ...server.context,
    logger: createLogger('trace', { write: line => void logLines.push(line) }),
  };
  const app = await createApp(context);
  onTestFinished(() => app.close());
  return { ...server, app, context, anonymous: createApiClient(app), logLines };
}
