import type { Day } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { DayRow } from '@/components/order/DayRow';
import { useWeek } from '@/hooks/useDays';
import { spacing } from '@/theme';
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

export function WeekScreen(): ReactElement {
  const weekQuery = useWeek();
  return (
    <ScreenLayout
      header={<ScreenHeader title="Your week" />}
      onRefresh={weekQuery.refetch}
      contentStyle={styles.content}>
      <QueryView query={weekQuery}>
        {({ days }) => (
          <>
            <AppText color="textSecondary">{formatWeekSummary(days)}</AppText>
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
  content: { gap: spacing.sm },
});
