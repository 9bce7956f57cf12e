import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { DoNotDeliverAlerts } from '@/components/courier/DoNotDeliverAlerts';
import { DutySwitch } from '@/components/courier/DutySwitch';
import { LocationNotice } from '@/components/courier/LocationNotice';
import { QueueNotices } from '@/components/courier/QueueNotices';
import { StopList } from '@/components/courier/StopList';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import type { CourierTabScreenProps } from '@/navigation/courierRoutes';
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
  const offlineMessage = useCourierOfflineMessage();
  const stops = groupStops(runQuery.data?.items ?? []);
  const nextStop = findNextStop(stops);

  function openStop(orderId: string): void {
    navigation.navigate('Delivery', { orderId });
  }

  function openTrip(tripNumber: number): void {
    navigation.navigate('Trip', { tripNumber });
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
      footer={
        nextStop &&
        (requiresPickup(nextStop, stops) ? (
          <AppButton
            label={`Pack trip ${nextStop.tripNumber}`}
            onPress={() => openTrip(nextStop.tripNumber)}
          />
        ) : (
          <AppButton
            label={`Open stop ${nextStop.stopNumber}`}
            onPress={() => openStop(nextStop.orders[0].id)}
          />
        ))
      }>
      <QueryView query={runQuery}>
        {run => (
          <>
            <DoNotDeliverAlerts orders={run.items} />
            <QueueNotices runOrders={run.items} />
            {run.items.some(isOutForDelivery) && <LocationNotice />}
            <DutySwitch run={run} />
            {run.items.length > 0 ? (
              <StopList
                orders={run.items}
                onOpenStop={openStop}
                onOpenTrip={openTrip}
              />
            ) : (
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
