import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, maxFontScales, radii, sizes, spacing } from '@/theme';
import { formatWeekday, WEEKEND_DAYS, WORKWEEK_DAYS } from '@/utils/schedule';
import { toggleItem } from '@/utils/toggleItem';

interface WeekdayPickerProps {
  /** 1 is Monday, 7 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** The weekend wraps to a second row when seven touch targets do not fit. */
export function WeekdayPicker({
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  return (
    <View role="group" aria-label="Delivery days" style={styles.picker}>
      {[WORKWEEK_DAYS, WEEKEND_DAYS].map(group => (
        <View key={group[0]} style={[styles.group, { flexGrow: group.length }]}>
          {group.map(weekday => {
            const isSelected = weekdays.includes(weekday);
            const color = isSelected ? 'white' : 'textSecondary';
            return (
              <AppPressable
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday, 'long')}
                aria-checked={isSelected}
                onPress={() => onChange(toggleItem(weekdays, weekday))}
                style={[styles.day, isSelected && styles.selected]}>
                <AppText
                  variant="captionStrong"
                  color={color}
                  maxFontSizeMultiplier={maxFontScales.control}>
                  {formatWeekday(weekday, 'short')}
                </AppText>
                <Icon
                  name={isSelected ? 'check' : 'plus'}
                  size={16}
                  color={color}
                />
              </AppPressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  group: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flexGrow: 1,
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
});
