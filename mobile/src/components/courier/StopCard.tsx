import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { colors, radii, spacing } from '@/theme';
import { formatLocalTime, formatTimeWindow } from '@/utils/localTime';
import { getStopStatus, type Stop } from '@/utils/stops';
import { formatCount } from '@/utils/text';
import { LateFlag } from './LateFlag';
import { StopBadge } from './StopBadge';

interface StopCardProps {
  stop: Stop;
  isNext: boolean;
  onPress: () => void;
}

function formatSubtitle({ address, orders }: Stop): string {
  const lastDeliveryTime = orders
    .flatMap(order => order.deliveredLocalTime ?? [])
    .sort()
    .pop();
  // A no-break space keeps the count and its noun on one line.
  const orderCountText = formatCount(orders.length, 'order').replace(
    ' ',
    '\u00A0',
  );
  return lastDeliveryTime && getStopStatus(orders) === 'delivered'
    ? `Delivered ${formatLocalTime(lastDeliveryTime)}`
    : `${formatTimeWindow(address.windowStart, address.windowEnd)} · ${orderCountText}`;
}

export function StopCard({
  stop,
  isNext,
  onPress,
}: StopCardProps): ReactElement {
  return (
    <Card
      variant={isNext ? 'highlighted' : 'outlined'}
      padding="compact"
      onPress={onPress}
      style={styles.row}>
      <View style={styles.number}>
        <AppText variant="bodyStrong" color="brandText">
          {stop.stopNumber}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{stop.address.street}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatSubtitle(stop)}
        </AppText>
        <LateFlag stop={stop} />
      </View>
      <StopBadge orders={stop.orders} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  number: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandTint,
  },
  text: { flex: 1, gap: spacing.xxs },
});
