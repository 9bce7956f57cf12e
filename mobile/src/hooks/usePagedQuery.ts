import type { Page } from '@noonplate/contracts';
import {
  hashKey,
  type InfiniteData,
  onlineManager,
  type QueryKey,
  type QueryMeta,
  type RefetchOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { truncateToFirstPage } from '@/services/queryCache';

/** `data` holds the items of all loaded pages. `refetch` reloads the first page and drops the others; an invalidation reloads them all. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Page<Item>>;
  meta?: QueryMeta;
  refetchInterval?: number;
  subscribed?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** An infinite query over a `{ items, nextCursor }` route, for `PagedList`. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryCache = useQueryClient().getQueryCache();
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    // Unlike undefined, null is unchanged by JSON persistence.
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
  const { refetch } = query;
  const queryHash = hashKey(options.queryKey);
  const refetchFirstPage = useCallback(
    (refetchOptions?: RefetchOptions) => {
      const cachedQuery = queryCache.get(queryHash);
      if (cachedQuery && onlineManager.isOnline()) {
        // Unlike `setQueryData`, this keeps `dataUpdatedAt` and `error`.
        cachedQuery.setState({
          data: truncateToFirstPage(cachedQuery.state.data),
        });
      }
      return refetch(refetchOptions);
    },
    [queryCache, queryHash, refetch],
  );
  return { ...query, refetch: refetchFirstPage };
}
