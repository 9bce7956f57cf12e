import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';

const BATCH_SIZE = 1000;

/** Deletes one batch of expired codes and rate limit counters, and returns the row count. */
export async function deleteExpiredAuthRows({
  database,
  clock,
}: AppContext): Promise<number> {
  let rowCount = 0;
  for (const table of ['verificationCodes', 'rateLimits'] as const) {
    const { numDeletedRows } = await runTransaction(database, transaction =>
      transaction
        .deleteFrom(table)
        .where('expiresAt', '<=', clock.now())
        .limit(BATCH_SIZE)
        .executeTakeFirstOrThrow(),
    );
    rowCount += Number(numDeletedRows);
  }
  return rowCount;
}
