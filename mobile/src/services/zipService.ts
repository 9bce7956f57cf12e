import type { ZipAvailability } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getZipAvailability(
  zip: string,
): Promise<ZipAvailability> {
  return (await apiClient.get<ZipAvailability>(`/zips/${zip}`)).data;
}
