import type { ReactElement } from 'react';
import { DeliveryActions } from '@/components/courier/DeliveryActions';
import { DoNotDeliverAlerts } from '@/components/courier/DoNotDeliverAlerts';
import { QueueNotices } from '@/components/courier/QueueNotices';
import { StopActionTiles } from '@/components/courier/StopActionTiles';
import { StopHeading } from '@/components/courier/StopHeading';
import { StopOrderList } from '@/components/courier/StopOrderList';
import { StopProblems } from '@/components/courier/StopProblems';
import { EmptyView } from '@/components/feedback/EmptyView';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import { useOrderSelection } from '@/hooks/useOrderSelection';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { findFollowingStop, groupStops } from '@/utils/stops';

export function DeliveryScreen({
  navigation,
  route: { params },
}: CourierScreenProps<'Delivery'>): ReactElement {
  const runQuery = useCourierRun();
  const offlineMessage = useCourierOfflineMessage();
  const stops = groupStops(runQuery.data?.items ?? []);
  const stop = stops.find(({ orders }) =>
    orders.some(({ id }) => id === params.orderId),
  );
  const selection = useOrderSelection(stop?.orders ?? [], params.orderId);
  const { openOrders, selectedOrder } = selection;

  function openRun(): void {
    navigation.popTo('Tabs', { screen: 'Run' });
  }

  function handleFinished(outcome: 'delivered' | 'failed'): void {
    if (!stop || openOrders.length > 1 || !navigation.isFocused()) {
      return;
    }
    const followingStop = findFollowingStop(stop, stops);
    if (followingStop) {
      navigation.replace('Delivery', {
        orderId: followingStop.orders[0].id,
        previousStop: { stopNumber: stop.stopNumber, outcome },
      });
    } else {
      openRun();
    }
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={
            stop
              ? `Stop ${stop.stopNumber} of ${(stops.at(-1) ?? stop).stopNumber}`
              : 'Stop'
          }
          onBack={() => navigation.goBack()}
        />
      }
      offlineMessage={offlineMessage}
      footer={
        stop && selectedOrder ? (
          <DeliveryActions
            stop={stop}
            selectedOrder={selectedOrder}
            onOpenCamera={() =>
              navigation.navigate('ProofCamera', {
                order: { id: selectedOrder.id, code: selectedOrder.code },
              })
            }
            onDelivered={() => handleFinished('delivered')}
          />
        ) : (
          runQuery.data && <AppButton label="Back to run" onPress={openRun} />
        )
      }>
      <QueryView query={runQuery}>
        {({ items }) =>
          stop ? (
            <>
              <DoNotDeliverAlerts orders={stop.orders} />
              <QueueNotices runOrders={items} />
              {selectedOrder && params.previousStop && (
                <Notice
                  tone={
                    params.previousStop.outcome === 'delivered'
                      ? 'success'
                      : 'info'
                  }
                  message={`Stop ${params.previousStop.stopNumber} marked as ${params.previousStop.outcome}.`}
                />
              )}
              <StopHeading stop={stop} />
              {selectedOrder && (
                <StopActionTiles stop={stop} selectedOrder={selectedOrder} />
              )}
              <StopOrderList stop={stop} selection={selection} />
              {selectedOrder && (
                <StopProblems
                  // An open sheet closes when its order ends, so that it never applies to the next one.
                  key={selectedOrder.id}
                  order={selectedOrder}
                  onFailed={() => handleFinished('failed')}
                />
              )}
            </>
          ) : (
            <EmptyView
              icon="map-pin"
              title="No longer on your run"
              message="Dispatch moved this order. Your run shows what's left."
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
