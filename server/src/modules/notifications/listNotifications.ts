import type { Notification, Page, PageQuery } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { mapPage } from '../../database/pagination';
import { readNotificationPage } from './notificationRepository';
import { loadMutePredicate } from './notificationSettings';

/** Newest first. */
export async function listNotifications(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  const [page, isMuted] = await Promise.all([
    readNotificationPage(database, userId, query),
    loadMutePredicate(database, [userId]),
  ]);
  return mapPage(page, row => ({
    ...row,
    read: row.isRead,
    isMuted: isMuted(userId, row.kind),
    sentAt: row.sentAt.toISOString(),
  }));
}
