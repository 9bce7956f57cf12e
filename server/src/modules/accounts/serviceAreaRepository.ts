import { sql } from 'kysely';
import type { Transaction } from '../../database/transaction';

/** Blocks changes of any metro's status and ZIP codes, which would miss or overwrite a concurrent address edit. */
export async function lockServiceArea(transaction: Transaction): Promise<void> {
  // MariaDB has no FOR SHARE. Selecting only `id` could lock a secondary index instead of the rows.
  await sql`SELECT is_active FROM metros LOCK IN SHARE MODE`.execute(
    transaction,
  );
}
