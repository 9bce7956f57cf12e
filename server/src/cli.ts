// Operator commands. Usage: cli <command>
import { parseArgs } from 'node:util';
import { INVITATION_VALIDITY_DAYS } from '@noonplate/contracts';
import { attempt } from 'es-toolkit';
import { IsDate } from 'typebox/format';
import { loadDatabaseUrl } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createAdmin } from './modules/admin/staff/createAdmin';
import { auditData } from './modules/audit/auditData';
import { exitOnOperatorError, OperatorError } from './operatorErrors';
import { checkGatewayContract } from './providers/gatewayContract';
import { loadOperatorProviders } from './providers/loadOperatorProviders';
import { systemClock } from './providers/systemClock';
import {
  assertDatabaseMigrated,
  assertDatabaseReachable,
} from './startupChecks';

const [commandName = '', ...commandArguments] = process.argv.slice(2);

function parseOptions<
  RequiredName extends string = never,
  OptionalName extends string = never,
>(
  requiredNames: RequiredName[],
  optionalNames: OptionalName[] = [],
): Record<RequiredName, string> & Partial<Record<OptionalName, string>> {
  const [, values] = attempt(
    (): Record<string, unknown> =>
      parseArgs({
        args: commandArguments,
        options: Object.fromEntries(
          [...requiredNames, ...optionalNames].map(name => [
            name,
            { type: 'string' } as const,
          ]),
        ),
      }).values,
  );
  if (!values || !requiredNames.every(name => values[name]))
    throw new OperatorError(
      [
        `usage: ${commandName}`,
        ...requiredNames.map(name => `--${name} <${name}>`),
        ...optionalNames.map(name => `[--${name} <${name}>]`),
      ].join(' '),
    );
  return values as Record<RequiredName, string> & Record<OptionalName, string>;
}

async function runWithDatabase(
  operation: (database: Database) => Promise<void>,
): Promise<void> {
  const database = connectDatabase(loadDatabaseUrl(process.env));
  await assertDatabaseReachable(database);
  await operation(database);
  await database.destroy();
}

async function runMigrations(database: Database): Promise<void> {
  parseOptions([]);
  const migrationNames = await migrateDatabase(database);
  process.stdout.write(
    `applied migrations: ${migrationNames.join(', ') || 'none'}\n`,
  );
}

async function runAudit(database: Database): Promise<void> {
  const { from: firstDate } = parseOptions([], ['from']);
  if (firstDate !== undefined && !IsDate(firstDate))
    throw new OperatorError(
      `--from must be a date in the form YYYY-MM-DD, received ${firstDate}`,
    );
  await assertDatabaseMigrated(database);
  const violations = auditData(database, systemClock.now(), { firstDate });
  let violationCount = 0;
  for await (const { check, entity, description } of violations) {
    process.stdout.write(`${check}: ${entity}: ${description}\n`);
    violationCount++;
  }
  process.stdout.write(`violations: ${violationCount}\n`);
  if (violationCount > 0) process.exitCode = 1;
}

async function runCreateAdmin(database: Database): Promise<void> {
  const admin = parseOptions(['email', 'name']);
  await assertDatabaseMigrated(database);
  const code = await createAdmin(database, admin, systemClock.now());
  process.stdout.write(
    `invitation code: ${code}\nIn the app, choose "Sign in", then "Accept an invitation". The code works once, for ${INVITATION_VALIDITY_DAYS} days.\n`,
  );
}

async function runGatewayCheck(): Promise<void> {
  const options = parseOptions([
    'approved-token',
    'same-card-token',
    'declined-token',
  ]);
  const { paymentGateway } = await loadOperatorProviders(
    process.env.PROVIDERS_MODULE,
  );
  if (!paymentGateway)
    throw new OperatorError('PROVIDERS_MODULE must export paymentGateway');
  const results = await checkGatewayContract(paymentGateway, {
    approved: options['approved-token'],
    sameCard: options['same-card-token'],
    declined: options['declined-token'],
  });
  for (const { requirement, failure } of results) {
    process.stdout.write(
      failure === null
        ? `passed: ${requirement}\n`
        : `FAILED: ${requirement}: ${failure}\n`,
    );
    if (failure !== null) process.exitCode = 1;
  }
}

const COMMANDS = new Map<string, () => Promise<void>>([
  ['audit', () => runWithDatabase(runAudit)],
  ['check-gateway', runGatewayCheck],
  ['create-admin', () => runWithDatabase(runCreateAdmin)],
  ['migrate', () => runWithDatabase(runMigrations)],
]);

async function runCommand(): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command)
    throw new OperatorError(
      `command must be one of ${[...COMMANDS.keys()].join(', ')}`,
    );
  await command();
  // Exits once stdout is flushed, since the operator's providers can keep the event loop alive.
  process.stdout.write('', () => process.exit());
}

await runCommand().catch(exitOnOperatorError);
