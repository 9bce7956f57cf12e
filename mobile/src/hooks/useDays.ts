import type { Day, Today, Week } from '@noonplate/contracts';
import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getToday, getWeek, skipDate, unskipDate } from '@/services/dayService';
import { isInProgress } from '@/utils/deliveryStates';
import { TODAY_QUERY_KEY, useDayMutation, WEEK_QUERY_KEY } from './useOrders';

const PAYMENT_POLL_INTERVAL_MS = 5_000;
const DELIVERY_POLL_INTERVAL_MS = 30_000;

function getPollIntervalMs(today: Today | undefined): number | false {
  if (!today?.order || !isInProgress(today.order)) {
    return false;
  }
  return today.order.paymentStatus === 'paid'
    ? DELIVERY_POLL_INTERVAL_MS
    : PAYMENT_POLL_INTERVAL_MS;
}

export function useToday(): UseQueryResult<Today> {
  return useQuery({
    queryKey: TODAY_QUERY_KEY,
    queryFn: ({ signal }) => getToday(signal),
    refetchInterval: query => getPollIntervalMs(query.state.data),
    meta: { isPersisted: true },
  });
}

export function useWeek(): UseQueryResult<Week> {
  return useQuery({
    queryKey: WEEK_QUERY_KEY,
    queryFn: ({ signal }) => getWeek(signal),
    meta: { isPersisted: true },
  });
}

/** Skips or unskips a date that has no dish. */
export function useSetDateSkipped(
  date: string,
  onSuccess?: () => void,
): UseMutationResult<Day, Error, boolean> {
  return useDayMutation(
    (isSkipped: boolean) => (isSkipped ? skipDate(date) : unskipDate(date)),
    onSuccess,
  );
}
