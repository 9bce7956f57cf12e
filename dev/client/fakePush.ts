import type { PermissionStatus, Push } from '../../mobile/src/platform/types';
import { createDevApi } from './devApi';
import { startPolling } from './startPolling';

const POLL_INTERVAL_MS = 1_000;

interface FakePushOptions {
  apiUrl: string;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** The source of simulated taps in the system's notification area. */
  subscribeToOpenedPushes?: Push['onMessage'];
}

/** Delivers the pushes that the server's fake sent to this device's token. */
export function createFakePush({
  apiUrl,
  getPermission,
  requestPermission,
  subscribeToOpenedPushes,
}: FakePushOptions): Push {
  const devApi = createDevApi(apiUrl);
  const deviceToken = `device-${Math.random().toString(36).slice(2)}`;
  const listeners = new Set<Parameters<Push['onMessage']>[0]>();
  let isRegistered = false;
  let afterId: string | undefined;

  startPolling(async () => {
    if (!isRegistered || listeners.size === 0) {
      return;
    }
    const messages = await devApi.listMessages({ deviceToken, afterId });
    const isGranted = (await getPermission()) === 'granted';
    for (const { id, kind, orderId, title, text } of messages) {
      afterId = id;
      if (kind && isGranted) {
        for (const listener of listeners) {
          listener({ kind, orderId, title, text, isOpened: false });
        }
      }
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission,
    register: async () => {
      const permission = await requestPermission();
      isRegistered = permission === 'granted';
      return { permission, deviceToken: isRegistered ? deviceToken : null };
    },
    onMessage: listener => {
      listeners.add(listener);
      const unsubscribe = subscribeToOpenedPushes?.(listener);
      return () => {
        unsubscribe?.();
        listeners.delete(listener);
      };
    },
  };
}
