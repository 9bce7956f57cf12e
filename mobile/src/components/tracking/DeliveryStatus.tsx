import type { Order, Tracking } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Notice } from '@/components/feedback/Notice';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { FAIL_REASON_MESSAGES } from '@/constants/orderLabels';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';
import { formatStreetLine } from '@/utils/address';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime, formatTimeWindow } from '@/utils/localTime';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface DeliveryStatusProps {
  order: Order;
  tracking: Tracking;
  hasRefetchFailed: boolean;
}

interface StatusText {
  label: string;
  title: string;
  detail: string | null;
}

function getStatusText(
  { address, date, failReason }: Order,
  { state, eta, stopsAhead, hasCourierArrived, timeline }: Tracking,
): StatusText {
  if (hasCourierArrived) {
    return {
      label: 'Arriving now',
      title: 'Your courier is here',
      detail: formatStreetLine(address),
    };
  }
  if (eta) {
    return {
      label: 'Arriving',
      title: formatTimeWindow(eta.earliestLocalTime, eta.latestLocalTime),
      detail: stopsAhead
        ? `${formatCount(stopsAhead, 'stop')} before yours`
        : 'Your stop is next',
    };
  }
  if (state === 'failed') {
    return {
      label: formatLocalDate(date),
      title: 'Not delivered',
      detail: failReason && FAIL_REASON_MESSAGES[failReason],
    };
  }
  const deliveryEvent = timeline.find(event => event.state === 'delivered');
  return {
    label: deliveryEvent ? formatLocalDate(date) : 'Delivery window',
    title: deliveryEvent
      ? `Arrived at ${formatLocalTime(deliveryEvent.localTime)}`
      : formatTimeWindow(address.windowStart, address.windowEnd),
    detail: formatStreetLine(address),
  };
}

function getPositionNote(
  { courierPosition, hasCourierArrived }: Tracking,
  isLive: boolean,
): string | null {
  if (!courierPosition || hasCourierArrived) {
    return null;
  }
  if (!isLive) {
    return 'Last known location. The time may change.';
  }
  return courierPosition.isApproximate
    ? 'Approximate location until your stop is next.'
    : null;
}

export function DeliveryStatus({
  order,
  tracking,
  hasRefetchFailed,
}: DeliveryStatusProps): ReactElement {
  const { label, title, detail } = getStatusText(order, tracking);
  const isLive =
    useIsOnline() && !hasRefetchFailed && !tracking.isLocationDelayed;
  const positionNote = getPositionNote(tracking, isLive);

  return (
    <>
      <View aria-live="polite" style={styles.status}>
        <View style={styles.labelRow}>
          <AppText color="textSecondary">{label}</AppText>
          {isOutForDelivery(tracking) ? (
            <Badge
              label={isLive ? 'Live' : 'Location delayed'}
              tone={isLive ? 'success' : 'warning'}
            />
          ) : (
            <OrderStateBadge
              state={tracking.state}
              isRecalled={order.isRecalled}
            />
          )}
        </View>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {!!detail && <AppText color="textSecondary">{detail}</AppText>}
        {!!positionNote && (
          <AppText variant="caption" color="textSecondary">
            {positionNote}
          </AppText>
        )}
      </View>
      {order.refundedCents > 0 && !order.isRecalled && (
        <Notice
          tone="success"
          icon="rotate-ccw"
          title={`${formatCents(order.refundedCents)} refunded to your wallet`}
          message="It goes toward your next meal automatically."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
