import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { useScrollToSelection } from '@/hooks/useScrollToSelection';
import { colors, maxFontScales, radii, sizes, spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';

const TAB_GAP = spacing.xs + spacing.xxs;

/** `unpublished` is drawn with a dashed outline, `edited` with a dot. */
export type DateMarker = 'unpublished' | 'edited';

interface DateTabsProps {
  dates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
  getMarker?: (date: string) => DateMarker | undefined;
}

/** Extends over its parent's horizontal padding of `spacing.md`, and keeps `selectedDate` in view. */
export function DateTabs({
  dates,
  selectedDate,
  onSelect,
  getMarker,
}: DateTabsProps): ReactElement {
  const { scrollViewProps, contentRef, selectedItemRef } = useScrollToSelection(
    dates.indexOf(selectedDate),
  );

  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      role="tablist"
      aria-label="Date"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {dates.map(date => {
          const isSelected = date === selectedDate;
          const marker = getMarker?.(date);
          const textProps = {
            color: isSelected ? 'white' : 'text',
            maxFontSizeMultiplier: maxFontScales.control,
          } as const;
          return (
            <AppPressable
              key={date}
              ref={isSelected ? selectedItemRef : undefined}
              role="tab"
              aria-selected={isSelected}
              aria-label={formatLocalDate(date) + (marker ? `, ${marker}` : '')}
              onPress={() => onSelect(date)}
              style={[
                styles.tab,
                marker === 'unpublished' && styles.unpublished,
                isSelected && styles.selected,
              ]}>
              <AppText variant="caption" {...textProps}>
                {formatLocalDate(date, 'shortWeekday')}
              </AppText>
              <AppText variant="subheading" {...textProps}>
                {formatLocalDate(date, 'dayOfMonth')}
              </AppText>
              {marker === 'edited' && (
                <View style={[styles.dot, isSelected && styles.selectedDot]} />
              )}
            </AppPressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  content: {
    flexDirection: 'row',
    gap: TAB_GAP,
    paddingHorizontal: spacing.md,
  },
  tab: {
    alignItems: 'center',
    width: sizes.control,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  unpublished: {
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.white },
});
