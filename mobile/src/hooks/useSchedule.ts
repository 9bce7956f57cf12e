import type {
  Schedule,
  ScheduleRequest,
  ScheduleTerms,
} from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getSchedule,
  getScheduleTerms,
  startSchedule,
} from '@/services/scheduleService';
import { showToast } from '@/store/toasts';
import { formatSchedule } from '@/utils/schedule';
import { CURRENT_USER_QUERY_KEY } from './useCurrentUser';

const SCHEDULE_QUERY_KEY = ['schedule'] as const;
const TERMS_QUERY_KEY = ['scheduleTerms'] as const;
const TERMS_REFETCH_INTERVAL_MS = 30_000;

export function useSchedule(): UseQueryResult<Schedule> {
  return useQuery({
    queryKey: SCHEDULE_QUERY_KEY,
    queryFn: getSchedule,
    meta: { isPersisted: true },
  });
}

/** Polls, because `startDates` changes at the cutoff and at midnight. */
export function useScheduleTerms(): UseQueryResult<ScheduleTerms> {
  return useQuery({
    queryKey: TERMS_QUERY_KEY,
    queryFn: getScheduleTerms,
    refetchInterval: TERMS_REFETCH_INTERVAL_MS,
    // Cached terms could predate an edit of the preferences or the address.
    gcTime: 0,
  });
}

/** Completes onboarding: the refetched user opens the customer's navigator. */
export function useStartSchedule(): UseMutationResult<
  Schedule,
  Error,
  ScheduleRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: startSchedule,
    onSuccess: async (schedule, request) => {
      await queryClient.invalidateQueries(
        { queryKey: CURRENT_USER_QUERY_KEY },
        { throwOnError: true },
      );
      const message = formatSchedule(schedule);
      if (message !== formatSchedule(request)) {
        showToast({ title: 'Your plan had already started', message });
      }
    },
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: TERMS_QUERY_KEY }),
  });
}
