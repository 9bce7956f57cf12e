import type { MenuCalendar } from '@noonplate/contracts';
import { PLANNING_DAY_COUNT } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { spacing } from '@/theme';
import { formatRelativeDate } from '@/utils/localDate';

interface ReviewDateSheetProps {
  calendar: MenuCalendar;
  selectedDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function ReviewDateSheet({
  calendar,
  selectedDate,
  onSelect,
  onClose,
}: ReviewDateSheetProps): ReactElement {
  return (
    <ModalSheet isVisible title="Choose a day" onClose={onClose}>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {calendar.days
          .slice(0, PLANNING_DAY_COUNT + 1)
          .map(({ date, dishCount }) => (
            <ChoiceTile
              key={date}
              role="radio"
              label={formatRelativeDate(date, calendar.today)}
              description={dishCount === 0 ? 'No menu yet' : undefined}
              isSelected={date === selectedDate}
              onPress={() => {
                onSelect(date);
                onClose();
              }}
            />
          ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  days: { gap: spacing.sm },
});
