import {
  NOTIFICATION_CATEGORIES,
  type NotificationSettings,
} from '@noonplate/contracts';
import type { MessageKind } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { groupToMap } from '../../utils/collections';
import { deleteMute, insertMute, listMutes } from './muteRepository';
import { CATEGORY_BY_KIND } from './notificationKinds';

export async function getNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  const mutes = await listMutes(database, [userId]);
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map(category => [
      category,
      !mutes.some(mute => mute.category === category),
    ]),
  ) as NotificationSettings;
}

export function updateNotificationSettings(
  database: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return runTransaction(database, async transaction => {
    for (const category of NOTIFICATION_CATEGORIES) {
      if (changes[category] === true)
        await deleteMute(transaction, userId, category);
      if (changes[category] === false)
        await insertMute(transaction, userId, category);
    }
    return getNotificationSettings(transaction, userId);
  });
}

/** Reads the toggles of `userIds` in one query. */
export async function loadMutePredicate(
  database: Database,
  userIds: string[],
): Promise<(userId: string, kind: MessageKind) => boolean> {
  const categoryByKind: Partial<Record<MessageKind, string>> = CATEGORY_BY_KIND;
  const mutesByUserId = groupToMap(
    await listMutes(database, userIds),
    mute => mute.userId,
  );
  return (userId, kind) =>
    mutesByUserId
      .get(userId)
      ?.some(mute => mute.category === categoryByKind[kind]) ?? false;
}
