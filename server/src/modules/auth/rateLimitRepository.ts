import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { RateLimits } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

type RateLimitCounter = Selectable<RateLimits>;

export function findCounter(
  database: Database,
  keyHash: Buffer,
  now: Date,
): Promise<RateLimitCounter | undefined> {
  return database
    .selectFrom('rateLimits')
    .selectAll()
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Locks the counter. A missing, unused or expired one restarts at 0 and lasts until `expiresAt`. */
export async function lockCounter(
  transaction: Transaction,
  keyHash: Buffer,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  await transaction
    .insertInto('rateLimits')
    .values({ keyHash, hitCount: 0, expiresAt })
    // Assignments run in order, so the second one reads the new hit_count.
    .onDuplicateKeyUpdate({
      hitCount: sql`IF(expires_at <= ${now}, 0, hit_count)`,
      expiresAt: sql`IF(hit_count = 0, ${expiresAt}, expires_at)`,
    })
    .execute();
}

export async function incrementCounter(
  transaction: Transaction,
  keyHash: Buffer,
): Promise<void> {
  await transaction
    .updateTable('rateLimits')
    .set(builder => ({ hitCount: builder('hitCount', '+', 1) }))
    .where('keyHash', '=', keyHash)
    .execute();
}

export async function deleteCounter(
  database: Database,
  keyHash: Buffer,
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where('keyHash', '=', keyHash)
    .execute();
}
