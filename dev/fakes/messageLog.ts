import type { Database } from '@noonplate/server/database/connection';
import { type Selectable, sql } from 'kysely';
import { type DevTables, withDevTables } from './devTables';

export type LoggedMessage = Selectable<DevTables['devMessages']>;

export async function logMessage(
  database: Database,
  message: Omit<LoggedMessage, 'id' | 'html'> & { html?: string },
): Promise<void> {
  await withDevTables(database)
    .insertInto('devMessages')
    .values({ ...message, deviceTokens: JSON.stringify(message.deviceTokens) })
    .execute();
}

/** Oldest first. */
export async function listLoggedMessages(
  database: Database,
  {
    deviceToken,
    afterId = '0',
  }: { deviceToken?: string; afterId?: string } = {},
): Promise<(LoggedMessage & { userName: string | null })[]> {
  const messages = await withDevTables(database)
    .selectFrom('devMessages')
    .selectAll()
    .select(
      sql<
        string | null
      >`(SELECT name FROM users WHERE users.id = dev_messages.user_id)`.as(
        'userName',
      ),
    )
    .where('id', '>', afterId)
    .orderBy('id')
    .execute();
  return messages.filter(
    message =>
      deviceToken === undefined || message.deviceTokens.includes(deviceToken),
  );
}

/** The log shares the app's database, so it drops the addresses of deleted accounts too. Returns their number. */
export async function eraseDeletedRecipients(
  database: Database,
): Promise<number> {
  const { numAffectedRows } = await sql`
    UPDATE dev_messages JOIN account_deletions USING (user_id) SET recipient = NULL
    WHERE recipient IS NOT NULL AND completed_at IS NOT NULL`.execute(database);
  return Number(numAffectedRows);
}
