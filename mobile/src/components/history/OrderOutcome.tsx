import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { getNoMealMessage } from '@/components/order/noMealLabels';
import { OrderStatus } from '@/components/order/OrderStatus';
import { RecallNotice } from '@/components/order/RecallNotice';
import { RatingRow } from '@/components/rating/RatingRow';
import { ProofPhoto } from '@/components/tracking/ProofPhoto';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatDeliveredTitle } from '@/utils/orderOutcome';
import { isRatingOffered, isSkippedOrCancelled } from '@/utils/orderState';

/** The delivery, failure or cancellation of an order in any state. */
export function OrderOutcome({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const isOpen = useIsOrderOpen(order);
  const params = { orderId: order.id };
  const changeAction = isOpen
    ? {
        label: 'Change',
        onPress: () => navigation.navigate('Day', { date: order.date }),
      }
    : undefined;

  if (isSkippedOrCancelled(order)) {
    return <Notice message={getNoMealMessage(order)} action={changeAction} />;
  }
  if (isOpen) {
    return (
      <Notice
        message="This meal is coming up. Nothing is charged yet."
        action={changeAction}
      />
    );
  }
  if (order.state !== 'delivered') {
    return <OrderStatus order={order} />;
  }
  return (
    <>
      {order.isRecalled && <RecallNotice order={order} />}
      <Card padding="none">
        {!!order.proofPhotoUrl && (
          <ProofPhoto url={order.proofPhotoUrl} style={styles.photo} />
        )}
        <View style={styles.rows}>
          <SettingsRow
            icon="check"
            title={formatDeliveredTitle(order)}
            subtitle="See the timeline"
            onPress={() => navigation.navigate('Tracking', params)}
          />
          {isRatingOffered(order) && (
            <RatingRow
              rating={order.rating}
              buttonVariant="outline"
              onPress={() => navigation.navigate('RateMeal', params)}
            />
          )}
        </View>
      </Card>
      {order.refundedCents > 0 && !order.isRecalled && (
        <Notice
          tone="success"
          message={`We credited ${formatCents(order.refundedCents)} to your wallet for this order.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.8 },
  rows: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
});
