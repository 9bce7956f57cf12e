import type { AdminOrderSummary } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { ADMIN_STATE_LABELS } from '@/constants/dispatchLabels';
import { spacing } from '@/theme';
import { formatStreetLine } from '@/utils/address';
import { formatTimeWindow } from '@/utils/localTime';

interface DispatchOrderCardProps {
  order: AdminOrderSummary;
  /** Precedes the delivery window. */
  caption: string;
  onPress: () => void;
}

export function DispatchBadges({
  order,
}: {
  order: AdminOrderSummary;
}): ReactElement {
  return (
    <View style={styles.badges}>
      <OrderStateBadge
        state={order.state}
        label={ADMIN_STATE_LABELS[order.state]}
      />
      {order.isLate && <Badge tone="error" icon="clock" label="Late" />}
    </View>
  );
}

export function DispatchOrderCard({
  order,
  caption,
  onPress,
}: DispatchOrderCardProps): ReactElement {
  const { address } = order;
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
          {caption} · {formatTimeWindow(address.windowStart, address.windowEnd)}
        </AppText>
        <DispatchBadges order={order} />
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xxs },
});
