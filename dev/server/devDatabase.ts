import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  connectDatabase,
  type Database,
} from '@noonplate/server/database/connection';
import { migrateDatabase } from '@noonplate/server/database/migrate';
import { type RawBuilder, sql } from 'kysely';
import { createDevTables } from '../fakes/devTables';

/** A problem that the developer can fix. It is printed without a stack trace. */
export class DevSetupError extends Error {}

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/noonplate_dev'
  );
}

/** Returns the URL of a database with a new name on the dev database's server. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `noonplate_${purpose}_${randomBytes(6).toString('hex')}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  const name = URL.parse(databaseUrl)?.pathname.slice(1) ?? '';
  if (!/^[\w-]+$/.test(name))
    throw new DevSetupError(
      'DATABASE_URL must have the form mysql://user:password@host:port/database.',
    );
  return name;
}

export function getPhotoDirectory(databaseUrl: string): string {
  return join(
    import.meta.dirname,
    '../.data/photos',
    getDatabaseName(databaseUrl),
  );
}

function formatConnectionError({ host, username }: URL, code: string): string {
  // MySQL 8.4 checks an unknown user against a random authentication plugin, which can be a disabled one.
  if (code.includes('ACCESS_DENIED') || code === 'ER_PLUGIN_IS_NOT_LOADED')
    return `MySQL at ${host} refused user "${username}" (${code}). Set DATABASE_URL to a login that may create databases.`;
  if (code === 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED')
    return `MySQL at ${host} needs TLS to check a password. Add ?ssl={} to DATABASE_URL.`;
  return `MySQL at ${host} is not reachable (${code}). Start it, or set DATABASE_URL to its address.`;
}

async function executeOnServer(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  url.pathname = '';
  const server = connectDatabase(url.href);
  try {
    await statement.execute(server);
  } catch (error) {
    const { code = 'unknown error' } = error as { code?: string };
    throw new DevSetupError(formatConnectionError(url, code));
  } finally {
    await server.destroy();
  }
}

export async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()`.execute(
    database,
  );
  return rows.map(row => row.name);
}

/** Leaves an existing database unchanged. */
export function createEmptyDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(
    databaseUrl,
    sql.raw(
      `CREATE DATABASE IF NOT EXISTS \`${getDatabaseName(databaseUrl)}\``,
    ),
  );
}

/** Creates and migrates the database as needed. Refuses one that holds tables from anywhere else. */
export async function openDevDatabase(databaseUrl: string): Promise<Database> {
  await createEmptyDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  const tableNames = await listTableNames(database);
  if (tableNames.length > 0 && !tableNames.includes('dev_settings')) {
    await database.destroy();
    throw new DevSetupError(
      `Database "${getDatabaseName(databaseUrl)}" was not set up by the dev server, so it is left untouched. Set DATABASE_URL to a new database name.`,
    );
  }
  await createDevTables(database);
  await migrateDatabase(database);
  return database;
}

export function runWithoutForeignKeys(
  database: Database,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await sql`SET foreign_key_checks = 0`.execute(transaction);
    try {
      await write(transaction);
    } finally {
      await sql`SET foreign_key_checks = 1`.execute(transaction);
    }
  });
}

/** Deletes every row and photo, and keeps the schema and the dev settings. */
export async function clearDevDatabase(
  database: Database,
  databaseUrl: string,
): Promise<void> {
  const tableNames = (await listTableNames(database)).filter(
    name => !/^(kysely_|dev_settings)/.test(name),
  );
  const { rows: nonEmptyTables } = await sql<{ name: string }>`${sql.join(
    tableNames.map(
      name => sql`(SELECT ${name} AS name FROM ${sql.table(name)} LIMIT 1)`,
    ),
    sql` UNION ALL `,
  )}`.execute(database);
  await runWithoutForeignKeys(database, async transaction => {
    for (const { name } of nonEmptyTables)
      await sql`DELETE FROM ${sql.table(name)}`.execute(transaction);
  });
  await rm(getPhotoDirectory(databaseUrl), { recursive: true, force: true });
}

export async function dropDevDatabase(databaseUrl: string): Promise<void> {
  await executeOnServer(
    databaseUrl,
    sql.raw(`DROP DATABASE IF EXISTS \`${getDatabaseName(databaseUrl)}\``),
  );
  await rm(getPhotoDirectory(databaseUrl), { recursive: true, force: true });
}
