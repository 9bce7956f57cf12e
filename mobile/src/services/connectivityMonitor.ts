import { onlineManager } from '@tanstack/react-query';
import type { Connectivity, Unsubscribe } from '@/platform/types';
import { appStore } from '@/store/appStore';
import {
  isDeviceOnlineAtom,
  isOnlineAtom,
  serverStatusAtom,
} from '@/store/connectivity';
import { hasErrorCode } from '@/utils/errors';
import { checkHealth } from './systemService';

const HEALTH_CHECK_INTERVAL_MS = 3_000;

/** Mirrors device and server availability into react-query, and polls an unreachable server. */
export function monitorConnectivity(connectivity: Connectivity): Unsubscribe {
  let isCheckPending = false;

  async function checkServerStatus(): Promise<void> {
    if (
      isCheckPending ||
      !appStore.get(isDeviceOnlineAtom) ||
      appStore.get(serverStatusAtom) === 'reachable'
    ) {
      return;
    }
    isCheckPending = true;
    await checkHealth().catch((error: unknown) => {
      // The response interceptor records every other outcome.
      if (hasErrorCode(error, 'timeout')) {
        appStore.set(serverStatusAtom, 'unreachable');
      }
    });
    isCheckPending = false;
  }

  // Replaces react-query's default listener for browser events.
  onlineManager.setEventListener(setOnline => {
    setOnline(appStore.get(isOnlineAtom));
    return appStore.sub(isOnlineAtom, () =>
      setOnline(appStore.get(isOnlineAtom)),
    );
  });
  const unsubscribe = connectivity.subscribe(isOnline => {
    appStore.set(isDeviceOnlineAtom, isOnline);
    void checkServerStatus();
  });
  const intervalId = setInterval(
    () => void checkServerStatus(),
    HEALTH_CHECK_INTERVAL_MS,
  );

  return () => {
    unsubscribe();
    clearInterval(intervalId);
  };
}
