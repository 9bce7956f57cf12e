import type { MenuCalendar, ReviewItem } from '@noonplate/contracts';
import {
  REVIEW_FILTERS,
  type ReviewFilter,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { IconButton } from '@/components/base/IconButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { SearchField } from '@/components/forms/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { CalendarLoader } from '@/components/menu/CalendarLoader';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OverrideSheet } from '@/components/review/OverrideSheet';
import { ReviewDateSheet } from '@/components/review/ReviewDateSheet';
import { ReviewColumnHeadings, ReviewRow } from '@/components/review/ReviewRow';
import { useReview } from '@/hooks/useReview';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { spacing } from '@/theme';
import {
  formatLocalDate,
  formatRelativeDate,
  shiftLocalDate,
} from '@/utils/localDate';

const SEARCH_DEBOUNCE_MS = 250;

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
      'Customers appear here when nothing on the menu fits them or is left.',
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

export function ReviewScreen(): ReactElement {
  return (
    <CalendarLoader title="Picks for tomorrow">
      {calendar => <PickReview calendar={calendar} />}
    </CalendarLoader>
  );
}

function PickReview({ calendar }: { calendar: MenuCalendar }): ReactElement {
  const { today } = calendar;
  const [date, setDate] = useSelectedDate(today);
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const { itemsQuery, counts } = useReview(date, { search, filter });
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const [selectedItem, setSelectedItem] = useState<ReviewItem>();
  const dayName =
    date > shiftLocalDate(today, 1)
      ? formatLocalDate(date, 'short')
      : formatRelativeDate(date, today).toLowerCase();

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
        <SearchField
          label="Customer or dish"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Filter"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterList}
        contentContainerStyle={styles.filters}>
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
      </ScrollView>
      <PagedList
        // Resets the scroll offset.
        key={[date, filter, search].join()}
        query={itemsQuery}
        gap={0}
        getItemKey={item => item.id}
        renderItem={item => (
          <ReviewRow item={item} onOverride={() => setSelectedItem(item)} />
        )}
        header={itemsQuery.data?.length ? <ReviewColumnHeadings /> : undefined}
        emptyView={<EmptyView {...EMPTY_STATES[search ? 'search' : filter]} />}
      />
      {isChoosingDate && (
        <ReviewDateSheet
          calendar={calendar}
          selectedDate={date}
          onSelect={setDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
      {selectedItem && (
        <OverrideSheet
          item={selectedItem}
          onClose={() => setSelectedItem(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  filterList: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
