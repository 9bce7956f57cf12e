import type { Day } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { DayRow } from '@/components/order/DayRow';
import { PauseButton } from '@/components/schedule/PauseButton';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { useWeek } from '@/hooks/useDays';
import { useSchedule } from '@/hooks/useSchedule';
import type { CustomerTabScreenProps } from '@/navigation/customerRoutes';
import { sizes, spacing } from '@/theme';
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
  const weekQuery = useWeek();
  const scheduleQuery = useSchedule();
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
      onRefresh={() =>
        Promise.all([weekQuery.refetch(), scheduleQuery.refetch()])
      }
      contentStyle={styles.content}>
      <QueryView query={weekQuery}>
        {({ days }) => (
          <>
            <View style={styles.summary}>
              <AppText color="textSecondary" style={styles.summaryText}>
                {formatWeekSummary(days)}
              </AppText>
              {!scheduleQuery.data?.pause && <PauseButton />}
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
  content: { gap: spacing.sm, paddingTop: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  summaryText: { flex: 1 },
});
