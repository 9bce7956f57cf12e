import { setTimeout as delay } from 'node:timers/promises';
import type { Transaction as KyselyTransaction } from 'kysely';
import { hasErrorCode } from '../errors';
import type { Database } from './connection';
import type { DB } from './tables';

export type Transaction = KyselyTransaction<DB>;

const MAX_ATTEMPT_COUNT = 10;
const RETRY_JITTER_MS = 10;

/** A conditional write found that a row changed after it was read. The transaction runs again. */
export class ConcurrentUpdateError extends Error {}

/** Runs `operation` atomically, and again after a deadlock. It must have no effect outside the database. */
export async function runTransaction<T>(
  database: Database,
  operation: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await database.transaction().execute(operation);
    } catch (error) {
      const isRetryable =
        error instanceof ConcurrentUpdateError ||
        hasErrorCode(error, 'ER_LOCK_DEADLOCK');
      if (!isRetryable || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
      await delay(Math.random() * RETRY_JITTER_MS * attemptNumber);
    }
  }
}
