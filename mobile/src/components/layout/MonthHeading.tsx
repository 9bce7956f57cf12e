import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';

interface MonthHeadingProps {
  date: string;
  previousDate: string | undefined;
}

/** Renders nothing when `previousDate`, the preceding row's, is in the month of `date`. */
export function MonthHeading({
  date,
  previousDate,
}: MonthHeadingProps): ReactNode {
  const month = formatLocalDate(date, 'monthYear');
  const isFirstOfMonth =
    !previousDate || formatLocalDate(previousDate, 'monthYear') !== month;
  return (
    isFirstOfMonth && (
      <AppText role="heading" variant="subheading" style={styles.month}>
        {month}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.sm },
});
