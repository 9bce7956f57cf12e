import type { Dish } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { DishCard } from '@/components/dish/DishCard';
import { FavoriteButton } from '@/components/dish/FavoriteButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ReorderSheet } from '@/components/history/ReorderSheet';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useFavorites, useSetFavorite } from '@/hooks/useFavorites';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { showErrorToast, showToast } from '@/store/toasts';

export function FavoritesScreen({
  navigation,
}: CustomerScreenProps<'Favorites'>): ReactElement {
  const favoritesQuery = useFavorites();
  const setFavorite = useSetFavorite();
  const [selectedDishId, setSelectedDishId] = useState<string | null>(null);

  function showRemovalToast(dish: Dish): void {
    showToast({
      title: 'Removed from favorites',
      message: dish.name,
      action: {
        label: 'Undo',
        onPress: () =>
          void setFavorite
            .mutateAsync({ dishId: dish.id, isFavorite: true })
            .catch(showErrorToast),
      },
    });
  }

  return (
    <StackScreenLayout isScrollable={false} title="Favorites">
      <PagedList
        query={favoritesQuery}
        getItemKey={favorite => favorite.dishId}
        renderItem={({ dish }) => (
          <DishCard
            dish={dish}
            caption={
              dish.active ? 'Tap to choose a day' : 'Off the menu for now'
            }
            favoriteButton={
              <FavoriteButton
                key={dish.id}
                dish={dish}
                onRemoved={() => showRemovalToast(dish)}
              />
            }
            onPress={() => setSelectedDishId(dish.id)}
          />
        )}
        emptyView={
          <EmptyView
            icon="heart"
            title="No favorites yet"
            message="Tap the heart on a dish you love, and we'll pick it for you more often."
            action={{
              label: 'See your week',
              onPress: () => navigation.popTo('Tabs', { screen: 'Week' }),
            }}
          />
        }
      />
      {selectedDishId !== null && (
        <ReorderSheet
          dishId={selectedDishId}
          onClose={() => setSelectedDishId(null)}
        />
      )}
    </StackScreenLayout>
  );
}
