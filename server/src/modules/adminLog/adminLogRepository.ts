import type { Insertable } from 'kysely';
import type { AdminLogEntries } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

/** Call it in the transaction of the action. `summary` is a sentence for admins, such as "Failed order K7M2". */
export async function recordAdminAction(
  transaction: Transaction,
  entry: Omit<Insertable<AdminLogEntries>, 'createdAt'>,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('adminLogEntries')
    .values({ ...entry, createdAt: now })
    .execute();
}

export async function eraseAdminNotes(
  transaction: Transaction,
  customerId: string,
): Promise<void> {
  await transaction
    .updateTable('adminLogEntries')
    .set({ note: null })
    .where('customerId', '=', customerId)
    .execute();
}
