import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/IconButton';
import { DishCard } from '@/components/dish/DishCard';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { SearchField } from '@/components/forms/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useChefDishes } from '@/hooks/useChefDishes';
import type { ChefTabScreenProps } from '@/navigation/chefRoutes';
import { spacing } from '@/theme';
import { searchDishes } from '@/utils/dishSearch';
import {
  DISH_SORT_ORDERS,
  type DishSortOrder,
  sortDishes,
} from '@/utils/dishSort';

const SORT_LABELS: Record<DishSortOrder, string> = {
  name: 'A to Z',
  top_rated: 'Top rated',
  lowest_rated: 'Lowest rated',
};

export function DishesScreen({
  navigation,
}: ChefTabScreenProps<'Dishes'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState<DishSortOrder>('name');
  const dishesQuery = useChefDishes(dishes =>
    sortDishes(searchDishes(dishes, searchText), sortOrder),
  );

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
      {!!dishesQuery.data?.length && (
        <ChipRow label="Sort">
          {DISH_SORT_ORDERS.map(order => (
            <ChoiceChip
              key={order}
              role="radio"
              label={SORT_LABELS[order]}
              isSelected={order === sortOrder}
              onPress={() => setSortOrder(order)}
            />
          ))}
        </ChipRow>
      )}
      <PagedList
        // Resets the scroll offset.
        key={sortOrder}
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
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
