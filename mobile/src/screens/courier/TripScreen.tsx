import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DispatchNotices } from '@/components/courier/DispatchNotices';
import { DoNotDeliverAlerts } from '@/components/courier/DoNotDeliverAlerts';
import { FooterHint } from '@/components/courier/FooterHint';
import { PackingList } from '@/components/courier/PackingList';
import { StartButton } from '@/components/courier/StartButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import { usePackedOrders } from '@/hooks/usePackedOrders';
import { useRunNotifications } from '@/hooks/useRunNotifications';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { isAwaitingStart, isInProgress } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';
import { countMeals, groupStops } from '@/utils/stops';
import { formatCount } from '@/utils/text';

export function TripScreen({
  navigation,
  route: { params },
}: CourierScreenProps<'Trip'>): ReactElement {
  const runQuery = useCourierRun();
  const offlineMessage = useCourierOfflineMessage(runQuery.data);
  const runChanges = useRunNotifications(runQuery.data, 'run_updated');
  const { packedOrderIds, togglePackedOrder } = usePackedOrders(runQuery.data);
  const tripOrders = (runQuery.data?.items ?? []).filter(
    ({ tripNumber }) => tripNumber === params.tripNumber,
  );
  const openOrders = tripOrders.filter(isInProgress);
  const [firstOrder] = openOrders;
  const mealCount = countMeals(openOrders);
  const packedCount = countMeals(
    openOrders.filter(({ id }) => packedOrderIds.includes(id)),
  );

  return (
    <StackScreenLayout
      title={`Trip ${params.tripNumber}`}
      offlineMessage={offlineMessage}
      onRefresh={runQuery.refetch}
      footer={
        firstOrder && (
          <>
            {packedCount > 0 && (
              <AppText aria-live="polite" variant="bodyStrong" align="center">
                {packedCount} of {mealCount} packed
              </AppText>
            )}
            <FooterHint text="Starting tells the customers and shares your location." />
            <StartButton
              label="Start trip"
              orders={openOrders.filter(isAwaitingStart)}
              pickupOrder={firstOrder}
              onStarted={() => {
                runChanges.markRead();
                navigation.replace('Delivery', { orderId: firstOrder.id });
              }}
            />
          </>
        )
      }>
      <DoNotDeliverAlerts orders={tripOrders} />
      {runQuery.data && <DispatchNotices run={runQuery.data} />}
      <StaleDataNotice query={runQuery} />
      <QueryView query={runQuery}>
        {() =>
          firstOrder ? (
            <>
              <View>
                <AppText role="heading" variant="title">
                  Pack {formatCount(mealCount, 'meal')}
                </AppText>
                <AppText color="textSecondary">
                  {formatCount(groupStops(openOrders).length, 'stop')} · Leave
                  at {formatLocalTime(firstOrder.pickupLocalTime)}
                </AppText>
              </View>
              <PackingList
                orders={openOrders}
                packedOrderIds={packedOrderIds}
                onToggleOrder={togglePackedOrder}
                onOpenOrder={orderId =>
                  navigation.navigate('Delivery', { orderId })
                }
              />
            </>
          ) : (
            <EmptyView
              icon="shopping-bag"
              title="Nothing to pack"
              message="This trip has no meals left to deliver."
              action={{
                label: 'Back to run',
                onPress: () => navigation.goBack(),
              }}
            />
          )
        }
      </QueryView>
    </StackScreenLayout>
  );
}
