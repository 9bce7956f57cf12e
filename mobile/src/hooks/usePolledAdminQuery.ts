import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

const POLL_INTERVAL_MS = 15_000;

/** Polls while its screen is focused. */
export function usePolledAdminQuery<Response, Data = Response>(
  queryKey: QueryKey,
  queryFn: () => Promise<Response>,
  select?: (response: Response) => Data,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: ['admin', ...queryKey],
    queryFn,
    select,
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
