import type {
  KitchenDay,
  LabelUrl,
  ShortagePreview,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

function getDishPath(date: string, dishId: string): string {
  return `/chef/kitchen/${date}/dishes/${dishId}`;
}

export async function getKitchenDay(
  date: string | undefined,
  signal: AbortSignal,
): Promise<KitchenDay> {
  return (
    await apiClient.get<KitchenDay>('/chef/kitchen', {
      params: { date },
      signal,
    })
  ).data;
}

export async function startDish(date: string, dishId: string): Promise<void> {
  await apiClient.post(`${getDishPath(date, dishId)}/start`);
}

export async function previewShortage(
  date: string,
  dishId: string,
  missingPortionCount: number,
): Promise<ShortagePreview> {
  return (
    await apiClient.get<ShortagePreview>(
      `${getDishPath(date, dishId)}/shortage-preview`,
      { params: { missingPortionCount } },
    )
  ).data;
}

export async function reportShortage(
  date: string,
  dishId: string,
  preview: ShortagePreview,
  idempotencyKey: string,
): Promise<void> {
  await apiClient.post(`${getDishPath(date, dishId)}/shortages`, preview, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}

export async function createLabelUrl(
  date: string,
  dishId: string | undefined,
): Promise<string> {
  return (
    await apiClient.post<LabelUrl>(`/chef/kitchen/${date}/label-urls`, {
      dishId,
    })
  ).data.url;
}
