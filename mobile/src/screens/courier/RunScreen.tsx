import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement, ReactNode } from 'react';
import { DispatchNotices } from '@/components/courier/DispatchNotices';
import { DoNotDeliverAlerts } from '@/components/courier/DoNotDeliverAlerts';
import { DutySwitch } from '@/components/courier/DutySwitch';
import { EndDutyButton } from '@/components/courier/EndDutyButton';
import { LocationNotice } from '@/components/courier/LocationNotice';
import { PhoneNotice } from '@/components/courier/PhoneNotice';
import { QueueNotices } from '@/components/courier/QueueNotices';
import { StopList } from '@/components/courier/StopList';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import type { CourierTabScreenProps } from '@/navigation/courierRoutes';
import type { Run } from '@/types/courierQueue';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';
import { findNextStop, groupStops, requiresPickup } from '@/utils/stops';

const ON_DUTY_TEXTS = {
  title: 'No stops yet',
  message: `Orders close at ${formatLocalTime(CUTOFF_LOCAL_TIME)}. Your run appears here right after, as soon as stops are assigned to you.`,
};
const OFF_DUTY_TEXTS = {
  title: "You're off duty",
  message: "Go on duty when you're ready, and we'll plan your stops.",
};

export function RunScreen({
  navigation,
}: CourierTabScreenProps<'Run'>): ReactElement {
  const runQuery = useCourierRun();
  const offlineMessage = useCourierOfflineMessage(runQuery.data);

  function openStop(orderId: string): void {
    navigation.navigate('Delivery', { orderId });
  }

  function openTrip(tripNumber: number): void {
    navigation.navigate('Trip', { tripNumber });
  }

  function openPhoneForm(): void {
    navigation.navigate('Settings', { screen: 'Phone' });
  }

  function renderFooter(run: Run): ReactNode {
    const stops = groupStops(run.items);
    const nextStop = findNextStop(stops);
    if (!nextStop) {
      return stops.length > 0 && run.isOnDuty && <EndDutyButton run={run} />;
    }
    return requiresPickup(nextStop, stops) ? (
      <AppButton
        label={`Pack trip ${nextStop.tripNumber}`}
        onPress={() => openTrip(nextStop.tripNumber)}
      />
    ) : (
      <AppButton
        label={`Open stop ${nextStop.stopNumber}`}
        onPress={() => openStop(nextStop.orders[0].id)}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Today's run"
          trailing={
            <NotificationBell
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
      }
      offlineMessage={offlineMessage}
      onRefresh={runQuery.refetch}
      footer={runQuery.data && renderFooter(runQuery.data)}>
      <QueryView query={runQuery}>
        {run => (
          <>
            <DoNotDeliverAlerts orders={run.items} />
            <QueueNotices runOrders={run.items} />
            <DispatchNotices run={run} />
            <StaleDataNotice query={runQuery} />
            {run.items.some(isOutForDelivery) && <LocationNotice />}
            <DutySwitch run={run} />
            {run.items.length > 0 && (
              <StopList run={run} onOpenStop={openStop} onOpenTrip={openTrip} />
            )}
            <PhoneNotice onAddPhone={openPhoneForm} />
            {run.items.length === 0 && (
              <EmptyView
                icon="map"
                {...(run.isOnDuty ? ON_DUTY_TEXTS : OFF_DUTY_TEXTS)}
              />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
