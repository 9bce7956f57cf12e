import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import type { PermissionStatus, Push } from '../types';
import { createLocalReminders } from './localReminders';
import {
  type NotificationSource,
  pollNotifications,
} from './notificationPolling';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
  [AuthorizationStatus.NOT_DETERMINED]: 'denied',
  [AuthorizationStatus.DENIED]: 'blocked',
};

export async function getNotificationPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.requestPermission();
  return PERMISSION_BY_STATUS[authorizationStatus];
}

/**
 * For a build without a push service: polls the API while the app is active, and schedules the
 * morning reminder on the device. Call it in the entry point, since it registers a background handler.
 */
export function createDefaultPush(listNotifications: NotificationSource): Push {
  const { replaceReminders, subscribeToOpens } = createLocalReminders();
  return {
    getPermission: getNotificationPermission,
    register: async () => ({
      permission: await requestNotificationPermission(),
      deviceToken: null,
    }),
    onMessage: listener => {
      const subscriptions = [
        subscribeToOpens(listener),
        pollNotifications(listNotifications, listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    replaceReminders,
  };
}
