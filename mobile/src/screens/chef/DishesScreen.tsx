import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/IconButton';
import { DishCard } from '@/components/dish/DishCard';
import { EmptyView } from '@/components/feedback/EmptyView';
import { SearchField } from '@/components/forms/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useChefDishes } from '@/hooks/useChefDishes';
import type { ChefTabScreenProps } from '@/navigation/chefRoutes';
import { spacing } from '@/theme';
import { searchDishes } from '@/utils/dishSearch';

export function DishesScreen({
  navigation,
}: ChefTabScreenProps<'Dishes'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const dishesQuery = useChefDishes(dishes => searchDishes(dishes, searchText));

  function openDishForm(): void {
    navigation.navigate('DishForm');
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title="Dishes"
          trailing={
            <IconButton icon="plus" label="New dish" onPress={openDishForm} />
          }
        />
      }>
      <View style={styles.search}>
        <SearchField
          label="Dish, ingredient or tag"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={dishesQuery}
        getItemKey={dish => dish.id}
        renderItem={dish => (
          <DishCard
            dish={dish}
            averageStars={dish.averageStars}
            caption={dish.active ? undefined : 'Inactive'}
            onPress={() =>
              navigation.navigate('DishDetail', { dishId: dish.id })
            }
          />
        )}
        emptyView={
          searchText.trim() ? (
            <EmptyView
              icon="search"
              title="No matching dishes"
              message="Check the spelling, or search for an ingredient."
            />
          ) : (
            <EmptyView
              icon="book-open"
              title="No dishes yet"
              message="Add what your kitchen cooks, then put it on a menu."
              action={{ label: 'Add your first dish', onPress: openDishForm }}
            />
          )
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
