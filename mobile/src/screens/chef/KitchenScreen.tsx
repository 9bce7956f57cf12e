import { PLANNING_DAY_COUNT } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { DateTabs } from '@/components/forms/DateTabs';
import { PrintLabelsButton } from '@/components/kitchen/PrintLabelsButton';
import { ProductionList } from '@/components/kitchen/ProductionList';
import { RecallAlerts } from '@/components/kitchen/RecallAlerts';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useKitchenDay } from '@/hooks/useKitchen';
import type { ChefTabScreenProps } from '@/navigation/chefRoutes';
import { formatLocalDate, shiftLocalDate } from '@/utils/localDate';

export function KitchenScreen({
  navigation,
}: ChefTabScreenProps<'Kitchen'>): ReactElement {
  const [selectedDate, setSelectedDate] = useState('');
  // Also polled during a forecast, so that a recall is never hidden.
  const { data: currentDay } = useKitchenDay();
  const futureDate =
    currentDay && selectedDate > currentDay.date ? selectedDate : undefined;
  const dayQuery = useKitchenDay(futureDate);
  const shownDay = dayQuery.data;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={
            futureDate
              ? `Kitchen on ${formatLocalDate(futureDate, 'short')}`
              : 'Kitchen today'
          }
          trailing={
            <NotificationBell
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
      }
      footer={
        shownDay &&
        !shownDay.isForecast &&
        shownDay.portionCount > 0 && (
          <PrintLabelsButton
            date={shownDay.date}
            labelCount={shownDay.portionCount}
          />
        )
      }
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
      <QueryView query={dayQuery}>
        {day => (
          <ProductionList
            key={day.date}
            day={day}
            onOpenMenu={() => navigation.navigate('Menu', { date: day.date })}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
