import type { Rating, RatingRequest } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function createRating(request: RatingRequest): Promise<Rating> {
  return (await apiClient.post<Rating>('/ratings', request)).data;
}

export async function updateRating({
  orderId,
  ...patch
}: RatingRequest): Promise<Rating> {
  return (await apiClient.patch<Rating>(`/ratings/${orderId}`, patch)).data;
}
