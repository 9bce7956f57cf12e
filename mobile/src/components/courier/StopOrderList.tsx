import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

/** Shows the selection's photo above the orders, or each order's photo once the stop is finished. */
export function StopOrderList({
  stop: { orders },
  selection: { openOrders, selectedOrders, toggleOrder, selectAllOrders },
}: StopOrderListProps): ReactElement {
  const isSelectable = openOrders.length > 1;
  const isSharedStop = orders.length > 1;
  const selectedPhotoUrl = selectedOrders[0]?.proofPhotoUrl;
  const cards = orders.map(order =>
    isSelectable && isInProgress(order) ? (
      <AppPressable
        key={order.id}
        role="checkbox"
        aria-checked={selectedOrders.includes(order)}
        onPress={() => toggleOrder(order.id)}>
        <StopOrderCard
          order={order}
          isSharedStop
          isSelected={selectedOrders.includes(order)}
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
        <ProofPhoto url={selectedPhotoUrl} style={styles.photo} />
      )}
      {isSelectable ? (
        <TitledSection
          title={`${selectedOrders.length} of ${openOrders.length} orders selected`}
          action={
            selectedOrders.length < openOrders.length
              ? { label: 'Select all', onPress: selectAllOrders }
              : undefined
          }
          gap={spacing.sm}>
          {cards}
        </TitledSection>
      ) : (
        cards
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.card },
});
