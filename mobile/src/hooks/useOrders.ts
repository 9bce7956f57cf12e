import type {
  Alternative,
  CheckoutQuote,
  Day,
  Order,
  Today,
  Week,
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
  changeOrder,
  getCheckoutQuote,
  getOrder,
  listAlternatives,
  type OrderAction,
} from '@/services/orderService';
import { showRetryableErrorToast } from '@/store/toasts';

/** The prefix of every query whose data depends on an order. */
export const ORDERS_QUERY_KEY = ['orders'] as const;
export const TODAY_QUERY_KEY = [...ORDERS_QUERY_KEY, 'today'] as const;
export const WEEK_QUERY_KEY = [...ORDERS_QUERY_KEY, 'week'] as const;

function getOrderQueryKey(orderId: string): string[] {
  return [...ORDERS_QUERY_KEY, orderId];
}

export function invalidateOrders(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });
}

/** Writes a mutation's response to every cached query that holds `day.date`. */
function updateCachedDay(queryClient: QueryClient, day: Day): void {
  queryClient.setQueryData<Today>(TODAY_QUERY_KEY, today =>
    today?.date === day.date ? { ...today, ...day } : undefined,
  );
  queryClient.setQueryData<Week>(
    WEEK_QUERY_KEY,
    week =>
      week && {
        days: week.days.map(item => (item.date === day.date ? day : item)),
      },
  );
  if (day.order) {
    queryClient.setQueryData(getOrderQueryKey(day.order.id), day.order);
  }
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: getOrderQueryKey(orderId),
    queryFn: ({ signal }) => getOrder(orderId, signal),
  });
}

export function useAlternatives(
  orderId: string,
): UseQueryResult<Alternative[]> {
  return useQuery({
    queryKey: [...getOrderQueryKey(orderId), 'alternatives'],
    queryFn: () => listAlternatives(orderId),
    // One tap swaps, so a cached list must not be replaced after it is shown.
    gcTime: 0,
  });
}

export function useCheckoutQuote({
  id,
  subtotalCents,
}: Order): UseQueryResult<CheckoutQuote> {
  return useQuery({
    queryKey: [...getOrderQueryKey(id), 'checkout', subtotalCents],
    queryFn: () => getCheckoutQuote(id),
    // A cached quote can hold outdated balances.
    gcTime: 0,
  });
}

/**
 * A rejection shows its reason and reloads the orders. Unlike a callback passed to `mutate`,
 * `onSuccess` runs even when the change unmounts the caller.
 */
export function useDayMutation<Result extends Day, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onSuccess?: (day: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const mutation: UseMutationResult<Result, Error, Variables> = useMutation({
    mutationFn,
    onSuccess: day => {
      updateCachedDay(queryClient, day);
      onSuccess?.(day);
    },
    onError: (error, variables) =>
      showRetryableErrorToast(error, () => mutation.mutate(variables)),
    // Not awaited: an offline refetch stays pending until reconnection.
    onSettled: () => void invalidateOrders(queryClient),
  });
  return mutation;
}

export function useChangeOrder(
  orderId: string,
  onSuccess?: (order: Order) => void,
): UseMutationResult<Day, Error, OrderAction> {
  return useDayMutation(
    (action: OrderAction) => changeOrder(orderId, action),
    ({ order }) => onSuccess?.(order),
  );
}
