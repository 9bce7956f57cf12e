import type { Database } from '@noonplate/server/database/connection';
import { type Selectable, sql } from 'kysely';
import { type DevTables, withDevTables } from './devTables';

export type LoggedMessage = Selectable<DevTables['devMessages']>;

export async function logMessage(
  database: Database,
  message: Omit<LoggedMessage, 'id'>,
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
