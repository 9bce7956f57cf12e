import { addMonths } from 'date-fns/addMonths';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { colors, radii, sizes, spacing } from '@/theme';
import {
  formatLocalDate,
  serializeLocalDate,
  shiftLocalDate,
} from '@/utils/localDate';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];
// A constant row count keeps the month buttons in position.
const ROW_INDEXES = [0, 1, 2, 3, 4, 5];

/** Both dates are YYYY-MM-DD and inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DateRangeCalendarProps {
  minDate: string;
  maxDate: string;
  range: DateRange | null;
  onSelect: (date: string) => void;
}

export function DateRangeCalendar({
  minDate,
  maxDate,
  range,
  onSelect,
}: DateRangeCalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(minDate)));
  const monthStartDate = serializeLocalDate(month);
  const nextMonthStartDate = serializeLocalDate(addMonths(month, 1));
  const gridStartDate = shiftLocalDate(monthStartDate, -getDay(month));

  function renderCell(date: string): ReactElement {
    if (date < monthStartDate || date >= nextMonthStartDate) {
      return <View key={date} style={styles.cell} />;
    }
    const isSelected =
      range !== null && date >= range.startDate && date <= range.endDate;
    const isEndpoint = date === range?.startDate || date === range?.endDate;
    return (
      <AppPressable
        key={date}
        role="checkbox"
        aria-label={formatLocalDate(date)}
        aria-checked={isSelected}
        isDisabled={date < minDate || date > maxDate}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          isSelected && styles.selected,
          date === range?.startDate && styles.rangeStart,
          date === range?.endDate && styles.rangeEnd,
        ]}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'white' : 'text'}>
          {formatLocalDate(date, 'dayOfMonth')}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={monthStartDate <= minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText
          variant="subheading"
          align="center"
          aria-live="polite"
          style={styles.label}>
          {formatLocalDate(monthStartDate, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={nextMonthStartDate > maxDate}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {COLUMN_INDEXES.map(columnIndex => (
          <AppText
            key={columnIndex}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.label}>
            {formatLocalDate(
              shiftLocalDate(gridStartDate, columnIndex),
              'shortWeekday',
            )}
          </AppText>
        ))}
      </View>
      {ROW_INDEXES.map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {COLUMN_INDEXES.map(columnIndex =>
            renderCell(
              shiftLocalDate(
                gridStartDate,
                rowIndex * COLUMN_INDEXES.length + columnIndex,
              ),
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits seven 44-point cells on a 320-point screen.
  calendar: { gap: spacing.xxs, marginHorizontal: -(spacing.sm + spacing.xxs) },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  cell: {
    flex: 1,
    // Yoga grows a cell from its `minWidth`, so empty cells need that of `AppPressable`.
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.brandTint },
  rangeStart: {
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.primary,
  },
  rangeEnd: {
    borderTopRightRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
    backgroundColor: colors.primary,
  },
});
