import type { Insertable, Selectable } from 'kysely';
import { insertRows, updateRows } from '../../database/batchWrites';
import type { MessageChannel } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { OutboxMessages } from '../../database/tables';
import { leaseDueRows } from '../../database/workQueue';

export type OutboxMessage = Selectable<OutboxMessages>;

export function insertOutboxMessages(
  database: Database,
  messages: Insertable<OutboxMessages>[],
): Promise<void> {
  return insertRows(database, 'outboxMessages', messages);
}

export function leaseOutboxMessages(
  database: Database,
  channel: MessageChannel,
  now: Date,
  limit: number,
): Promise<OutboxMessage[]> {
  return leaseDueRows(database, 'outboxMessages', { channel }, now, limit);
}

export function rescheduleOutboxMessages(
  database: Database,
  dueTimes: [messageId: string, { dueAt: Date | null }][],
): Promise<void> {
  return updateRows(database, 'outboxMessages', 'id', dueTimes);
}

export async function deleteOutboxMessages(
  database: Database,
  messageIds: string[],
): Promise<void> {
  await database
    .deleteFrom('outboxMessages')
    .where('id', 'in', toIdList(messageIds))
    .execute();
}

export function listEmails(
  database: Database,
  userIds: string[],
): Promise<{ id: string; email: string }[]> {
  return database
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', 'in', toIdList(userIds))
    .execute();
}
