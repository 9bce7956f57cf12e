import type { ScheduleTerms } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { FieldGrid } from '@/components/forms/FieldGrid';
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
    <FieldGrid role="radiogroup" aria-label="Start day" gap={spacing.sm}>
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
    </FieldGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
