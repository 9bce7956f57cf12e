import type { Today, Week } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { DayView } from '@/components/order/DayView';
import { useToday, useWeek } from '@/hooks/useDays';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { linkRefetches } from '@/utils/linkRefetches';
import { formatLocalDate } from '@/utils/localDate';

export function DayScreen({
  navigation,
  route,
}: CustomerScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const weekQuery = useWeek();
  const todayQuery = linkRefetches(useToday(), weekQuery);

  // At midnight the date can move from the week to today, and from today to the past.
  function renderDay(today: Today, week: Week): ReactElement {
    const days = [today, ...week.days];
    const dayOffset = days.findIndex(candidate => candidate.date === date);
    const day = days[dayOffset];
    return day ? (
      <DayView
        title={['Today', 'Tomorrow'][dayOffset] ?? `In ${dayOffset} days`}
        day={day}
        today={today}
      />
    ) : (
      <EmptyView
        icon="calendar"
        title="This day has passed"
        message="Your upcoming meals are in your week."
        action={{
          label: 'See your week',
          onPress: () => navigation.popTo('Tabs', { screen: 'Week' }),
        }}
      />
    );
  }

  return (
    <StackScreenLayout
      title={`${formatLocalDate(date, 'weekday')}'s meal`}
      onRefresh={todayQuery.refetch}>
      <QueryView query={todayQuery}>
        {today => (
          <QueryView query={weekQuery}>
            {week => renderDay(today, week)}
          </QueryView>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
