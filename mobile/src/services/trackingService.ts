import type { Tracking } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getTracking(
  orderId: string,
  signal: AbortSignal,
): Promise<Tracking> {
  return (await apiClient.get<Tracking>(`/tracking/${orderId}`, { signal }))
    .data;
}
