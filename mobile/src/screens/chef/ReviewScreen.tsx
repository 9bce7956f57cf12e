import type { MenuCalendar, ReviewItem } from '@noonplate/contracts';
import {
  REVIEW_FILTERS,
  type ReviewFilter,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/IconButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { SearchField } from '@/components/forms/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { CalendarLoader } from '@/components/menu/CalendarLoader';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NoMealSheet } from '@/components/review/NoMealSheet';
import { OverrideSheet } from '@/components/review/OverrideSheet';
import { ReviewDateSheet } from '@/components/review/ReviewDateSheet';
import { ReviewColumnHeadings, ReviewRow } from '@/components/review/ReviewRow';
import { useReview } from '@/hooks/useReview';
import { useSearchText } from '@/hooks/useSearchText';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import type { ChefTabScreenProps } from '@/navigation/chefRoutes';
import { spacing } from '@/theme';
import {
  formatLocalDate,
  formatRelativeDate,
  shiftLocalDate,
} from '@/utils/localDate';

const FILTER_LABELS: Record<ReviewFilter, string> = {
  all: 'All',
  no_meal: 'No meal',
  allergies: 'Allergies',
};

const EMPTY_STATES = {
  all: {
    icon: 'users',
    title: 'No picks for this day',
    message:
      'Picks appear once the menu is published and customers have a delivery.',
  },
  no_meal: {
    icon: 'check-circle',
    title: 'No one is left out',
    message:
      'Customers appear here when no dish fits them, or all that fit are sold out.',
  },
  allergies: {
    icon: 'users',
    title: 'No allergies on this day',
    message: 'Choose All to see every pick.',
  },
  search: {
    icon: 'search',
    title: 'No matches',
    message: 'Try another name, dish or filter.',
  },
} as const;

export function ReviewScreen(
  props: ChefTabScreenProps<'Review'>,
): ReactElement {
  return (
    <CalendarLoader title="Picks for tomorrow">
      {calendar => <PickReview {...props} calendar={calendar} />}
    </CalendarLoader>
  );
}

function PickReview({
  navigation,
  calendar,
}: ChefTabScreenProps<'Review'> & { calendar: MenuCalendar }): ReactElement {
  const { today } = calendar;
  const [chosenDate, setChosenDate] = useState<string>();
  const date = useSelectedDate(today, chosenDate);
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const { search, fieldProps } = useSearchText();
  const { itemsQuery, counts } = useReview(date, { search, filter });
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const [selectedItem, setSelectedItem] = useState<ReviewItem>();
  const ItemSheet = selectedItem?.canOverride ? OverrideSheet : NoMealSheet;
  const dayName =
    date > shiftLocalDate(today, 1)
      ? formatLocalDate(date, 'short')
      : formatRelativeDate(date, today).toLowerCase();
  const menuAction = {
    label: 'Open the menu',
    onPress: () => {
      setSelectedItem(undefined);
      navigation.navigate('Menu', { date });
    },
  };

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title={`Picks for ${dayName}`}
          trailing={
            <IconButton
              icon="calendar"
              label="Choose a day"
              onPress={() => setIsChoosingDate(true)}
            />
          }
        />
      }>
      <View style={styles.search}>
        <SearchField label="Customer or dish" {...fieldProps} />
      </View>
      <ChipRow label="Filter">
        {REVIEW_FILTERS.map(option => (
          <ChoiceChip
            key={option}
            role="radio"
            label={
              FILTER_LABELS[option] +
              (counts ? ` ${counts[option].toLocaleString('en-US')}` : '')
            }
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        // Resets the scroll offset.
        key={[date, filter, search].join()}
        query={itemsQuery}
        gap={0}
        getItemKey={item => item.id}
        renderItem={item => (
          <ReviewRow item={item} onOpen={() => setSelectedItem(item)} />
        )}
        header={itemsQuery.data?.length ? <ReviewColumnHeadings /> : undefined}
        emptyView={
          <EmptyView
            {...EMPTY_STATES[search ? 'search' : filter]}
            action={!search && filter === 'all' ? menuAction : undefined}
          />
        }
      />
      {isChoosingDate && (
        <ReviewDateSheet
          calendar={calendar}
          selectedDate={date}
          onSelect={setChosenDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
      {selectedItem && (
        <ItemSheet
          item={selectedItem}
          menuAction={menuAction}
          onClose={() => setSelectedItem(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
