import type { Order, Tracking } from '@noonplate/contracts';
import type { OrderState } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { ORDER_STATE_LABELS } from '@/constants/orderLabels';
import { colors, radii, spacing } from '@/theme';
import { formatLocalTime } from '@/utils/localTime';
import { buildTimelineSteps, type TimelineStep } from '@/utils/timeline';

const STATUS_LABELS: Record<TimelineStep['status'], string> = {
  done: 'Done',
  current: 'Now',
  upcoming: 'Not yet',
  failed: 'Stopped',
};

interface DeliveryTimelineProps {
  order: Order;
  tracking: Tracking;
}

export function DeliveryTimeline({
  order,
  tracking,
}: DeliveryTimelineProps): ReactElement {
  const stepLabels: Record<OrderState, string> = {
    ...ORDER_STATE_LABELS,
    locked:
      order.paymentStatus === 'paid' ? 'Order locked and paid' : 'Order locked',
    delivered: 'Delivered, with a photo',
    failed:
      order.paymentStatus === 'failed' ? 'Payment failed' : 'Delivery failed',
  };

  return (
    <View role="list" aria-label="Timeline" style={styles.list}>
      {buildTimelineSteps(tracking).map(({ state, status, localTime }) => (
        <View key={state} accessible role="listitem" style={styles.step}>
          <View
            role="img"
            aria-label={STATUS_LABELS[status]}
            style={[styles.marker, styles[status]]}>
            {status === 'done' && <Icon name="check" size={14} color="white" />}
            {status === 'failed' && <Icon name="x" size={14} color="white" />}
          </View>
          <AppText
            variant={state === tracking.state ? 'bodyStrong' : 'body'}
            color={status === 'upcoming' ? 'textSecondary' : 'text'}
            style={styles.label}>
            {stepLabels[state]}
          </AppText>
          {!!localTime && (
            <AppText variant="caption" color="textSecondary">
              {formatLocalTime(localTime)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  label: { flex: 1 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  done: { backgroundColor: colors.success },
  current: { borderWidth: 7, borderColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  failed: { backgroundColor: colors.error },
});
