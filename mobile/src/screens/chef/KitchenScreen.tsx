import type { KitchenDay } from '@noonplate/contracts';
import { PLANNING_DAY_COUNT } from '@noonplate/contracts/constants';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { AppButton } from '@/components/forms/AppButton';
import { DateTabs } from '@/components/forms/DateTabs';
import { PrintLabelsButton } from '@/components/kitchen/PrintLabelsButton';
import { ProductionList } from '@/components/kitchen/ProductionList';
import { RecallAlerts } from '@/components/kitchen/RecallAlerts';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useKitchenDay } from '@/hooks/useKitchen';
import { useHasTimePassed } from '@/hooks/useServerNow';
import type { ChefTabScreenProps } from '@/navigation/chefRoutes';
import { formatLocalDate, shiftLocalDate } from '@/utils/localDate';

export function KitchenScreen({
  navigation,
}: ChefTabScreenProps<'Kitchen'>): ReactElement {
  const isOnline = useIsOnline();
  const [selectedDate, setSelectedDate] = useState('');
  // Also polled during a forecast, so that a recall is never hidden.
  const currentDayQuery = useKitchenDay();
  const currentDay = currentDayQuery.data;
  const futureDate =
    currentDay && selectedDate > currentDay.date ? selectedDate : undefined;
  const dayQuery = useKitchenDay(futureDate);
  const hasDayEnded = useHasTimePassed(
    dayQuery.data ? Date.parse(dayQuery.data.dayEndsAt) : Infinity,
  );
  const titleDate = hasDayEnded ? dayQuery.data?.date : futureDate;

  function renderFooter({
    date,
    isForecast,
    portionCount,
  }: KitchenDay): ReactNode {
    return isForecast ? (
      <AppButton
        variant="outline"
        icon="edit-2"
        label="Edit dishes and caps"
        onPress={() => navigation.navigate('Menu', { date })}
      />
    ) : (
      portionCount > 0 && (
        <PrintLabelsButton date={date} labelCount={portionCount} />
      )
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={
            titleDate
              ? `Kitchen on ${formatLocalDate(titleDate, 'short')}`
              : 'Kitchen today'
          }
          trailing={
            <NotificationBell
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
      }
      offlineMessage="You're offline. New recalls and counts won't show until you reconnect."
      footer={dayQuery.data && !hasDayEnded && renderFooter(dayQuery.data)}
      onRefresh={dayQuery.refetch}>
      {currentDay && (
        <>
          <RecallAlerts dishes={currentDay.items} />
          <DateTabs
            dates={Array.from({ length: PLANNING_DAY_COUNT + 1 }, (_, index) =>
              shiftLocalDate(currentDay.date, index),
            )}
            selectedDate={futureDate ?? currentDay.date}
            onSelect={setSelectedDate}
          />
        </>
      )}
      {hasDayEnded && (
        <Notice
          tone="warning"
          icon="calendar"
          message="This day is over. These aren't today's counts."
        />
      )}
      {/* Offline, it would only repeat the age in `CountStatusBadge`. */}
      {isOnline && (
        <StaleDataNotice
          query={currentDayQuery.error ? currentDayQuery : dayQuery}
        />
      )}
      <QueryView query={dayQuery}>
        {day => (
          <ProductionList
            key={day.date}
            day={day}
            dataUpdatedAt={dayQuery.dataUpdatedAt}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
