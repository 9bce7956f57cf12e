import type {
  OverrideOption,
  ReviewItem,
  ReviewPage,
  ReviewQuery,
} from '@noonplate/contracts';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  getReviewPage,
  listOverrideOptions,
  overrideOrder,
} from '@/services/reviewService';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const REVIEW_QUERY_KEY = ['review'] as const;

interface Review {
  itemsQuery: PagedQuery<ReviewItem>;
  /** From the latest page, so they stay visible while another filter or search loads. */
  counts: ReviewPage['counts'] | undefined;
}

export function useReview(
  date: string,
  query: Pick<ReviewQuery, 'search' | 'filter'>,
): Review {
  const [latest, setLatest] = useState<{
    date: string;
    search?: string;
    counts: ReviewPage['counts'];
  }>();
  const itemsQuery = usePagedQuery({
    queryKey: [...REVIEW_QUERY_KEY, date, query],
    fetchPage: async (cursor, signal) => {
      const page = await getReviewPage(date, { ...query, cursor }, signal);
      setLatest({ date, search: query.search, counts: page.counts });
      return page;
    },
    subscribed: useIsFocused(),
  });
  const hasCounts =
    latest?.date === date &&
    (latest.search === query.search || itemsQuery.isFetching);
  return { itemsQuery, counts: hasCounts ? latest.counts : undefined };
}

export function useOverrideOptions(
  orderId: string,
): UseQueryResult<OverrideOption[]> {
  return useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'options', orderId],
    queryFn: () => listOverrideOptions(orderId),
    // One tap overrides, so a cached list must not be replaced after it is shown.
    gcTime: 0,
  });
}

/** The mutation's variable is the id of the new dish. */
export function useOverrideOrder(
  orderId: string,
): UseMutationResult<ReviewItem, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (dishId: string) => overrideOrder(orderId, dishId),
    // An override also changes the menu's and the kitchen's portion counts.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
