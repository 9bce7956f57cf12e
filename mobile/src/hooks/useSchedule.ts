import type {
  PauseRequest,
  SavedSchedule,
  Schedule,
  ScheduleDay,
  ScheduleRequest,
  ScheduleTerms,
} from '@noonplate/contracts';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getSchedule,
  getScheduleTerms,
  pauseSchedule,
  resumeSchedule,
  saveScheduleDays,
  startSchedule,
} from '@/services/scheduleService';
import { showToast } from '@/store/toasts';
import { formatSchedule } from '@/utils/schedule';
import { CURRENT_USER_QUERY_KEY } from './useCurrentUser';
import { invalidateOrders } from './useOrders';
import { useShowPlanChanges } from './useShowPlanChanges';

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

/** Reloads the schedule and the orders in the background. */
export function invalidatePlan(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: SCHEDULE_QUERY_KEY });
  void invalidateOrders(queryClient);
}

type ScheduleMutation<Variables> = UseMutationResult<
  SavedSchedule,
  Error,
  Variables
>;

function useScheduleMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<SavedSchedule>,
  successTitle: string,
): ScheduleMutation<Variables> {
  const queryClient = useQueryClient();
  const showPlanChanges = useShowPlanChanges();
  return useMutation<SavedSchedule, Error, Variables>({
    mutationFn,
    onSuccess: ({ changedOrders, unplannedDates, ...schedule }) => {
      queryClient.setQueryData(SCHEDULE_QUERY_KEY, schedule);
      showPlanChanges(successTitle, { changedOrders, unplannedDates });
    },
    onSettled: () => invalidatePlan(queryClient),
  });
}

export function useSaveScheduleDays(): ScheduleMutation<ScheduleDay[]> {
  return useScheduleMutation(saveScheduleDays, 'Delivery days saved');
}

export function usePauseSchedule(): ScheduleMutation<PauseRequest> {
  return useScheduleMutation(pauseSchedule, 'Pause saved');
}

/** `isUpcoming` is true when the pause has not started. */
export function useResumeSchedule(isUpcoming: boolean): ScheduleMutation<void> {
  return useScheduleMutation(
    resumeSchedule,
    isUpcoming ? 'Pause removed' : 'Meals resumed',
  );
}
