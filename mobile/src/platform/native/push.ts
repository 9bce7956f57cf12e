import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import type { PermissionStatus, Push } from '../types';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
  [AuthorizationStatus.NOT_DETERMINED]: 'denied',
  [AuthorizationStatus.DENIED]: 'blocked',
};

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.requestPermission();
  return PERMISSION_BY_STATUS[authorizationStatus];
}

/** For a build without a push service: it has no device token and receives no messages. */
export const defaultPush: Push = {
  register: async () => ({
    permission: await requestNotificationPermission(),
    deviceToken: null,
  }),
  onMessage: () => () => undefined,
};
