import type {
  ChefDish,
  DishComment,
  DishRatingSummary,
} from '@noonplate/contracts';
import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getChefDish,
  getDishRatingSummary,
  listChefDishes,
  listDishComments,
} from '@/services/chefDishService';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const DISHES_QUERY_KEY = ['chef', 'dishes'] as const;

export function useChefDishes(
  select?: (dishes: ChefDish[]) => ChefDish[],
): UseQueryResult<ChefDish[]> {
  return useQuery({
    queryKey: DISHES_QUERY_KEY,
    queryFn: ({ signal }) => listChefDishes(signal),
    select,
  });
}

export function getChefDishQueryKey(dishId: string): QueryKey {
  return [...DISHES_QUERY_KEY, dishId];
}

export function useChefDish(dishId: string): UseQueryResult<ChefDish> {
  return useQuery({
    queryKey: getChefDishQueryKey(dishId),
    queryFn: ({ signal }) => getChefDish(dishId, signal),
  });
}

export function useDishRatingSummary(
  dishId: string,
): UseQueryResult<DishRatingSummary> {
  return useQuery({
    queryKey: [...DISHES_QUERY_KEY, dishId, 'ratingSummary'],
    queryFn: ({ signal }) => getDishRatingSummary(dishId, signal),
  });
}

export function useDishComments(dishId: string): PagedQuery<DishComment> {
  return usePagedQuery({
    queryKey: [...DISHES_QUERY_KEY, dishId, 'comments'],
    fetchPage: (cursor, signal) => listDishComments(dishId, cursor, signal),
  });
}
