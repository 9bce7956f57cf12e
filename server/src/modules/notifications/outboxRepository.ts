import type { Insertable, Selectable } from 'kysely';
import { insertRows, updateRows } from '../../database/batchWrites';
import type { MessageChannel, MessageKind } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { OutboxMessages } from '../../database/tables';
import { leaseDueRows } from '../../database/workQueue';

export type OutboxMessage = Selectable<OutboxMessages>;

export interface OutboxQueue {
  channel: MessageChannel;
  isBulk: boolean;
}

/** Every customer gets these at once, so they have their own queues and never delay a code or an alert. */
const BULK_KINDS: ReadonlySet<MessageKind> = new Set([
  'meal_reminder',
  'order_paid',
  'receipt',
]);

export function insertOutboxMessages(
  database: Database,
  messages: Insertable<OutboxMessages>[],
): Promise<void> {
  return insertRows(
    database,
    'outboxMessages',
    messages.map(message => ({
      ...message,
      isBulk: BULK_KINDS.has(message.kind),
    })),
  );
}

export function leaseOutboxMessages(
  database: Database,
  queue: OutboxQueue,
  now: Date,
  limit: number,
): Promise<OutboxMessage[]> {
  return leaseDueRows(database, 'outboxMessages', queue, now, limit);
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
