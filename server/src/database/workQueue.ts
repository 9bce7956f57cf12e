import { addMilliseconds } from 'date-fns';
import { clamp } from 'es-toolkit';
import { type Selectable, sql } from 'kysely';
import type { Database } from './connection';
import { toIdList } from './idList';
import type { DB } from './tables';
import { runTransaction } from './transaction';

/** Tables whose rows each represent one call to an external provider. */
type QueueTable = 'paymentAttempts' | 'cardRefunds' | 'outboxMessages';

const LEASE_DURATION_MS = 120_000;
const MIN_RETRY_DELAY_MS = 10_000;

/**
 * Claims due rows by moving `dueAt` past a lease, and commits, so that the provider is called
 * outside any transaction. The rows of a terminated worker become due again when the lease ends.
 */
export function leaseDueRows<Table extends QueueTable>(
  database: Database,
  table: Table,
  filter: Partial<Selectable<DB[Table]>>,
  now: Date,
  limit: number,
): Promise<Selectable<DB[Table]>[]> {
  const conditions = Object.entries(filter).map(
    ([column, value]) => sql`${sql.ref(column)} = ${value}`,
  );
  return runTransaction(database, async transaction => {
    const { rows } = await sql<Selectable<DB[Table]> & { id: string }>`
      SELECT * FROM ${sql.table(table)} WHERE ${sql.join(conditions, sql` AND `)} AND due_at <= ${now}
      LIMIT ${limit} FOR UPDATE SKIP LOCKED`.execute(transaction);
    if (rows.length > 0) {
      await sql`
        UPDATE ${sql.table(table)} SET due_at = ${addMilliseconds(now, LEASE_DURATION_MS)}
        WHERE id IN ${toIdList(rows.map(row => row.id))}`.execute(transaction);
    }
    return rows;
  });
}

/** Exponential backoff without a counter: the delay equals the row's age, within bounds. */
export function computeRetryTime(
  createdAt: Date,
  now: Date,
  maxDelayMs: number,
): Date {
  return addMilliseconds(
    now,
    clamp(now.getTime() - createdAt.getTime(), MIN_RETRY_DELAY_MS, maxDelayMs),
  );
}
