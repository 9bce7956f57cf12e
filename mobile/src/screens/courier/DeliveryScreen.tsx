import type { ReactElement } from 'react';
import { DeliveryActions } from '@/components/courier/DeliveryActions';
import { DispatchNotices } from '@/components/courier/DispatchNotices';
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
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import { useOrderSelection } from '@/hooks/useOrderSelection';
import type {
  CourierScreenProps,
  CourierStackParams,
} from '@/navigation/courierRoutes';
import { findFollowingStop, groupStops } from '@/utils/stops';

export function DeliveryScreen({
  navigation,
  route: { params },
}: CourierScreenProps<'Delivery'>): ReactElement {
  const runQuery = useCourierRun();
  const offlineMessage = useCourierOfflineMessage(runQuery.data);
  const stops = groupStops(runQuery.data?.items ?? []);
  const stop = stops.find(({ orders }) =>
    orders.some(({ id }) => id === params.orderId),
  );
  const selection = useOrderSelection(stop?.orders ?? [], params.orderId);
  const { openOrders, selectedOrder } = selection;
  const followingStop = findFollowingStop(stop, stops);

  function leaveStop(
    previousStop?: CourierStackParams['Delivery']['previousStop'],
  ): void {
    if (followingStop) {
      navigation.replace('Delivery', {
        orderId: followingStop.orders[0].id,
        previousStop,
      });
    } else {
      navigation.popTo('Tabs', { screen: 'Run' });
    }
  }

  function handleFinished(outcome: 'delivered' | 'failed'): void {
    if (stop && openOrders.length === 1 && navigation.isFocused()) {
      leaveStop({ stopNumber: stop.stopNumber, outcome });
    }
  }

  return (
    <StackScreenLayout
      title={
        stop
          ? `Stop ${stop.stopNumber} of ${(stops.at(-1) ?? stop).stopNumber}`
          : 'Stop'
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
          runQuery.data && (
            <AppButton
              label={
                followingStop
                  ? `Open stop ${followingStop.stopNumber}`
                  : 'Back to run'
              }
              onPress={() => leaveStop()}
            />
          )
        )
      }>
      <QueryView query={runQuery}>
        {run =>
          stop ? (
            <>
              <DoNotDeliverAlerts orders={stop.orders} />
              <QueueNotices runOrders={run.items} />
              <DispatchNotices run={run} />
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
            <>
              <DispatchNotices run={run} />
              <EmptyView
                icon="map-pin"
                title="No longer on your run"
                message="Dispatch moved this order, or it was for an earlier day."
              />
            </>
          )
        }
      </QueryView>
    </StackScreenLayout>
  );
}
