import { onlineManager } from '@tanstack/react-query';
import type { Connectivity, Unsubscribe } from '@/platform/types';
import { appStore } from '@/store/appStore';
import {
  isDeviceOnlineAtom,
  isOnlineAtom,
  isServerReachableAtom,
} from '@/store/connectivity';
import { checkHealth } from './systemService';

const HEALTH_CHECK_INTERVAL_MS = 3_000;

/** Mirrors device and server availability into react-query, and polls an unreachable server. */
export function monitorConnectivity(connectivity: Connectivity): Unsubscribe {
  let isCheckPending = false;

  async function checkUnreachableServer(): Promise<void> {
    if (
      isCheckPending ||
      !appStore.get(isDeviceOnlineAtom) ||
      appStore.get(isServerReachableAtom)
    ) {
      return;
    }
    isCheckPending = true;
    // The response interceptor records either outcome.
    await Promise.allSettled([checkHealth()]);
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
    void checkUnreachableServer();
  });
  const intervalId = setInterval(
    () => void checkUnreachableServer(),
    HEALTH_CHECK_INTERVAL_MS,
  );

  return () => {
    unsubscribe();
    clearInterval(intervalId);
  };
}
