import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { LocationNotice } from '@/components/courier/LocationNotice';
import { StopList } from '@/components/courier/StopList';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useCourierRun } from '@/hooks/useCourierRun';
import type { CourierTabScreenProps } from '@/navigation/courierRoutes';
import { dismissToast } from '@/store/toasts';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';

export function RunScreen({
  navigation,
}: CourierTabScreenProps<'Run'>): ReactElement {
  const runQuery = useCourierRun();

  function openStop(orderId: string): void {
    // The previous stop's toast would cover the Start button.
    dismissToast();
    navigation.navigate('Delivery', { orderId });
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Today's run" />}
      onRefresh={runQuery.refetch}>
      {runQuery.data?.items.some(isOutForDelivery) && <LocationNotice />}
      <QueryView query={runQuery}>
        {({ items }) =>
          items.length > 0 ? (
            <StopList orders={items} onOpenStop={openStop} />
          ) : (
            <EmptyView
              icon="truck"
              title="No stops yet"
              message={`Orders close at ${formatLocalTime(CUTOFF_LOCAL_TIME)}. Your run appears here right after, as soon as stops are assigned to you.`}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
