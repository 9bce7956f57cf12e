import type { Today } from '@noonplate/contracts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { DayView } from '@/components/order/DayView';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { TODAY_QUERY_KEY } from '@/hooks/useOrders';
import { useHasTimePassed } from '@/hooks/useServerNow';
import type { CustomerTabScreenProps } from '@/navigation/customerRoutes';
import { computeTimeOfDayMs } from '@/utils/cutoff';

function useGreeting(dayEndsAt: string): string {
  const isAfternoon = useHasTimePassed(computeTimeOfDayMs(dayEndsAt, '12:00'));
  const isEvening = useHasTimePassed(computeTimeOfDayMs(dayEndsAt, '17:00'));
  if (isEvening) {
    return 'Good evening';
  }
  return isAfternoon ? 'Good afternoon' : 'Good morning';
}

function TodayContent({ today }: { today: Today }): ReactElement {
  const greeting = useGreeting(today.dayEndsAt);
  return <DayView title={greeting} day={today} today={today} />;
}

export function TodayScreen({
  navigation,
}: CustomerTabScreenProps<'Today'>): ReactElement {
  const queryClient = useQueryClient();
  const todayQuery = useCurrentDay();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          trailing={
            <NotificationBell
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
      }
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: TODAY_QUERY_KEY })
      }>
      <StaleDataNotice query={todayQuery} />
      <QueryView query={todayQuery}>
        {today => <TodayContent today={today} />}
      </QueryView>
    </ScreenLayout>
  );
}
