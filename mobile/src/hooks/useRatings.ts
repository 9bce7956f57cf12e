import type { Rating, RatingRequest } from '@noonplate/contracts';
import { RATING_EDIT_DAYS } from '@noonplate/contracts/constants';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { createRating, updateRating } from '@/services/ratingService';
import { invalidateOrders } from './useOrders';
import { useServerTimeSelector } from './useServerNow';

/** Also reloads the orders after a rejection, which brings in an existing rating. */
export function useSaveRating(
  isEditing: boolean,
): UseMutationResult<Rating, Error, RatingRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isEditing ? updateRating : createRating,
    onSettled: () => void invalidateOrders(queryClient),
  });
}

export function useIsRatingEditable(
  rating: Rating | null | undefined,
): boolean {
  return useServerTimeSelector(
    nowMs =>
      !!rating &&
      nowMs <
        Date.parse(rating.createdAt) + milliseconds({ days: RATING_EDIT_DAYS }),
  );
}
