import type {
  Notification,
  NotificationFilter,
  NotificationSettings,
  Page,
  UnreadCount,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listNotifications(
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<Notification>> {
  const { data } = await apiClient.get<Page<Notification>>('/notifications', {
    params: { cursor },
    signal,
  });
  return data;
}

export async function getUnreadCount(signal: AbortSignal): Promise<number> {
  const { data } = await apiClient.get<UnreadCount>(
    '/notifications/unread-count',
    { signal },
  );
  return data.unreadCount;
}

export async function markNotificationsRead(
  filter: NotificationFilter,
): Promise<void> {
  await apiClient.post('/notifications/read', filter);
}

export async function getNotificationSettings(
  signal: AbortSignal,
): Promise<NotificationSettings> {
  const { data } = await apiClient.get<NotificationSettings>(
    '/notification-settings',
    { signal },
  );
  return data;
}

export async function updateNotificationSettings(
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const { data } = await apiClient.patch<NotificationSettings>(
    '/notification-settings',
    changes,
  );
  return data;
}
