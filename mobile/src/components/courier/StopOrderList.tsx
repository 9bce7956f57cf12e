import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { TitledSection } from '@/components/layout/TitledSection';
import { ProofPhoto } from '@/components/tracking/ProofPhoto';
import type { OrderSelection } from '@/hooks/useOrderSelection';
import { radii, spacing } from '@/theme';
import { isInProgress } from '@/utils/deliveryStates';
import type { Stop } from '@/utils/stops';
import { StopOrderCard } from './StopOrderCard';

interface StopOrderListProps {
  stop: Stop;
  selection: OrderSelection;
}

/** Shows the selected order's photo above the orders, or each order's photo once the stop is finished. */
export function StopOrderList({
  stop: { orders },
  selection: { openOrders, selectedOrder, selectOrder },
}: StopOrderListProps): ReactElement {
  const isSelectable = openOrders.length > 1;
  const isSharedStop = orders.length > 1;
  const selectedPhotoUrl = selectedOrder?.proofPhotoUrl;
  const cards = orders.map(order =>
    isSelectable && isInProgress(order) ? (
      <AppPressable
        key={order.id}
        role="radio"
        aria-checked={order === selectedOrder}
        onPress={() => selectOrder(order.id)}>
        <StopOrderCard
          order={order}
          isSharedStop
          isSelected={order === selectedOrder}
        />
      </AppPressable>
    ) : (
      <Fragment key={order.id}>
        <StopOrderCard order={order} isSharedStop={isSharedStop} />
        {openOrders.length === 0 && !!order.proofPhotoUrl && (
          <ProofPhoto url={order.proofPhotoUrl} style={styles.photo} />
        )}
      </Fragment>
    ),
  );

  return (
    <>
      {!!selectedPhotoUrl && (
        <ProofPhoto url={selectedPhotoUrl} style={styles.preview} />
      )}
      {isSelectable ? (
        <TitledSection title={`${openOrders.length} orders to deliver here`}>
          <View role="radiogroup" aria-label="Order" style={styles.orders}>
            {cards}
          </View>
        </TitledSection>
      ) : (
        cards
      )}
    </>
  );
}

const styles = StyleSheet.create({
  orders: { gap: spacing.sm },
  photo: { aspectRatio: 1, borderRadius: radii.card },
  preview: { aspectRatio: 3 / 2, borderRadius: radii.card },
});
