import type {
  CourierOrder,
  CourierRun,
  PingRequest,
} from '@noonplate/contracts';
import type { AppPlatform } from '@/platform/types';
import { ApiError } from '@/types/ApiError';
import type { QueueEntry } from '@/types/courierQueue';
import { apiClient, UPLOAD_TIMEOUT_MS } from './apiClient';

type PhotoPlatform = Pick<AppPlatform, 'appendPhoto' | 'photoStorage'>;

export async function getCourierRun(signal: AbortSignal): Promise<CourierRun> {
  return (await apiClient.get<CourierRun>('/courier/run', { signal })).data;
}

export async function updateDuty(isOnDuty: boolean): Promise<CourierRun> {
  return (await apiClient.put<CourierRun>('/courier/duty', { isOnDuty })).data;
}

async function createPhotoForm(
  { appendPhoto, photoStorage }: PhotoPlatform,
  fileName: string,
): Promise<FormData> {
  // React Native reports a missing file as a network error, which would be retried indefinitely.
  if (!(await photoStorage.hasPhoto(fileName))) {
    throw new ApiError('invalid_image', `file ${fileName} does not exist`);
  }
  const form = new FormData();
  await appendPhoto(form, 'photo', photoStorage.getPhotoUri(fileName));
  return form;
}

export async function sendQueueEntry(
  platform: PhotoPlatform,
  { idempotencyKey, orderId, at, action }: QueueEntry,
): Promise<CourierOrder> {
  const { type, ...fields } = action;
  const url = `/courier/orders/${orderId}/${type}`;
  const headers = { 'Idempotency-Key': idempotencyKey };
  const response =
    action.type === 'photo'
      ? await apiClient.post<CourierOrder>(
          url,
          await createPhotoForm(platform, action.fileName),
          { headers, timeout: UPLOAD_TIMEOUT_MS },
        )
      : await apiClient.post<CourierOrder>(url, { ...fields, at }, { headers });
  return response.data;
}

export async function sendPing(request: PingRequest): Promise<void> {
  await apiClient.post('/courier/pings', request);
}
