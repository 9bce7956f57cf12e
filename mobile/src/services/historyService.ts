import type { Order, Page, ReorderOptions } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listOrderHistory(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Order>> {
  return (
    await apiClient.get<Page<Order>>('/orders', { params: { cursor }, signal })
  ).data;
}

export async function getReorderOptions(
  dishId: string,
): Promise<ReorderOptions> {
  return (
    await apiClient.get<ReorderOptions>(`/dishes/${dishId}/reorder-options`)
  ).data;
}
