import type { Rating, RatingRequest } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function createRating(request: RatingRequest): Promise<Rating> {
  return (await apiClient.post<Rating>('/ratings', request)).data;
}
