import type {
  NotificationFilter,
  Page,
  PageQuery,
  UnreadCount,
} from '@noonplate/contracts';
import type { Insertable, Selectable } from 'kysely';
import { insertRows } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { readPage } from '../../database/pagination';
import type { Notifications } from '../../database/tables';

export function insertNotifications(
  database: Database,
  notifications: Insertable<Notifications>[],
): Promise<void> {
  return insertRows(database, 'notifications', notifications);
}

/** `notifications.order_id` has no foreign key or index, so `userId` selects the rows. */
export async function unlinkOrderNotifications(
  database: Database,
  userId: string,
  orderIds: string[],
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ orderId: null })
    .where('userId', '=', userId)
    .where('orderId', 'in', orderIds)
    .execute();
}

export function readNotificationPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Selectable<Notifications>>> {
  return readPage(
    database
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId),
    'id',
    query,
  );
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<UnreadCount> {
  const { rowCount } = await database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll().as('rowCount'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return { unreadCount: Number(rowCount) };
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  { id, maxId, kind, orderId }: NotificationFilter,
): Promise<void> {
  const query = database
    .updateTable('notifications')
    .set({ isRead: true })
    .where(builder =>
      builder.and({ userId, isRead: false, id, kind, orderId }),
    );
  await (
    maxId === undefined ? query : query.where('id', '<=', maxId)
  ).execute();
}
