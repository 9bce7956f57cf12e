import type { AdminOrderSummary, CourierOrder } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import {
  ADMIN_FAIL_REASON_LABELS,
  ADMIN_STATE_LABELS,
} from '@/constants/dispatchLabels';
import { spacing } from '@/theme';
import { formatStreetLine } from '@/utils/address';
import { formatTimeWindow } from '@/utils/localTime';
import { formatCents } from '@/utils/money';

interface DispatchOrderCardProps {
  order: AdminOrderSummary | CourierOrder;
  /** Precedes the delivery window. */
  caption: string | null;
  onPress: () => void;
}

export function DispatchBadges({
  order,
  children,
}: {
  order: Pick<AdminOrderSummary, 'state' | 'isLate'>;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.badges}>
      <OrderStateBadge
        state={order.state}
        label={ADMIN_STATE_LABELS[order.state]}
      />
      {order.isLate && <Badge tone="error" icon="clock" label="Late" />}
      {children}
    </View>
  );
}

export function DispatchOrderCard({
  order,
  caption,
  onPress,
}: DispatchOrderCardProps): ReactElement {
  const { address, failReason } = order;
  return (
    <Card padding="compact" onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {order.code} · {order.customerName}
        </AppText>
        <AppText>
          {formatStreetLine(address)} · {address.zip}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption && `${caption} · `}
          {formatTimeWindow(address.windowStart, address.windowEnd)}
        </AppText>
        {failReason && (
          <AppText variant="captionStrong">
            {ADMIN_FAIL_REASON_LABELS[failReason]}
          </AppText>
        )}
        <DispatchBadges order={order}>
          {'refundedCents' in order && order.refundedCents > 0 && (
            <Badge
              tone="neutral"
              label={`${formatCents(order.refundedCents)} refunded`}
            />
          )}
        </DispatchBadges>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
