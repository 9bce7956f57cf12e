import type { KitchenDay } from '@noonplate/contracts';
import { PLANNING_DAY_COUNT } from '@noonplate/contracts/constants';
import { type ReactElement, type ReactNode, useState } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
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
      footer={dayQuery.data && renderFooter(dayQuery.data)}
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
        {day => <ProductionList key={day.date} day={day} />}
      </QueryView>
    </ScreenLayout>
  );
}
