import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/logger';
import { createApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** Names the server's tables in which any column holds `text`, in any case. The fakes' tables are left out. */
export async function findTablesContaining(
  { database }: TestServer,
  text: string,
) {
  const { rows: tables } = await sql<{
    name: string;
  }>`SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE() AND table_name NOT LIKE 'dev\\_%'`.execute(
    database,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`SELECT * FROM ${sql.table(name)}`.execute(
      database,
    );
    if (JSON.stringify(rows).toLowerCase().includes(text.toLowerCase()))
      tableNames.push(name);
  }
  return tableNames;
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
