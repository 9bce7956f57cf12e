import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { AppText } from '@/components/base/AppText';
import { colors, spacing } from '@/theme';
import type { TimePickerProps } from '../types';

const TIME_FORMAT = 'HH:mm';
/** A date without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = new Date(2024, 0, 10);

export function TimePicker({
  isVisible,
  title,
  value,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode="time"
      isVisible={isVisible}
      date={parse(value, TIME_FORMAT, REFERENCE_DATE)}
      buttonTextColorIOS={colors.brandText}
      customHeaderIOS={() => (
        <AppText
          role="heading"
          color="textSecondary"
          align="center"
          style={styles.title}>
          {title}
        </AppText>
      )}
      onConfirm={date => onConfirm(format(date, TIME_FORMAT))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
});
