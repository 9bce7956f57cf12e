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
import { showErrorToast } from '@/store/toasts';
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

/**
 * `isFavorite` is false until the favorites have loaded, and shows a pending change at once.
 * `onRemoved` runs even when the removal unmounts the caller.
 */
export function useFavoriteToggle(
  dishId: string,
  onRemoved?: () => void,
): { isFavorite: boolean; toggleFavorite: () => void } {
  const { data: favorites = [] } = useFavorites();
  const setFavorite = useSetFavorite();
  const isFavorite = setFavorite.isPending
    ? setFavorite.variables.isFavorite
    : favorites.some(favorite => favorite.dishId === dishId);

  function toggleFavorite(): void {
    if (!setFavorite.isPending) {
      setFavorite
        .mutateAsync({ dishId, isFavorite: !isFavorite })
        .then(isFavorite ? onRemoved : undefined, showErrorToast);
    }
  }

  return { isFavorite, toggleFavorite };
}
