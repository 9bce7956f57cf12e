import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { WaitlistEntries } from '../../database/tables';
import { isDuplicateKeyError } from '../../errors';

/** Returns false when an entry with this email and ZIP exists. */
export async function insertWaitlistEntry(
  database: Database,
  entry: Insertable<WaitlistEntries>,
): Promise<boolean> {
  try {
    await database.insertInto('waitlistEntries').values(entry).execute();
    return true;
  } catch (error) {
    if (isDuplicateKeyError(error, 'zip_email')) return false;
    throw error;
  }
}

export async function deleteWaitlistEntries(
  database: Database,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('waitlistEntries')
    .where('email', '=', email)
    .execute();
}
