import { subHours } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';
import type { AppContext } from '../context';
import type { DB } from '../database/tables';
import { runTransaction } from '../database/transaction';

type RetentionRule = {
  [Table in keyof DB]: {
    table: Table;
    column: keyof DB[Table];
    retentionDays: number;
    condition?: RawBuilder<unknown>;
  };
}[keyof DB];

const BATCH_SIZE = 1000;

const RETENTION_RULES: RetentionRule[] = [
  { table: 'authTokens', column: 'expiresAt', retentionDays: 0 },
  { table: 'verificationCodes', column: 'expiresAt', retentionDays: 0 },
  { table: 'rateLimits', column: 'expiresAt', retentionDays: 0 },
  { table: 'idempotencyKeys', column: 'expiresAt', retentionDays: 0 },
  { table: 'courierPings', column: 'capturedAt', retentionDays: 7 },
  { table: 'notifications', column: 'sentAt', retentionDays: 90 },
  // Only undeliverable messages: a queued one is still sent after any downtime.
  {
    table: 'outboxMessages',
    column: 'createdAt',
    retentionDays: 30,
    condition: sql`due_at IS NULL`,
  },
];

/** Deletes one batch per table of the rows past their retention, and returns the row count. */
export async function deleteExpiredRows({
  database,
  clock,
}: AppContext): Promise<number> {
  let rowCount = 0;
  for (const rule of RETENTION_RULES) {
    const { table, column, retentionDays, condition = sql`TRUE` } = rule;
    const { numAffectedRows } = await runTransaction(database, transaction =>
      sql`DELETE FROM ${sql.table(table)} WHERE ${sql.ref(column)} <= ${subHours(clock.now(), retentionDays * 24)} AND ${condition} LIMIT ${BATCH_SIZE}`.execute(
        transaction,
      ),
    );
    rowCount += Number(numAffectedRows);
  }
  return rowCount;
}
