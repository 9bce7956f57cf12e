import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { DoNotDeliverAlerts } from '@/components/courier/DoNotDeliverAlerts';
import { DutySwitch } from '@/components/courier/DutySwitch';
import { LocationNotice } from '@/components/courier/LocationNotice';
import { QueueNotices } from '@/components/courier/QueueNotices';
import { StopList } from '@/components/courier/StopList';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import type { CourierTabScreenProps } from '@/navigation/courierRoutes';
import { dismissToast } from '@/store/toasts';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';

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

  function openStop(orderId: string): void {
    // The previous stop's toast would cover the Start button.
    dismissToast();
    navigation.navigate('Delivery', { orderId });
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
      onRefresh={runQuery.refetch}>
      <QueryView query={runQuery}>
        {run => (
          <>
            <DoNotDeliverAlerts orders={run.items} />
            <QueueNotices runOrders={run.items} />
            {run.items.some(isOutForDelivery) && <LocationNotice />}
            <DutySwitch run={run} />
            {run.items.length > 0 ? (
              <StopList orders={run.items} onOpenStop={openStop} />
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
