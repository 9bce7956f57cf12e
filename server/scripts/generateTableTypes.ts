// Writes src/database/tables.ts from a temporary, freshly migrated database on DATABASE_URL's server.
import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { generate, getDialect } from 'kysely-codegen';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';

/** Each value is an export of src/database/columnTypes.ts. */
const COLUMN_TYPES: Record<string, string> = {
  'address_revisions.content': 'AddressColumn',
  'addresses.drop_off': 'CoordinatesColumn',
  'admin_log_entries.action': 'AdminAction',
  'card_refunds.status': 'CardRefundStatus',
  'coin_lots.source': 'CoinSource',
  'dish_factors.factors': 'NumbersColumn',
  'dish_revisions.content': 'DishColumn',
  'dishes.allergen_dismissals': 'DismissalsColumn',
  'notifications.kind': 'NotificationKind',
  'order_events.state': 'OrderState',
  'orders.fail_reason': 'FailReason | null',
  'orders.payment_status': 'PaymentStatus | null',
  'orders.reason': 'PickReason | null',
  'orders.skip_reason': 'SkipReason | null',
  'orders.state': 'OrderState',
  'outbox_messages.channel': 'MessageChannel',
  'outbox_messages.kind': 'MessageKind',
  'outbox_messages.line_items': 'LineItemsColumn | null',
  'pause_requests.reason': 'AutomaticPauseReason',
  'payment_attempts.purpose': 'PaymentPurpose',
  'payment_attempts.status': 'PaymentAttemptStatus',
  'preferences.allergens': 'AllergensColumn',
  'preferences.diets': 'DietsColumn',
  'preferences.dislikes': 'StringsColumn',
  'preferences.other_allergies': 'StringsColumn',
  'problem_reports.problem': 'DeliveryProblem',
  'problem_reports.reply': 'DispatchReply | null',
  'ratings.tags': 'RatingTagsColumn',
  'referrals.end_reason': 'ReferralEndReason | null',
  'referrals.state': 'ReferralState',
  'schedules.date_overrides': 'DateOverridesColumn',
  'schedules.days': 'ScheduleDaysColumn',
  'schedules.pause_reason': 'PauseReason | null',
  'support_messages.from_role': 'SupportRole',
  'support_threads.status': 'SupportStatus',
  'support_threads.topic': 'SupportTopic',
  'users.role': 'Role',
  'wallet_transactions.type': 'WalletTransactionType',
};

const serverUrl = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306';
const databaseName = `noonplate_types_${randomBytes(6).toString('hex')}`;
const server = connectDatabase(new URL('/', serverUrl).href);
const database = connectDatabase(new URL(`/${databaseName}`, serverUrl).href);

await sql`CREATE DATABASE ${sql.id(databaseName)}`.execute(server);
try {
  await migrateDatabase(database);
  await generate({
    db: database.withoutPlugins(),
    dialect: getDialect('mysql'),
    outFile: `${import.meta.dirname}/../src/database/tables.ts`,
    camelCase: true,
    typeMapping: { bigint: 'string', date: 'string', tinyint: 'boolean' },
    overrides: { columns: COLUMN_TYPES },
    customImports: Object.fromEntries(
      Object.values(COLUMN_TYPES).map(type => [
        type.replace(' | null', ''),
        './columnTypes',
      ]),
    ),
  });
} finally {
  await sql`DROP DATABASE ${sql.id(databaseName)}`.execute(server);
  await Promise.all([database.destroy(), server.destroy()]);
}
