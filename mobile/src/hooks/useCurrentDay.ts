import type { Today } from '@noonplate/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useEffect } from 'react';
import type { CachedQuery } from '@/types/queries';
import { useToday, useWeek } from './useDays';
import { invalidateOrders } from './useOrders';
import { useServerTimeSelector } from './useServerNow';

function countElapsedDays({ dayEndsAt }: Today, nowMs: number): number {
  return Math.max(
    0,
    Math.floor((nowMs - Date.parse(dayEndsAt)) / millisecondsInDay) + 1,
  );
}

/** Like `useToday`, but reloads at `dayEndsAt` and reads the new date from the cached week until a response arrives. */
export function useCurrentDay(): CachedQuery<Today> {
  const queryClient = useQueryClient();
  const { data: today, dataUpdatedAt, error, isFetching, refetch } = useToday();
  const weekQuery = useWeek();
  const elapsedDayCount = useServerTimeSelector(nowMs =>
    today ? countElapsedDays(today, nowMs) : 0,
  );

  useEffect(() => {
    if (elapsedDayCount > 0) {
      void invalidateOrders(queryClient);
    }
  }, [elapsedDayCount, queryClient]);

  const status = { error, isFetching, refetch };
  if (!today || elapsedDayCount === 0) {
    return { ...status, data: today, dataUpdatedAt };
  }
  const day = weekQuery.data?.days.find(
    ({ date }) =>
      differenceInCalendarDays(parseISO(date), parseISO(today.date)) ===
      elapsedDayCount,
  );
  const dayEndsAt = new Date(
    Date.parse(today.dayEndsAt) + elapsedDayCount * millisecondsInDay,
  ).toISOString();
  return {
    ...status,
    data: day && { ...today, ...day, dayEndsAt },
    dataUpdatedAt: weekQuery.dataUpdatedAt,
  };
}
