import { access, constants, mkdir } from 'node:fs/promises';
import { type Database, pingDatabase } from './database/connection';
import { listPendingMigrations } from './database/migrate';
import { getErrorCode, OperatorError } from './operatorErrors';

export async function assertDatabaseReachable(
  database: Database,
): Promise<void> {
  try {
    await pingDatabase(database);
  } catch (error) {
    throw new OperatorError(
      `cannot connect to the database at DATABASE_URL (${getErrorCode(error)})`,
    );
  }
}

export async function assertDatabaseMigrated(
  database: Database,
): Promise<void> {
  const migrationNames = await listPendingMigrations(database);
  if (migrationNames.length > 0)
    throw new OperatorError(
      `pending migrations: ${migrationNames.join(', ')}; run "node server/dist/cli.js migrate"`,
    );
}

export async function preparePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `PHOTO_DIRECTORY must be a writable directory (${getErrorCode(error)})`,
    );
  }
}
