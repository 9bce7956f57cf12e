import type { DailyTotal } from '@noonplate/contracts';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { IconButton } from '@/components/base/IconButton';
import { TextAction } from '@/components/base/TextAction';
import { colors, radii, spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;

/** `orderCount` omits failed payments, and the sum omits unfinished orders. */
function getBarCount(day: DailyTotal): number {
  return Math.max(day.orderCount, day.deliveredCount + day.failedCount);
}

/** Orders per date, with the failed ones darker. The arrows select a date too, because a bar is narrower than a touch target. */
export function OrderChart({
  days,
  onOpenDate,
}: {
  days: DailyTotal[];
  onOpenDate: (date: string) => void;
}): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(days.length - 2);
  const selectedDay = days[selectedIndex];
  const maxCount = Math.max(1, ...days.map(getBarCount));
  return (
    selectedDay && (
      <Card padding="compact" style={styles.card}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            label="Previous day"
            isDisabled={selectedIndex === 0}
            onPress={() => setSelectedIndex(selectedIndex - 1)}
          />
          <View aria-live="polite" style={styles.column}>
            <AppText variant="bodyStrong" align="center">
              {formatLocalDate(selectedDay.date, 'short')}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {formatCount(selectedDay.orderCount, 'order')} ·{' '}
              {formatCents(selectedDay.revenueCents)}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next day"
            isDisabled={selectedIndex === days.length - 1}
            onPress={() => setSelectedIndex(selectedIndex + 1)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {days.map((day, index) => {
            const { date, failedCount } = day;
            const height = Math.max(
              MIN_BAR_HEIGHT,
              (CHART_HEIGHT * getBarCount(day)) / maxCount,
            );
            const isSelected = index === selectedIndex;
            return (
              <Pressable
                key={date}
                tabIndex={-1}
                onPress={() => setSelectedIndex(index)}
                style={styles.column}>
                <View style={styles.bar}>
                  <Svg width="70%" height={height}>
                    <Rect
                      width="100%"
                      height={height}
                      rx={radii.badge}
                      fill={colors.brand}
                      fillOpacity={isSelected ? 1 : 0.35}
                    />
                    <Rect
                      width="100%"
                      height={(CHART_HEIGHT * failedCount) / maxCount}
                      rx={radii.badge}
                      fill={colors.error}
                      fillOpacity={isSelected ? 1 : 0.6}
                    />
                  </Svg>
                </View>
                <AppText
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={isSelected ? 'brandText' : 'textSecondary'}
                  align="center"
                  maxFontSizeMultiplier={1.2}>
                  {formatLocalDate(date, 'shortWeekday').charAt(0)}
                </AppText>
              </Pressable>
            );
          })}
        </View>
        <View style={[styles.row, styles.footer]}>
          <View>
            {selectedDay.failedCount > 0 && (
              <Badge
                tone="error"
                label={`${selectedDay.failedCount.toLocaleString('en-US')} failed`}
              />
            )}
          </View>
          <TextAction
            label="View orders"
            onPress={() => onOpenDate(selectedDay.date)}
          />
        </View>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  footer: { justifyContent: 'space-between', marginVertical: -spacing.sm },
  bar: {
    height: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  column: { flex: 1, gap: spacing.xxs },
});
