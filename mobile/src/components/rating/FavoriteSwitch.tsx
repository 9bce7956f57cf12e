import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useFavoriteToggle } from '@/hooks/useFavorites';
import { useIsOnline } from '@/hooks/useIsOnline';

export function FavoriteSwitch({ dishId }: { dishId: string }): ReactElement {
  const isOnline = useIsOnline();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(dishId);
  return (
    <SwitchRow
      icon="heart"
      title="Add to favorites"
      subtitle="We'll pick it more often"
      value={isFavorite}
      isDisabled={!isOnline}
      onChange={toggleFavorite}
    />
  );
}
