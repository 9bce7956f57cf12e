import type { CourierOrder } from '@noonplate/contracts';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { DeliveryActions } from '@/components/courier/DeliveryActions';
import { DoNotDeliverAlerts } from '@/components/courier/DoNotDeliverAlerts';
import { ProofPhotoPanel } from '@/components/courier/ProofPhotoPanel';
import { QueueNotices } from '@/components/courier/QueueNotices';
import { StopActionTiles } from '@/components/courier/StopActionTiles';
import { StopHeading } from '@/components/courier/StopHeading';
import { StopOrderCard } from '@/components/courier/StopOrderCard';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ProofPhoto } from '@/components/tracking/ProofPhoto';
import { useCourierOfflineMessage } from '@/hooks/useCourierQueue';
import { useCourierRun } from '@/hooks/useCourierRun';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { showToast } from '@/store/toasts';
import { radii } from '@/theme';
import {
  isAwaitingStart,
  isInProgress,
  isOutForDelivery,
} from '@/utils/deliveryStates';
import { groupStops } from '@/utils/stops';

export function DeliveryScreen({
  navigation,
  route,
}: CourierScreenProps<'Delivery'>): ReactElement {
  const runQuery = useCourierRun();
  const offlineMessage = useCourierOfflineMessage();
  const [selectedId, setSelectedId] = useState(route.params.orderId);
  const stops = groupStops(runQuery.data?.items ?? []);
  const stop = stops.find(({ orders }) =>
    orders.some(({ id }) => id === route.params.orderId),
  );
  const openOrders = stop?.orders.filter(isInProgress) ?? [];
  const selectedOrder =
    openOrders.find(({ id }) => id === selectedId) ?? openOrders[0];
  const hasSeveralOpenOrders = openOrders.length > 1;

  function handleFinished(
    order: CourierOrder,
    outcome: 'delivered' | 'failed',
  ): void {
    if (!hasSeveralOpenOrders && navigation.isFocused()) {
      showToast({
        tone: outcome === 'delivered' ? 'success' : 'info',
        message: `Order ${order.code} marked as ${outcome}.`,
      });
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={stop ? `Stop ${stop.stopNumber} of ${stops.length}` : 'Stop'}
          onBack={() => navigation.goBack()}
        />
      }
      offlineMessage={offlineMessage}
      footer={
        stop &&
        selectedOrder && (
          <DeliveryActions
            key={selectedOrder.id}
            stop={stop}
            order={selectedOrder}
            onFinished={outcome => handleFinished(selectedOrder, outcome)}
          />
        )
      }>
      <QueryView query={runQuery}>
        {({ items }) =>
          stop ? (
            <>
              <DoNotDeliverAlerts orders={stop.orders} />
              <QueueNotices runOrders={items} />
              <StopHeading stop={stop} />
              {selectedOrder && (
                <StopActionTiles stop={stop} order={selectedOrder} />
              )}
            </>
          ) : (
            <EmptyView
              icon="map-pin"
              title="No longer on your run"
              message="There's nothing left for you to do at this stop."
              action={{
                label: 'Back to run',
                onPress: () => navigation.goBack(),
              }}
            />
          )
        }
      </QueryView>
      {hasSeveralOpenOrders && (
        <AppText color="textSecondary">
          {openOrders.length} orders to deliver. Tap one to select it.
        </AppText>
      )}
      {stop?.orders.map(order => (
        <Fragment key={order.id}>
          <StopOrderCard
            order={order}
            isSharedStop={stop.orders.length > 1}
            isSelected={order === selectedOrder}
            onPress={
              hasSeveralOpenOrders && isInProgress(order)
                ? () => setSelectedId(order.id)
                : undefined
            }
          />
          {order === selectedOrder && isOutForDelivery(order) && (
            <ProofPhotoPanel
              photoUrl={order.proofPhotoUrl}
              onOpenCamera={() =>
                navigation.navigate('ProofCamera', {
                  orderId: order.id,
                  orderCode: order.code,
                })
              }
            />
          )}
          {!selectedOrder && !!order.proofPhotoUrl && (
            <ProofPhoto url={order.proofPhotoUrl} style={styles.photo} />
          )}
        </Fragment>
      ))}
      {selectedOrder && isAwaitingStart(selectedOrder) && (
        <SettingsRow
          icon="radio"
          title="Start when you set off"
          subtitle="We'll tell the customer and share your location until you're done."
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.card },
});
