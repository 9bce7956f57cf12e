import type { Day } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { DayRow } from '@/components/order/DayRow';
import { PauseButton } from '@/components/schedule/PauseButton';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { useToday, useWeek } from '@/hooks/useDays';
import { useSchedule } from '@/hooks/useSchedule';
import type { CustomerTabScreenProps } from '@/navigation/customerRoutes';
import { sizes, spacing } from '@/theme';
import { linkRefetches } from '@/utils/linkRefetches';
import { formatCents } from '@/utils/money';
import { isSkippedOrCancelled } from '@/utils/orderState';
import { formatCount } from '@/utils/text';

function formatWeekSummary(days: Day[]): string {
  const orders = days.flatMap(({ order }) =>
    order && !isSkippedOrCancelled(order) ? [order] : [],
  );
  const mealCount = orders.reduce((sum, order) => sum + order.quantity, 0);
  const totalCents = orders.reduce(
    (sum, order) => sum + order.subtotalCents,
    0,
  );
  return mealCount === 0
    ? 'No meals planned'
    : `${formatCount(mealCount, 'meal')} planned · ${formatCents(totalCents)}`;
}

export function WeekScreen({
  navigation,
}: CustomerTabScreenProps<'Week'>): ReactElement {
  const weekQuery = linkRefetches(useWeek(), useToday(), useSchedule());
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Your week"
          trailing={
            <IconButton
              icon="sliders"
              label="Delivery days"
              onPress={() => navigation.navigate('DeliveryDays')}
            />
          }
        />
      }
      onRefresh={weekQuery.refetch}
      contentStyle={styles.content}>
      <StaleDataNotice query={weekQuery} />
      <QueryView query={weekQuery}>
        {({ days }) => (
          <>
            <View style={styles.summary}>
              <AppText color="textSecondary" style={styles.summaryText}>
                {formatWeekSummary(days)}
              </AppText>
              <PauseButton />
            </View>
            <PauseNotice />
            {days.map(day => (
              <DayRow key={day.date} day={day} />
            ))}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  summaryText: { flex: 1 },
});
