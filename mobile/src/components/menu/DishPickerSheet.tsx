import type { ChefDish, Dish } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { DishBadges } from '@/components/dish/DishBadges';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { SearchField } from '@/components/forms/SearchField';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useChefDishes } from '@/hooks/useChefDishes';
import { searchDishes } from '@/utils/dishSearch';
import { formatLocalDate } from '@/utils/localDate';
import { type DraftItem, hasDish } from '@/utils/menuDraft';

/** A sheet's content is not virtualized. */
const MAX_ROW_COUNT = 50;

interface DishPickerSheetProps {
  date: string;
  draft: DraftItem[];
  onAdd: (dish: Dish) => void;
  onRemove: (dish: Dish) => void;
  onClose: () => void;
}

export function DishPickerSheet({
  date,
  draft,
  onAdd,
  onRemove,
  onClose,
}: DishPickerSheetProps): ReactElement {
  const dishesQuery = useChefDishes();
  const [search, setSearch] = useState('');
  // An added dish stays listed, so that rows do not move between taps.
  const [initialDraft] = useState(draft);

  function renderDishes(dishes: ChefDish[]): ReactElement {
    const matches = searchDishes(dishes, search).filter(
      dish => dish.active && !hasDish(initialDraft, dish.id),
    );
    if (matches.length === 0) {
      return (
        <EmptyView
          icon="search"
          title="No dishes to add"
          message="Only active dishes that aren't on this menu are listed. Create more under Dishes."
        />
      );
    }
    return (
      <>
        {matches.slice(0, MAX_ROW_COUNT).map(dish => {
          const isAdded = hasDish(draft, dish.id);
          return (
            <DishSummaryRow
              key={dish.id}
              thumbnailUrl={dish.thumbnailUrl}
              title={dish.name}
              badge={<DishBadges dish={dish} maxDietCount={1} isCompact />}
              trailing={
                <View
                  accessible
                  role="img"
                  aria-label={isAdded ? 'Added' : 'Not added'}>
                  <Icon
                    name={isAdded ? 'check-circle' : 'plus'}
                    size={22}
                    color={isAdded ? 'success' : 'brandText'}
                  />
                </View>
              }
              onPress={() => (isAdded ? onRemove(dish) : onAdd(dish))}
            />
          );
        })}
        {matches.length > MAX_ROW_COUNT && (
          <AppText color="textSecondary" align="center">
            Search to find {matches.length - MAX_ROW_COUNT} more.
          </AppText>
        )}
      </>
    );
  }

  return (
    <ModalSheet
      isVisible
      title="Add dishes"
      subtitle={formatLocalDate(date)}
      onClose={onClose}
      footer={<AppButton label="Done" onPress={onClose} />}>
      <SearchField
        label="Search dishes"
        value={search}
        onChangeText={setSearch}
      />
      <QueryView query={dishesQuery}>{renderDishes}</QueryView>
    </ModalSheet>
  );
}
