import type { CourierRun, Notification } from '@noonplate/contracts';
import type { NotificationKind } from '@noonplate/contracts/constants';
import { millisecondsInDay } from 'date-fns/constants';
import { useMarkNotificationsRead, useNotifications } from './useNotifications';

interface RunNotifications {
  /** Newest first. */
  notifications: Notification[];
  markRead: (onError?: (error: Error) => void) => void;
}

/** The unread notifications of `kind` that were sent on the date of `run`. */
export function useRunNotifications(
  run: CourierRun | undefined,
  kind: NotificationKind,
): RunNotifications {
  const { data = [] } = useNotifications();
  const { mutate } = useMarkNotificationsRead();
  const startTimeMs = run
    ? Date.parse(run.dayEndsAt) - millisecondsInDay
    : Infinity;
  const notifications = data.filter(
    item =>
      item.kind === kind &&
      !item.read &&
      Date.parse(item.sentAt) >= startTimeMs,
  );
  const [newest] = notifications;
  return {
    notifications,
    markRead: onError =>
      newest && mutate({ kind, maxId: newest.id }, { onError }),
  };
}
