import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppPlatform } from '@/platform/types';
import { configureApiClient } from '@/services/apiClient';
import { getUserByToken } from '@/services/authService';
import { monitorConnectivity } from '@/services/connectivityMonitor';
import { appStore } from '@/store/appStore';
import { inviteAtom, restoreInvite, saveInvite } from '@/store/invite';
import { openUrl } from '@/store/links';
import {
  clockOffsetMsAtom,
  restoreClockOffset,
  saveClockOffset,
} from '@/store/serverClock';
import { restoreSession } from '@/store/session';
import { reportUnexpectedError } from '@/utils/errors';

/** Connects the data layer to `platform`. Returns true once the stored state is restored. */
export function useAppStartup(platform: AppPlatform): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const { cacheStorage, connectivity, crashReporter } = platform;
    const handleError = (error: unknown): void =>
      reportUnexpectedError(crashReporter, error);
    const subscriptions = [
      configureApiClient(platform),
      monitorConnectivity(connectivity),
      // Precedes `subscribeToLinks`, which can deliver the launch URL synchronously.
      appStore.sub(inviteAtom, () => {
        saveInvite(cacheStorage).catch(handleError);
      }),
      platform.subscribeToLinks(openUrl),
      appStore.sub(clockOffsetMsAtom, () => {
        saveClockOffset(cacheStorage).catch(handleError);
      }),
    ];
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
    void Promise.all([
      restoreSession(platform, getUserByToken).catch(handleError),
      restoreClockOffset(cacheStorage).catch(handleError),
      restoreInvite(cacheStorage).catch(handleError),
    ]).then(() => setIsReady(true));

    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [platform]);

  return isReady;
}
