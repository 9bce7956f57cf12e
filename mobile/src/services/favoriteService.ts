import type { Favorite, Page } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listFavorites(): Promise<Favorite[]> {
  return (await apiClient.get<Page<Favorite>>('/favorites')).data.items;
}

export async function addFavorite(dishId: string): Promise<void> {
  await apiClient.put(`/favorites/${dishId}`);
}

export async function removeFavorite(dishId: string): Promise<void> {
  await apiClient.delete(`/favorites/${dishId}`);
}
