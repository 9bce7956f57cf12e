// Operator commands. Usage: cli <command>
import { parseArgs } from 'node:util';
import { INVITATION_VALIDITY_DAYS } from '@noonplate/contracts';
import { loadDatabaseUrl } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { ApiError } from './errors';
import { createAdmin } from './modules/admin/staff/createAdmin';
import { auditData } from './modules/audit/auditData';
import { systemClock } from './providers/systemClock';

async function runMigrations(database: Database): Promise<void> {
  const migrationNames = await migrateDatabase(database);
  process.stdout.write(
    `applied migrations: ${migrationNames.join(', ') || 'none'}\n`,
  );
}

async function runAudit(database: Database): Promise<void> {
  const violations = auditData(database, systemClock.now());
  let violationCount = 0;
  for await (const { check, entity, description } of violations) {
    process.stdout.write(`${check}: ${entity}: ${description}\n`);
    violationCount++;
  }
  process.stdout.write(`violations: ${violationCount}\n`);
  if (violationCount > 0) process.exitCode = 1;
}

async function runCreateAdmin(database: Database): Promise<void> {
  const { email, name } = parseArgs({
    args: process.argv.slice(3),
    options: { email: { type: 'string' }, name: { type: 'string' } },
  }).values;
  if (!email || !name)
    throw new ApiError(
      'invalid_input',
      'usage: create-admin --email <email> --name <name>',
    );
  const code = await createAdmin(database, { email, name }, systemClock.now());
  process.stdout.write(
    `invitation code: ${code}\nIn the app, choose "Sign in", then "Accept an invitation". The code works once, for ${INVITATION_VALIDITY_DAYS} days.\n`,
  );
}

const COMMANDS = new Map([
  ['audit', runAudit],
  ['create-admin', runCreateAdmin],
  ['migrate', runMigrations],
]);

const runCommand = COMMANDS.get(process.argv[2] ?? '');
if (!runCommand)
  throw new Error(`command must be one of ${[...COMMANDS.keys()].join(', ')}`);
const database = connectDatabase(loadDatabaseUrl(process.env));
try {
  await runCommand(database);
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
} finally {
  await database.destroy();
}
