// Operator commands. Usage: cli <command>
import { loadDatabaseUrl } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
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

const COMMANDS = new Map([
  ['audit', runAudit],
  ['migrate', runMigrations],
]);

const runCommand = COMMANDS.get(process.argv[2] ?? '');
if (!runCommand)
  throw new Error(`command must be one of ${[...COMMANDS.keys()].join(', ')}`);
const database = connectDatabase(loadDatabaseUrl(process.env));
try {
  await runCommand(database);
} finally {
  await database.destroy();
}
