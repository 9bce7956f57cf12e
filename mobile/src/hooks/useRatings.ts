import type { Rating, RatingRequest } from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { createRating } from '@/services/ratingService';
import { invalidateOrders } from './useOrders';

/** Also reloads the orders after a rejection, which brings in an existing rating. */
export function useRateOrder(): UseMutationResult<
  Rating,
  Error,
  RatingRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createRating,
    onSettled: () => void invalidateOrders(queryClient),
  });
}
