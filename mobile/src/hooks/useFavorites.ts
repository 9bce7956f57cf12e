import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  addFavorite,
  listFavorites,
  removeFavorite,
} from '@/services/favoriteService';

const FAVORITES_QUERY_KEY = ['favorites'] as const;

interface FavoriteChange {
  dishId: string;
  isFavorite: boolean;
}

/** False until the favorites have loaded. */
export function useIsFavorite(dishId: string): boolean {
  const { data } = useQuery({
    queryKey: FAVORITES_QUERY_KEY,
    queryFn: listFavorites,
    select: favorites => favorites.some(favorite => favorite.dishId === dishId),
    meta: { isPersisted: true },
  });
  return data ?? false;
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
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY }),
  });
}
