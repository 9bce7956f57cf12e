import type { DeviceRequest } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function registerDevice(request: DeviceRequest): Promise<void> {
  await apiClient.post('/devices', request);
}
