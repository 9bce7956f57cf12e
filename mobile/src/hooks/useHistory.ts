import type { Day, Order, Page, ReorderOptions } from '@noonplate/contracts';
import {
  type InfiniteData,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getReorderOptions, listOrderHistory } from '@/services/historyService';
import { changeOrder } from '@/services/orderService';
import { ORDERS_QUERY_KEY, useDayMutation } from './useOrders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const HISTORY_QUERY_KEY = [...ORDERS_QUERY_KEY, 'history'] as const;

export function useOrderHistory(): PagedQuery<Order> {
  return usePagedQuery({
    queryKey: HISTORY_QUERY_KEY,
    fetchPage: listOrderHistory,
    meta: { isPersisted: true },
  });
}

/** Reads the loaded history pages without a request. */
export function useCachedHistoryOrder(orderId: string): Order | undefined {
  return useQueryClient()
    .getQueryData<InfiniteData<Page<Order>>>(HISTORY_QUERY_KEY)
    ?.pages.flatMap(page => page.items)
    .find(order => order.id === orderId);
}

export function useReorderOptions(
  dishId: string,
): UseQueryResult<ReorderOptions> {
  return useQuery({
    queryKey: [...ORDERS_QUERY_KEY, 'reorderOptions', dishId],
    queryFn: () => getReorderOptions(dishId),
    // One tap swaps, so a cached list must not be replaced after it is shown.
    gcTime: 0,
  });
}

/** The mutation's variable is the id of the order to swap. */
export function useReorderDish(
  dishId: string,
  onSuccess: (day: Day) => void,
): UseMutationResult<Day, Error, string> {
  return useDayMutation(
    (orderId: string) => changeOrder(orderId, { type: 'swap', dishId }),
    onSuccess,
  );
}
