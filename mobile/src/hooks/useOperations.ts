import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

export const OPERATIONS_QUERY_KEY = ['admin', 'operations'] as const;
const POLL_INTERVAL_MS = 15_000;

export type OperationsMutation<Variables> = UseMutationResult<
  void,
  Error,
  Variables
>;

/** Polls while its screen is focused. */
export function useOperationsQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [...OPERATIONS_QUERY_KEY, ...queryKey],
    queryFn,
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

/** Stays pending until the visible queries have reloaded, also after a refusal. */
export function useOperationsMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): OperationsMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: OPERATIONS_QUERY_KEY }),
  });
}
