import type { NotificationCategory } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';

export function listMutes(
  database: Database,
  userIds: string[],
): Promise<{ userId: string; category: string }[]> {
  return database
    .selectFrom('notificationMutes')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .execute();
}

export async function insertMute(
  database: Database,
  userId: string,
  category: NotificationCategory,
): Promise<void> {
  await database
    .insertInto('notificationMutes')
    .values({ userId, category })
    .onDuplicateKeyUpdate({ category })
    .execute();
}

export async function deleteMute(
  database: Database,
  userId: string,
  category: NotificationCategory,
): Promise<void> {
  await database
    .deleteFrom('notificationMutes')
    .where('userId', '=', userId)
    .where('category', '=', category)
    .execute();
}
