import type {
  CourierOrder,
  CourierRun,
  FailDeliveryRequest,
  PingRequest,
} from '@noonplate/contracts';
import type { AppPlatform } from '@/platform/types';
import { apiClient } from './apiClient';

export async function getCourierRun(signal: AbortSignal): Promise<CourierRun> {
  return (await apiClient.get<CourierRun>('/courier/run', { signal })).data;
}

export async function startDelivery(orderId: string): Promise<CourierOrder> {
  const url = `/courier/orders/${orderId}/start`;
  return (await apiClient.post<CourierOrder>(url)).data;
}

export async function uploadProofPhoto(
  platform: Pick<AppPlatform, 'appendPhoto'>,
  orderId: string,
  photoUri: string,
): Promise<CourierOrder> {
  const url = `/courier/orders/${orderId}/photo`;
  const form = new FormData();
  await platform.appendPhoto(form, 'photo', photoUri);
  return (await apiClient.post<CourierOrder>(url, form)).data;
}

export async function completeDelivery(orderId: string): Promise<CourierOrder> {
  const url = `/courier/orders/${orderId}/deliver`;
  return (await apiClient.post<CourierOrder>(url)).data;
}

export async function failDelivery(
  orderId: string,
  request: FailDeliveryRequest,
): Promise<CourierOrder> {
  const url = `/courier/orders/${orderId}/fail`;
  return (await apiClient.post<CourierOrder>(url, request)).data;
}

export async function sendPing(request: PingRequest): Promise<void> {
  await apiClient.post('/courier/pings', request);
}
