import type { CachedQuery } from '@/types/queries';

/** Returns `query` with a `refetch` that also refetches `otherQueries`, so that one Retry reloads a whole screen. */
export function linkRefetches<Data>(
  query: CachedQuery<Data>,
  ...otherQueries: CachedQuery<unknown>[]
): CachedQuery<Data> {
  return {
    ...query,
    refetch: () =>
      Promise.all([query, ...otherQueries].map(({ refetch }) => refetch())),
  };
}
