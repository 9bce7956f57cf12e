import type { Notification, Page } from '@noonplate/contracts';
import { AppState } from 'react-native';
import type { PushMessage, Unsubscribe } from '../types';

/** Resolves to the newest notifications, newest first. */
export type NotificationSource = () => Promise<Page<Notification>>;

const POLL_INTERVAL_MS = 15_000;

/** Delivers the unmuted notifications that arrive while the app is active. Earlier ones are left to the in-app list. */
export function pollNotifications(
  listNotifications: NotificationSource,
  listener: (message: PushMessage) => void,
): Unsubscribe {
  let lastId: number | null = null;
  let isStopped = false;

  async function deliverNewNotifications(): Promise<void> {
    if (AppState.currentState !== 'active') {
      return;
    }
    // The next poll repeats a failed request.
    const page = await listNotifications().catch(() => null);
    if (!page || isStopped) {
      return;
    }
    const newItems = page.items.filter(
      ({ id }) => Number(id) > (lastId ?? Infinity),
    );
    lastId = Math.max(lastId ?? 0, Number(page.items[0]?.id ?? 0));
    for (const {
      kind,
      orderId,
      title,
      text,
      isMuted,
      read,
    } of newItems.reverse()) {
      // The system shows the locally scheduled reminder.
      if (!isMuted && !read && kind !== 'meal_reminder') {
        listener({ kind, orderId, title, text, isOpened: false });
      }
    }
  }

  void deliverNewNotifications();
  const intervalId = setInterval(
    () => void deliverNewNotifications(),
    POLL_INTERVAL_MS,
  );
  const subscription = AppState.addEventListener('change', () => {
    lastId = null;
    void deliverNewNotifications();
  });
  return () => {
    isStopped = true;
    clearInterval(intervalId);
    subscription.remove();
  };
}
