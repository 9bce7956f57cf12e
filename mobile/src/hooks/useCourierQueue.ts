import type { User } from '@noonplate/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { createContext, useContext, useEffect, useState } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { clearCourierQueue } from '@/services/clearCourierQueue';
import { CourierQueue } from '@/services/CourierQueue';
import { sendQueueEntry } from '@/services/courierService';
import { appStore } from '@/store/appStore';
import { isDeviceOnlineAtom, isOnlineAtom } from '@/store/connectivity';
import { pendingEntriesAtom, queueEntriesAtom } from '@/store/courierQueue';
import { sessionAtom, sessionEndReasonAtom } from '@/store/session';
import { showToast } from '@/store/toasts';
import type { Run } from '@/types/courierQueue';
import { isInProgress } from '@/utils/deliveryStates';
import { reportUnexpectedError } from '@/utils/errors';
import { formatEntryCounts } from '@/utils/queueEntries';
import { cacheRunOrder, invalidateRun } from './useCourierRun';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

export const CourierQueueContext = createContext<CourierQueue | null>(null);

export function useCourierQueue(): CourierQueue {
  const queue = useContext(CourierQueueContext);
  if (!queue) {
    throw new Error('useCourierQueue requires a CourierQueueContext value');
  }
  return queue;
}

/** Runs the signed-in courier's queue while mounted. Null until its entries are restored. */
export function useOpenCourierQueue(): CourierQueue | null {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().data.id;
  const [restoredQueue, setRestoredQueue] = useState<CourierQueue | null>(null);
  const [restoreError, setRestoreError] = useState<Error>();

  useEffect(() => {
    const { cacheStorage, photoStorage, crashReporter } = platform;
    const queue = new CourierQueue({
      userId,
      cacheStorage,
      photoStorage,
      sendEntry: async entry => {
        try {
          await cacheRunOrder(
            queryClient,
            await sendQueueEntry(platform, entry),
          );
        } catch (error) {
          invalidateRun(queryClient);
          throw error;
        }
        // A backlog, such as a trip's Starts, refetches the run only after its last entry.
        if (appStore.get(pendingEntriesAtom).length === 1) {
          invalidateRun(queryClient);
        }
      },
      onChange: entries => appStore.set(queueEntriesAtom, entries),
      onError: error => reportUnexpectedError(crashReporter, error),
      onWriteError: error => {
        reportUnexpectedError(crashReporter, error);
        showToast({
          tone: 'error',
          message:
            "We couldn't save that on this phone. Keep Noonplate open until it's sent.",
        });
      },
    });
    const updateOnlineStatus = (): void =>
      queue.setOnline(appStore.get(isOnlineAtom));
    const subscriptions = [
      appStore.sub(isOnlineAtom, updateOnlineStatus),
      appStore.sub(isDeviceOnlineAtom, () => {
        updateOnlineStatus();
        queue.retryEntries();
      }),
    ];
    updateOnlineStatus();
    queue.restoreEntries().then(() => setRestoredQueue(queue), setRestoreError);

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queue.close();
      appStore.set(queueEntriesAtom, []);
      if (
        !appStore.get(sessionAtom) &&
        appStore.get(sessionEndReasonAtom) === 'account_deleted'
      ) {
        void queue.clearEntries();
      }
    };
  }, [platform, queryClient, userId]);

  // Continuing with an empty queue would overwrite the stored entries.
  if (restoreError) {
    throw restoreError;
  }
  return restoredQueue;
}

/** Clears the queue of a former courier, whose new role cannot send its entries. */
export function useCourierQueueCleanup({ id, role }: User): void {
  const platform = usePlatform();
  useEffect(() => {
    if (role === 'chef' || role === 'admin') {
      void clearCourierQueue(platform, id, error =>
        reportUnexpectedError(platform.crashReporter, error),
      );
    }
  }, [platform, id, role]);
}

/** Such as "1 delivery". Empty when nothing is pending. */
export function usePendingSummary(): string {
  return formatEntryCounts(useAtomValue(pendingEntriesAtom));
}

/** Undefined when nothing is pending and `run` has no open order. */
export function useCourierOfflineMessage(
  run: Run | undefined,
): string | undefined {
  const pendingSummary = usePendingSummary();
  if (pendingSummary) {
    return `Offline. ${pendingSummary} will be sent when you reconnect.`;
  }
  return run?.items.some(isInProgress)
    ? 'Offline. You can keep delivering.'
    : undefined;
}

/** Undefined while the courier can change their duty. */
export function useDutyDisabledReason({ isOnDuty }: Run): string | undefined {
  const isOnline = useIsOnline();
  const pendingSummary = usePendingSummary();
  if (!isOnline) {
    return 'Reconnect to change this';
  }
  // The server would reassign a stop whose Start is still queued.
  return isOnDuty && pendingSummary ? 'Sending your updates…' : undefined;
}
