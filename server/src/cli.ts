// Operator commands. Usage: cli <command>
import { loadDatabaseUrl } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';

async function runMigrations(database: Database): Promise<void> {
  const migrationNames = await migrateDatabase(database);
  process.stdout.write(
    `applied migrations: ${migrationNames.join(', ') || 'none'}\n`,
  );
}

const COMMANDS = new Map([['migrate', runMigrations]]);

const runCommand = COMMANDS.get(process.argv[2] ?? '');
if (!runCommand)
  throw new Error(`command must be one of ${[...COMMANDS.keys()].join(', ')}`);
const database = connectDatabase(loadDatabaseUrl(process.env));
try {
  await runCommand(database);
} finally {
  await database.destroy();
}
