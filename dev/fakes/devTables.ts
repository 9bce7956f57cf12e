import { randomBytes } from 'node:crypto';
import type { Database } from '@noonplate/server/database/connection';
import { defineTable } from '@noonplate/server/database/migrations/defineMigration';
import {
  type Generated,
  type JSONColumnType,
  type Kysely,
  type Selectable,
  sql,
  type Updateable,
} from 'kysely';

export const FAILURE_MODES = [
  'none',
  'timeout_before_charge',
  'timeout_after_charge',
] as const;

/** The fakes keep their state in MySQL, so that it is shared between processes and survives a restart. */
export interface DevTables {
  devSettings: {
    urlSigningSecret: string;
    isSeeded: Generated<boolean>;
    clockOffsetMs: Generated<number>;
    latencyMs: Generated<number>;
    failureMode: Generated<(typeof FAILURE_MODES)[number]>;
  };
  devCharges: {
    id: Generated<string>;
    idempotencyKey: string;
    last4: string;
    amountCents: number;
    refundedCents: Generated<number>;
  };
  devRefunds: { idempotencyKey: string };
  devMessages: {
    id: Generated<string>;
    channel: 'push' | 'sms' | 'mail';
    userId: string | null;
    kind: string | null;
    orderId: string | null;
    title: string;
    text: string;
    html: string | null;
    recipient: string | null;
    deviceTokens: JSONColumnType<string[]>;
    sentAt: Date;
  };
}

const TABLE_DEFINITIONS = [
  defineTable(
    'dev_settings',
    `
    id TINYINT NOT NULL DEFAULT 1 PRIMARY KEY,
    url_signing_secret CHAR(64) NOT NULL,
    is_seeded BOOLEAN NOT NULL DEFAULT FALSE,
    clock_offset_ms BIGINT NOT NULL DEFAULT 0,
    latency_ms INT NOT NULL DEFAULT 0,
    failure_mode VARCHAR(32) NOT NULL DEFAULT 'none'`,
  ),
  defineTable(
    'dev_charges',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    idempotency_key VARCHAR(128) COLLATE ascii_bin NOT NULL UNIQUE,
    last4 CHAR(4) NOT NULL,
    amount_cents INT NOT NULL,
    refunded_cents INT NOT NULL DEFAULT 0`,
  ),
  defineTable(
    'dev_refunds',
    'idempotency_key VARCHAR(128) COLLATE ascii_bin NOT NULL PRIMARY KEY',
  ),
  defineTable(
    'dev_messages',
    `
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    channel VARCHAR(8) NOT NULL,
    user_id BIGINT NULL,
    kind VARCHAR(32) NULL,
    order_id BIGINT NULL,
    title VARCHAR(255) NOT NULL,
    text TEXT NOT NULL,
    html TEXT NULL,
    recipient VARCHAR(512) NULL,
    device_tokens JSON NOT NULL,
    sent_at DATETIME(3) NOT NULL`,
  ),
];

export function withDevTables(database: Database): Kysely<DevTables> {
  return database as unknown as Kysely<DevTables>;
}

export async function createDevTables(database: Database): Promise<void> {
  for (const definition of TABLE_DEFINITIONS)
    await sql.raw(definition).execute(database);
  await withDevTables(database)
    .insertInto('devSettings')
    .ignore()
    .values({ urlSigningSecret: randomBytes(32).toString('hex') })
    .execute();
}

export function getDevSettings(
  database: Database,
): Promise<Selectable<DevTables['devSettings']>> {
  return withDevTables(database)
    .selectFrom('devSettings')
    .selectAll()
    .executeTakeFirstOrThrow();
}

export async function updateDevSettings(
  database: Database,
  values: Updateable<DevTables['devSettings']>,
): Promise<void> {
  await withDevTables(database)
    .updateTable('devSettings')
    .set(values)
    .execute();
}
