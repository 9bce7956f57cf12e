import { connectDatabase } from '@noonplate/server/database/connection';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import {
  createTemporaryDatabaseUrl,
  DevSetupError,
  dropDevDatabase,
  openDevDatabase,
} from './devDatabase';

test('openDevDatabase rejects a database that it did not set up, and leaves it unchanged', async () => {
  const url = new URL(createTemporaryDatabaseUrl('test'));
  const name = sql.raw(url.pathname.slice(1));
  const mysqlServer = connectDatabase(new URL('/', url).href);
  onTestFinished(async () => {
    await mysqlServer.destroy();
    await dropDevDatabase(url.href);
  });
  await sql`CREATE DATABASE ${name}`.execute(mysqlServer);
  await sql`CREATE TABLE ${name}.invoices (id INT)`.execute(mysqlServer);

  await expect(openDevDatabase(url.href)).rejects.toThrow(
    'was not set up by the dev server',
  );

  const { rows } = await sql`SHOW TABLES FROM ${name}`.execute(mysqlServer);
  expect(rows.flatMap(Object.values)).toEqual(['invoices']);
});

test('openDevDatabase reports a refused login in one line without the password', async () => {
  const url = new URL(createTemporaryDatabaseUrl('test'));
  url.username = 'noonplate_unknown_user';
  url.password = 'wrong-password';
  const error = await openDevDatabase(url.href).catch(
    (cause: unknown) => cause,
  );
  expect(
    ['ER_ACCESS_DENIED_ERROR', 'ER_PLUGIN_IS_NOT_LOADED'].map(
      code =>
        new DevSetupError(
          `MySQL at ${url.host} refused user "noonplate_unknown_user" (${code}). Set DATABASE_URL to a login that may create databases.`,
        ),
    ),
  ).toContainEqual(error);
});

test('openDevDatabase names the expected form of a URL without a database', async () => {
  const url = new URL('/', createTemporaryDatabaseUrl('test'));
  await expect(openDevDatabase(url.href)).rejects.toThrow(
    'DATABASE_URL must have the form',
  );
});
