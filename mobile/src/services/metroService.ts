import type { Metro, Page } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listMetros(): Promise<Metro[]> {
  return (await apiClient.get<Page<Metro>>('/admin/metros')).data.items;
}
