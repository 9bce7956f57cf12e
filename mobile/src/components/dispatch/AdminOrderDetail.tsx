import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { Notice } from '@/components/feedback/Notice';
import { TitledSection } from '@/components/layout/TitledSection';
import { PaymentSplit } from '@/components/order/PaymentSplit';
import { ProofPhoto } from '@/components/tracking/ProofPhoto';
import {
  ADMIN_FAIL_REASON_LABELS,
  ADMIN_SKIP_REASON_LABELS,
} from '@/constants/dispatchLabels';
import { radii, spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { CourierReports } from './CourierReports';
import { DispatchBadges } from './DispatchOrderCard';
import { type AdminOrderProps, OrderContacts } from './OrderContacts';
import { OrderEvents } from './OrderEvents';

export function AdminOrderDetail({
  order,
  navigation,
}: AdminOrderProps): ReactElement {
  const { dish, failReason, skipReason } = order;
  const refundText =
    order.refundedCents > 0
      ? `${formatCents(order.refundedCents)} went back to the customer's wallet.`
      : undefined;
  return (
    <>
      <DishSummaryRow
        thumbnailUrl={dish?.thumbnailUrl ?? null}
        title={dish ? `${order.quantity} × ${dish.name}` : 'No meal'}
        subtitle={formatLocalDate(order.date, 'shortWithYear')}
        badge={<DispatchBadges order={order} />}
      />
      {failReason ? (
        <Notice
          tone="error"
          title={ADMIN_FAIL_REASON_LABELS[failReason]}
          message={refundText ?? 'No payment was collected.'}
        />
      ) : (
        refundText && <Notice message={refundText} />
      )}
      {order.isRecalled && order.state === 'delivered' && (
        <Notice
          tone="error"
          title="Recalled after delivery"
          message="The meal has one of the customer's allergens. We told them not to eat it."
        />
      )}
      {order.reports.length > 0 && <CourierReports order={order} />}
      {skipReason && (
        <Notice
          title={ADMIN_SKIP_REASON_LABELS[skipReason]}
          message="Nothing was charged."
        />
      )}
      {order.paymentStatus === 'pending' && (
        <Notice
          tone="warning"
          message={`Waiting for the card processor to confirm ${formatCents(order.cardCents)}.`}
        />
      )}
      <OrderContacts order={order} navigation={navigation} />
      {order.proofPhotoUrl && (
        <TitledSection title="Proof photo" gap={spacing.sm}>
          {failReason && (
            <Notice message="The courier sent a photo for this failed order. The refund stands." />
          )}
          <ProofPhoto url={order.proofPhotoUrl} style={styles.photo} />
        </TitledSection>
      )}
      {order.timeline.length > 0 && (
        <TitledSection title="Timeline">
          <OrderEvents order={order} />
        </TitledSection>
      )}
      {order.paymentStatus === 'paid' && (
        <PaymentSplit title="Payment" split={order} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 10, borderRadius: radii.card },
});
