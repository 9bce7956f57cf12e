import type { CourierOrder, CourierRun } from '@noonplate/contracts';
import type { CourierFailReason } from '@noonplate/contracts/constants';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import {
  completeDelivery,
  failDelivery,
  getCourierRun,
  startDelivery,
  uploadProofPhoto,
} from '@/services/courierService';

const RUN_QUERY_KEY = ['courierRun'] as const;
const RUN_POLL_INTERVAL_MS = 30_000;

type RunMutation<Variables> = UseMutationResult<
  CourierOrder[],
  Error,
  Variables
>;

export function useCourierRun(): UseQueryResult<CourierRun> {
  return useQuery({
    queryKey: RUN_QUERY_KEY,
    queryFn: ({ signal }) => getCourierRun(signal),
    refetchInterval: RUN_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** Writes the returned orders into the cached run, then reloads it: stop numbers can have changed. */
function useRunMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<CourierOrder[]>,
): RunMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async changedOrders => {
      // A poll that started before the mutation would restore the previous state.
      await queryClient.cancelQueries({ queryKey: RUN_QUERY_KEY });
      queryClient.setQueryData<CourierRun>(
        RUN_QUERY_KEY,
        run =>
          run && {
            ...run,
            items: run.items.map(
              order => changedOrders.find(({ id }) => id === order.id) ?? order,
            ),
          },
      );
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: RUN_QUERY_KEY });
    },
  });
}

export function useStartDeliveries(): RunMutation<string[]> {
  return useRunMutation(orderIds => Promise.all(orderIds.map(startDelivery)));
}

export function useUploadProofPhoto(orderId: string): RunMutation<string> {
  const platform = usePlatform();
  return useRunMutation(async photoUri => [
    await uploadProofPhoto(platform, orderId, photoUri),
  ]);
}

export function useCompleteDelivery(orderId: string): RunMutation<void> {
  return useRunMutation(async () => [await completeDelivery(orderId)]);
}

export function useFailDelivery(
  orderId: string,
): RunMutation<CourierFailReason> {
  return useRunMutation(async reason => [
    await failDelivery(orderId, { reason }),
  ]);
}
