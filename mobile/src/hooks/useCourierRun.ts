import type { CourierOrder, CourierRun } from '@noonplate/contracts';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { getCourierRun, updateDuty } from '@/services/courierService';
import { pendingEntriesAtom } from '@/store/courierQueue';
import type { Run } from '@/types/courierQueue';
import { applyPendingEntries } from '@/utils/queueEntries';
import { useServerTimeSelector } from './useServerNow';

const RUN_QUERY_KEY = ['courierRun'] as const;
const RUN_POLL_INTERVAL_MS = 30_000;

/** Today's run with the queue's pending entries applied. `data` is undefined while the cached run is from an earlier date. */
export function useCourierRun(): UseQueryResult<Run | undefined> {
  const { photoStorage } = usePlatform();
  const queryClient = useQueryClient();
  const pendingEntries = useAtomValue(pendingEntriesAtom);
  const expiredDate = useServerTimeSelector(nowMs => {
    const run = queryClient.getQueryData<CourierRun>(RUN_QUERY_KEY);
    return run && nowMs >= Date.parse(run.dayEndsAt) ? run.date : '';
  });

  useEffect(() => {
    if (expiredDate) {
      invalidateRun(queryClient);
    }
  }, [expiredDate, queryClient]);

  return useQuery({
    queryKey: RUN_QUERY_KEY,
    queryFn: ({ signal }) => getCourierRun(signal),
    select: useCallback(
      (run: CourierRun) =>
        run.date === expiredDate
          ? undefined
          : applyPendingEntries(run, pendingEntries, photoStorage.getPhotoUri),
      [expiredDate, pendingEntries, photoStorage],
    ),
    refetchInterval: RUN_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function invalidateRun(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: RUN_QUERY_KEY });
}

async function updateCachedRun(
  queryClient: QueryClient,
  updateRun: (run: CourierRun) => CourierRun,
): Promise<void> {
  // A poll that started before the write would restore the previous state.
  await queryClient.cancelQueries({ queryKey: RUN_QUERY_KEY });
  queryClient.setQueryData<CourierRun>(
    RUN_QUERY_KEY,
    run => run && updateRun(run),
  );
}

export function cacheRunOrder(
  queryClient: QueryClient,
  order: CourierOrder,
): Promise<void> {
  return updateCachedRun(queryClient, run => ({
    ...run,
    items: run.items.map(item =>
      // Route positions are consistent only within one run response.
      item.id === order.id
        ? { ...order, stopNumber: item.stopNumber, tripNumber: item.tripNumber }
        : item,
    ),
  }));
}

export function useUpdateDuty(): UseMutationResult<CourierRun, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateDuty,
    onSuccess: run => updateCachedRun(queryClient, () => run),
    onError: () => invalidateRun(queryClient),
  });
}
