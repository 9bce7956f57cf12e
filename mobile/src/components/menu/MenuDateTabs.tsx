import type { MenuCalendar } from '@noonplate/contracts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DateMarker, DateTabs } from '@/components/forms/DateTabs';
import { spacing } from '@/theme';

interface MenuDateTabsProps {
  days: MenuCalendar['days'];
  selectedDate: string;
  /** The comma-separated dates with a draft: `memo` compares a string by value. */
  editedDatesKey: string;
  onSelect: (date: string) => void;
}

export const MenuDateTabs = memo(function MenuDateTabs({
  days,
  editedDatesKey,
  ...tabProps
}: MenuDateTabsProps): ReactElement {
  function getMarker(date: string): DateMarker | undefined {
    if (editedDatesKey.includes(date)) {
      return 'edited';
    }
    return days.some(day => day.date === date && day.dishCount === 0)
      ? 'unpublished'
      : undefined;
  }

  return (
    <View style={styles.tabs}>
      <DateTabs
        {...tabProps}
        dates={days.map(day => day.date)}
        getMarker={getMarker}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
