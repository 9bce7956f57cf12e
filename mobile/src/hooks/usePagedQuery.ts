import type { Page } from '@noonplate/contracts';
import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** `data` holds the items of all loaded pages. */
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
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    // Unlike undefined, null is unchanged by JSON persistence.
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
}
