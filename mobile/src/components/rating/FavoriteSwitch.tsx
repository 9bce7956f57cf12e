import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useIsFavorite, useSetFavorite } from '@/hooks/useFavorites';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/toasts';

export function FavoriteSwitch({ dishId }: { dishId: string }): ReactElement {
  const isOnline = useIsOnline();
  const isSaved = useIsFavorite(dishId);
  const setFavorite = useSetFavorite();
  return (
    <SwitchRow
      icon="heart"
      title="Add to favorites"
      subtitle="We'll pick it more often"
      value={setFavorite.isPending ? setFavorite.variables.isFavorite : isSaved}
      isDisabled={!isOnline || setFavorite.isPending}
      onChange={isFavorite =>
        setFavorite.mutate({ dishId, isFavorite }, { onError: showErrorToast })
      }
    />
  );
}
