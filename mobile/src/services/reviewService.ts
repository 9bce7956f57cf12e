import type {
  OverrideOption,
  ReviewItem,
  ReviewPage,
  ReviewQuery,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getReviewPage(
  date: string,
  params: ReviewQuery,
  signal: AbortSignal,
): Promise<ReviewPage> {
  return (
    await apiClient.get<ReviewPage>(`/chef/review/${date}`, { params, signal })
  ).data;
}

export async function listOverrideOptions(
  orderId: string,
): Promise<OverrideOption[]> {
  return (
    await apiClient.get<{ items: OverrideOption[] }>(
      `/chef/orders/${orderId}/options`,
    )
  ).data.items;
}

export async function overrideOrder(
  orderId: string,
  dishId: string,
): Promise<ReviewItem> {
  return (
    await apiClient.post<ReviewItem>(`/chef/orders/${orderId}/override`, {
      dishId,
    })
  ).data;
}
