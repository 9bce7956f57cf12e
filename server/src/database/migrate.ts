import { type Migration, Migrator } from 'kysely';
import { getErrorCode, OperatorError } from '../operatorErrors';
import type { Database } from './connection';
import { accountsMigration } from './migrations/0001_accounts';
import { ordersMigration } from './migrations/0002_orders';
import { paymentsMigration } from './migrations/0003_payments';
import { deliveriesMigration } from './migrations/0004_deliveries';
import { notificationsMigration } from './migrations/0005_notifications';
import { operationsMigration } from './migrations/0006_operations';
import { dishOrdersMigration } from './migrations/0007_dish_orders';
import { metroJobsMigration } from './migrations/0008_metro_jobs';
import { dateOverridesMigration } from './migrations/0009_date_overrides';
import { invitedCouriersMigration } from './migrations/0010_invited_couriers';
import { adminTimezonesMigration } from './migrations/0011_admin_timezones';
import { orderRecallsMigration } from './migrations/0012_order_recalls';
import { reusableContactsMigration } from './migrations/0013_reusable_contacts';
import { usualCapsMigration } from './migrations/0014_usual_caps';
import { adminOperationsMigration } from './migrations/0015_admin_operations';
import { payoutReferencesMigration } from './migrations/0016_payout_references';

const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accountsMigration,
  '0002_orders': ordersMigration,
  '0003_payments': paymentsMigration,
  '0004_deliveries': deliveriesMigration,
  '0005_notifications': notificationsMigration,
  '0006_operations': operationsMigration,
  '0007_dish_orders': dishOrdersMigration,
  '0008_metro_jobs': metroJobsMigration,
  '0009_date_overrides': dateOverridesMigration,
  '0010_invited_couriers': invitedCouriersMigration,
  '0011_admin_timezones': adminTimezonesMigration,
  '0012_order_recalls': orderRecallsMigration,
  '0013_reusable_contacts': reusableContactsMigration,
  '0014_usual_caps': usualCapsMigration,
  '0015_admin_operations': adminOperationsMigration,
  '0016_payout_references': payoutReferencesMigration,
};

export function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

export async function listPendingMigrations(
  database: Database,
): Promise<string[]> {
  return (await createMigrator(database).getMigrations())
    .filter(migration => !migration.executedAt)
    .map(migration => migration.name);
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } =
    await createMigrator(database).migrateToLatest();
  if (error) {
    throw new OperatorError(
      `migration ${results.at(-1)?.migrationName ?? 'setup'} failed (${getErrorCode(error)})`,
      { cause: error },
    );
  }
  return results.map(result => result.migrationName);
}
