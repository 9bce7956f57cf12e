import type { Favorite } from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  addFavorite,
  listFavorites,
  removeFavorite,
} from '@/services/favoriteService';
import { WEEK_QUERY_KEY } from './useOrders';

const FAVORITES_QUERY_KEY = ['favorites'] as const;
// Every mounted FavoriteButton observes the query, so without this each list row would refetch it.
const FAVORITES_STALE_TIME_MS = 10_000;

interface FavoriteChange {
  dishId: string;
  isFavorite: boolean;
}

export function useFavorites(): UseQueryResult<Favorite[]> {
  return useQuery({
    queryKey: FAVORITES_QUERY_KEY,
    queryFn: listFavorites,
    staleTime: FAVORITES_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

/** False until the favorites have loaded. */
export function useIsFavorite(dishId: string): boolean {
  return (
    useFavorites().data?.some(favorite => favorite.dishId === dishId) ?? false
  );
}

export function useSetFavorite(): UseMutationResult<
  void,
  Error,
  FavoriteChange
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ dishId, isFavorite }) =>
      isFavorite ? addFavorite(dishId) : removeFavorite(dishId),
    onSuccess: () => {
      // The server re-plans the week's recommendations.
      void queryClient.invalidateQueries({ queryKey: WEEK_QUERY_KEY });
      return queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY });
    },
  });
}
