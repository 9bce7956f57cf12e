import type {
  AllergenCheck,
  ChefDish,
  DishComment,
  DishPatchRequest,
  DishPhotoUpload,
  DishRatingSummary,
  DishRequest,
  EditImpact,
  Page,
  SavedDish,
} from '@noonplate/contracts';
import type { AppPlatform } from '@/platform/types';
import { apiClient, UPLOAD_TIMEOUT_MS } from './apiClient';

export async function listChefDishes(signal: AbortSignal): Promise<ChefDish[]> {
  return (await apiClient.get<Page<ChefDish>>('/chef/dishes', { signal })).data
    .items;
}

export async function getChefDish(
  dishId: string,
  signal?: AbortSignal,
): Promise<ChefDish> {
  return (await apiClient.get<ChefDish>(`/chef/dishes/${dishId}`, { signal }))
    .data;
}

export async function createDish(request: DishRequest): Promise<ChefDish> {
  return (await apiClient.post<ChefDish>('/chef/dishes', request)).data;
}

export async function updateDish(
  dishId: string,
  request: DishPatchRequest,
): Promise<SavedDish> {
  return (await apiClient.patch<SavedDish>(`/chef/dishes/${dishId}`, request))
    .data;
}

export async function getDishEditImpact(
  dishId: string,
  request: DishPatchRequest,
): Promise<EditImpact> {
  return (
    await apiClient.post<EditImpact>(`/chef/dishes/${dishId}/impact`, request)
  ).data;
}

export async function uploadDishPhoto(
  { appendPhoto }: Pick<AppPlatform, 'appendPhoto'>,
  photoUri: string,
): Promise<DishPhotoUpload> {
  const form = new FormData();
  await appendPhoto(form, 'photo', photoUri);
  return (
    await apiClient.post<DishPhotoUpload>('/chef/dish-photos', form, {
      timeout: UPLOAD_TIMEOUT_MS,
    })
  ).data;
}

export async function checkAllergens(
  ingredients: string[],
  signal?: AbortSignal,
): Promise<AllergenCheck[]> {
  return (
    await apiClient.post<{ items: AllergenCheck[] }>(
      '/chef/allergen-checks',
      { ingredients },
      { signal },
    )
  ).data.items;
}

export async function getDishRatingSummary(
  dishId: string,
  signal: AbortSignal,
): Promise<DishRatingSummary> {
  return (
    await apiClient.get<DishRatingSummary>(
      `/chef/dishes/${dishId}/rating-summary`,
      { signal },
    )
  ).data;
}

export async function listDishComments(
  dishId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<DishComment>> {
  return (
    await apiClient.get<Page<DishComment>>(`/chef/dishes/${dishId}/comments`, {
      params: { cursor },
      signal,
    })
  ).data;
}
