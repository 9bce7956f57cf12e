import type { AdminOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { SettingsRow } from '@/components/base/SettingsRow';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { Notice } from '@/components/feedback/Notice';
import { TitledSection } from '@/components/layout/TitledSection';
import { AddressRow } from '@/components/order/AddressRow';
import { PaymentSplit } from '@/components/order/PaymentSplit';
import { ProofPhoto } from '@/components/tracking/ProofPhoto';
import {
  ADMIN_FAIL_REASON_LABELS,
  ADMIN_SKIP_REASON_LABELS,
  ADMIN_STATE_LABELS,
} from '@/constants/dispatchLabels';
import { radii, spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime } from '@/utils/localTime';
import { formatCents } from '@/utils/money';
import { formatPhone } from '@/utils/phone';
import { startPhoneCall } from '@/utils/phoneCalls';
import { DispatchBadges } from './DispatchOrderCard';

function OrderEvents({ order }: { order: AdminOrder }): ReactElement {
  return (
    <Card>
      <View role="list" aria-label="Timeline" style={styles.events}>
        {order.timeline.map(({ state, date, localTime, actorName }, index) => (
          <View key={index} accessible role="listitem" style={styles.event}>
            <Icon
              name={state === 'failed' ? 'x-circle' : 'check-circle'}
              color={state === 'failed' ? 'error' : 'success'}
            />
            <View style={styles.eventText}>
              <AppText variant="bodyStrong">
                {ADMIN_STATE_LABELS[state]}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {actorName ?? 'Automatic'}
                {date !== order.date && ` · ${formatLocalDate(date, 'short')}`}
              </AppText>
            </View>
            <AppText color="textSecondary">
              {formatLocalTime(localTime)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function AdminOrderDetail({
  order,
  onOpenRun,
}: {
  order: AdminOrder;
  onOpenRun: (courier: { id: string; name: string }) => void;
}): ReactElement {
  const {
    dish,
    failReason,
    skipReason,
    customerPhone,
    courierId,
    courierName,
    plannedLocalTime,
  } = order;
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
      <View>
        <SettingsRow
          icon="user"
          title={order.customerName}
          subtitle={order.customerEmail ?? undefined}
        />
        {customerPhone && (
          <SettingsRow
            icon="phone"
            title={`Call ${formatPhone(customerPhone)}`}
            onPress={() => startPhoneCall(customerPhone)}
          />
        )}
        <AddressRow address={order.address} />
        {order.paymentStatus === 'paid' && (
          <SettingsRow
            icon="truck"
            title={courierName ?? 'No courier'}
            onPress={
              order.canReassign && courierId && courierName
                ? () => onOpenRun({ id: courierId, name: courierName })
                : undefined
            }
            subtitle={
              plannedLocalTime && order.canFail
                ? `Planned for ${formatLocalTime(plannedLocalTime)} ${order.timezoneLabel}`
                : undefined
            }
          />
        )}
      </View>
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
  events: { gap: spacing.gutter },
  event: { flexDirection: 'row', gap: spacing.gutter },
  eventText: { flex: 1 },
});
