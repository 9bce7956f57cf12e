import type { ScheduleTerms } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { spacing } from '@/theme';
import { formatLocalDate, formatRelativeDate } from '@/utils/localDate';

interface StartDatePickerProps {
  terms: ScheduleTerms;
  startDate: string;
  onChange: (startDate: string) => void;
}

export function StartDatePicker({
  terms,
  startDate,
  onChange,
}: StartDatePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Start day" style={styles.row}>
      {terms.startDates.map(date => (
        <ChoiceTile
          key={date}
          role="radio"
          label={formatRelativeDate(date, terms.today)}
          description={formatLocalDate(date, 'short')}
          isSelected={date === startDate}
          onPress={() => onChange(date)}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
